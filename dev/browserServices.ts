import type { Services } from '../frontend/src/services/types';
import { browserAddressBook } from './browserAddressBook';
import { BrowserAlerts } from './browserAlerts';
import { browserAudio } from './browserAudio';
import { browserDocuments } from './browserDocuments';
import { browserFiles } from './browserFiles';
import { BrowserRichTextEditor } from './BrowserRichTextEditor';

const TOKEN_KEY = 'session-token';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices: Partial<Services> = {
  deviceName: 'Browser preview',
  tokenStorage: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) =>
      token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY),
  },
  network: {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener('online', reportState, controller);
      window.addEventListener('offline', reportState, controller);
      return () => controller.abort();
    },
  },
  getRichTextEditor: () => BrowserRichTextEditor,
  files: browserFiles,
  documents: browserDocuments,
  audio: browserAudio,
  addressBook: browserAddressBook,
  alerts: new BrowserAlerts(),
  haptics: { playImpact: () => undefined, playSuccess: () => undefined },
  shareText: async (text) => window.alert(`On a phone, this opens the share sheet with ${text}`),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
