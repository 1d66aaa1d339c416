import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../frontend/src/createApp';
import { deviceServices } from '../frontend/src/services/deviceServices';
import { serverUrl } from './addresses';
import { disableScreenReaderMode } from './browserAccessibility';
import { createBrowserLayoutDirection } from './browserDirection';
import { enableSubmitBehavior } from './browserKeyboard';
import { browserServices } from './browserServices';
import { applyBrowserStyles } from './browserStyles';
import { DemoUsers } from './DemoUsers';
import { previewControls } from './previewControls';

if (Platform.OS === 'web') {
  applyBrowserStyles();
  disableScreenReaderMode();
  enableSubmitBehavior();
  window.previewControls = previewControls;
}

registerRootComponent(
  createApp({
    ...deviceServices,
    ...(Platform.OS === 'web' && {
      ...browserServices,
      layoutDirection: createBrowserLayoutDirection(),
    }),
    defaultServerUrl: serverUrl,
    SignInFooter: DemoUsers,
  }),
);
