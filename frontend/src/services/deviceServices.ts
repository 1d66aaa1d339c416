import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { deviceAddressBook } from './addressBook';
import { deviceAlerts } from './alerts';
import { audioService } from './audio';
import { deviceDocuments } from './deviceDocuments';
import { deviceFiles } from './deviceFiles';
import { deviceLayoutDirection } from './layoutDirection';
import { createSubscriptionService } from './subscription';
import { secureTokenStorage } from './tokenStorage';
import type { Services } from './types';

export const deviceServices: Services = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  deviceName: Device.modelName ?? '',
  tokenStorage: secureTokenStorage,
  network: {
    subscribe(listener) {
      // The reachability probe would call a third party, and a server on a LAN needs no internet.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  },
  haptics: {
    playImpact: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  files: deviceFiles,
  documents: deviceDocuments,
  audio: audioService,
  addressBook: deviceAddressBook,
  alerts: deviceAlerts,
  layoutDirection: deviceLayoutDirection,
  createSocket: (url) => new WebSocket(url),
  createSubscriptionService,
  getRichTextEditor: () => require('../components/richText/WebViewEditor').default,
  openUrl: Linking.openURL,
  openSystemSettings: Linking.openSettings,
  copyText: Clipboard.setStringAsync,
  shareText: (message) => Share.share({ message }),
};
