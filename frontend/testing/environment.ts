import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeAlerts } from '../../dev/testing/fakeAlerts';
import { FakeSocket } from '../../dev/testing/fakeSocket';
import { createFakeSubscription } from '../../dev/testing/fakeSubscription';
import { MemoryServer } from '../../dev/testing/memoryServer';
import { SESSION_KEY } from '../src/store/storageKeys';

export const SERVER_URL = 'https://onefold.test';

export function createMembership(role = 'owner', id = 'org-1', name = 'Harbor Realty') {
  const organization = {
    id,
    name,
    subscriptionStatus: 'active',
    country: 'US',
    currency: 'USD',
    timeZone: 'UTC',
    locale: 'en',
    brandColor: '#1565C0',
    address: '',
  };
  return { id: `${id}-${role}`, role, organization };
}

/** Builds a phone: services over an in-memory server, with a signed-in user by default. */
export async function createEnvironment({
  memberships = [createMembership()],
  isSignedIn = true,
} = {}) {
  const user = {
    id: 'user-1',
    email: 'maya@example.com',
    displayName: 'Maya Chen',
    language: 'en',
    lastOrgId: isSignedIn ? memberships[0]?.organization.id : null,
  };
  const server = new MemoryServer(user, memberships);
  server.documents.set('/home', { hotLeads: [], todayTasks: [], dueTaskCount: 0 });
  const sockets = [];
  const networkListeners = new Set();
  let token = isSignedIn ? 'token' : null;
  const services = {
    defaultServerUrl: SERVER_URL,
    deviceName: 'Test phone',
    tokenStorage: {
      getToken: async () => token,
      setToken: async (value) => void (token = value),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    alerts: new FakeAlerts(),
    layoutDirection: { isRightToLeft: false, setRightToLeft: jest.fn(), reloadApp: jest.fn() },
    httpAdapter: server.adapter,
    createSocket() {
      sockets.push(new FakeSocket(() => server.isReachable));
      return sockets.at(-1);
    },
    createSubscriptionService: () => createFakeSubscription('active'),
    addressBook: { requestPermission: async () => false },
    openUrl: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
  };
  if (isSignedIn) {
    const activeMembershipId = memberships[0]?.id;
    const session = { user, memberships, activeMembershipId, tokenIssuedAt: Date.now() };
    await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }
  return {
    server,
    services,
    sockets,
    setConnected(isConnected) {
      server.isReachable = isConnected;
      networkListeners.forEach((listener) => listener(isConnected));
    },
  };
}
