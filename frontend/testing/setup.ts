import AsyncStorage from '@react-native-async-storage/async-storage';

import { assertAccessible } from './accessibility';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `onefold://${path.replace(/^\//, '')}`,
  parse: (url) => ({ queryParams: Object.fromEntries(new URL(url).searchParams) }),
  getInitialURL: jest.fn(async () => null),
}));
// FlashList renders rows only after measuring them, which needs native layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React captures a stack for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// The preset's mock records each of the millions of calls that React makes.
performance.now = Date.now;

// Hermes has only these parts of Intl, so code that needs another must fail here too.
const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL.includes(name)) delete Intl[name];
}

beforeEach(() => AsyncStorage.clear());
// This hook is the first, so it runs before the library unmounts the app.
afterEach(assertAccessible);
