import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import * as Device from 'expo-device';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';

import { deviceAddressBook } from './addressBook';
import { audioService } from './audio';
import { deviceDocuments } from './deviceDocuments';
import { deviceFiles } from './deviceFiles';
import { createSubscriptionService } from './subscription';
import type { Services } from './types';

const TOKEN_KEY = 'session-token';

export const deviceServices: Services = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  deviceName: Device.modelName ?? '',
  tokenStorage: {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (token) =>
      token ? SecureStore.setItemAsync(TOKEN_KEY, token) : SecureStore.deleteItemAsync(TOKEN_KEY),
  },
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
  createSocket: (url) => new WebSocket(url),
  createSubscriptionService,
  getRichTextEditor: () => require('../components/richText/WebViewEditor').default,
  openUrl: Linking.openURL,
  openSystemSettings: Linking.openSettings,
  copyText: Clipboard.setStringAsync,
  shareText: (message) => Share.share({ message }),
};
