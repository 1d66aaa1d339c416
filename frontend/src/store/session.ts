/** Who is signed in, on which server, in which organization, with which preferences. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { applyLanguage, getDeviceLanguage, type Language } from '../i18n';
import { toApiError } from '../services/apiError';
import type {
  GoogleProofRequest,
  MagicLinkProofRequest,
  Membership,
  MembershipList,
  PatchedUserRequest,
  SessionToken,
  User,
} from '../services/generated/api';
import { createHttpClient } from '../services/httpClient';
import type { Services } from '../services/types';
import { removeCaches } from './cacheStorage';
import { createCodePrompts } from './codePrompts';
import { applyLayoutDirection } from './layoutDirection';
import { loadRecordings } from './pendingRecordings';
import { listQueueKeys } from './queueStorage';
import { getUserPrefix, getWorkspacePrefix, SESSION_KEY } from './storageKeys';
import { createValueStore } from './valueStore';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

type SignInProof = MagicLinkProofRequest | GoogleProofRequest;

export type ThemePreference = 'system' | 'light' | 'dark';

/** A stored format, except `token`, which only the secure token storage holds. */
export interface SessionState {
  serverUrl: string;
  token: string | null;
  tokenIssuedAt: number;
  /** Outlives a sign-out, so that the server recognizes this phone at the next sign-in. */
  deviceId: string;
  user: User | null;
  /** Null until the first response after sign-in. */
  memberships: Membership[] | null;
  activeMembershipId: string | null;
  language: Language;
  /** Whether the language chosen on this phone has yet to be sent to the server. */
  hasUnsavedLanguage: boolean;
  theme: ThemePreference;
}

const SIGNED_OUT = { token: null, user: null, memberships: null, activeMembershipId: null };

export type Session = Awaited<ReturnType<typeof loadSession>>;

async function loadState(services: Services): Promise<SessionState> {
  const [text, token] = await Promise.all([
    AsyncStorage.getItem(SESSION_KEY),
    services.tokenStorage.getToken(),
  ]);
  const stored = JSON.parse(text ?? '{}') as Partial<SessionState>;
  return {
    ...SIGNED_OUT,
    serverUrl: services.defaultServerUrl,
    tokenIssuedAt: 0,
    deviceId: randomUUID(),
    language: getDeviceLanguage(),
    hasUnsavedLanguage: false,
    theme: 'system',
    ...stored,
    // The iOS keychain outlives an uninstall, so a token can be left without its user.
    token: stored.user ? token : null,
  };
}

function chooseMembership(memberships: Membership[], state: SessionState): Membership | undefined {
  return (
    memberships.find(({ id }) => id === state.activeMembershipId) ??
    memberships.find(({ organization }) => organization.id === state.user?.lastOrgId) ??
    (memberships.length === 1 ? memberships[0] : undefined)
  );
}

export async function loadSession(services: Services) {
  const { getState, subscribe, updateState } = createValueStore(await loadState(services));
  const codePrompts = createCodePrompts();
  applyLanguage(getState().language);
  await applyLayoutDirection(services.layoutDirection, getState().language);

  async function saveChanges(changes: Partial<SessionState>): Promise<void> {
    const newLanguage = changes.language !== getState().language && changes.language;
    if (newLanguage) applyLanguage(newLanguage);
    if (changes.token === null) codePrompts.cancelPrompt();
    updateState(changes);
    if (changes.token !== undefined) await services.tokenStorage.setToken(changes.token);
    await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ ...getState(), token: undefined }));
    // This can reload the app, so it follows the writes.
    if (newLanguage) await applyLayoutDirection(services.layoutDirection, newLanguage);
  }

  function createClient(serverUrl = getState().serverUrl, token = getState().token) {
    return createHttpClient({
      serverUrl,
      adapter: services.httpAdapter,
      getToken: () => token,
      reauthenticate: codePrompts.reauthenticate,
    });
  }

  /** Returns the token if it belongs to `userId` on `serverUrl`, and otherwise null. */
  function getAccountToken(serverUrl: string, userId: string): string | null {
    const state = getState();
    return state.serverUrl === serverUrl && state.user?.id === userId ? state.token : null;
  }

  function revokeToken(): void {
    createClient()
      .post('/auth/logout')
      .catch(() => undefined);
  }

  /** Returns to Sign-in and keeps the queue, which resumes when the same user is back. */
  const expire = () => saveChanges({ token: null });

  /** Reloads the user and their memberships, and renews a token that is over a day old. */
  async function refreshAccount(): Promise<void> {
    const { serverUrl, token, tokenIssuedAt, language, hasUnsavedLanguage } = getState();
    const client = createClient();
    const isCurrent = () => getState().token === token;
    try {
      const isRenewalDue = Date.now() - tokenIssuedAt > RENEWAL_INTERVAL_MS;
      const [{ data: user }, { data: list }, renewal] = await Promise.all([
        hasUnsavedLanguage ? client.patch<User>('/me', { language }) : client.get<User>('/me'),
        client.get<MembershipList>('/me/memberships'),
        isRenewalDue ? client.post<SessionToken>('/auth/renew') : undefined,
      ]);
      if (!isCurrent()) return;
      await saveChanges({
        user,
        memberships: list.results,
        activeMembershipId: chooseMembership(list.results, { ...getState(), user })?.id ?? null,
        ...(getState().language === language && { language: user.language }),
        hasUnsavedLanguage: getState().language !== language,
        ...(renewal && { token: renewal.data.token, tokenIssuedAt: Date.now() }),
      });
      // The queue of a lost membership stays, and is sent if the user is invited again.
      const keptPrefixes = list.results.map(({ organization }) =>
        getWorkspacePrefix(serverUrl, user.id, organization.id),
      );
      await removeCaches(getUserPrefix(serverUrl, user.id), keptPrefixes);
    } catch (error) {
      if (toApiError(error).status !== 401) throw error;
      if (isCurrent()) await expire();
    }
  }

  async function requestSession(serverUrl: string, proof: SignInProof): Promise<void> {
    const path = 'idToken' in proof ? '/auth/google' : '/auth/magic/verify';
    const body = { ...proof, deviceName: services.deviceName, deviceId: getState().deviceId };
    const { data } = await createClient(serverUrl, null).post<SessionToken>(path, body);
    // A user who has never opened an organization takes this phone's language.
    const hasUnsavedLanguage = getState().hasUnsavedLanguage || !data.user.lastOrgId;
    const tokenIssuedAt = Date.now();
    // The same user's previous token stays valid, since their open workspace may be sending it.
    if (getState().token && !getAccountToken(serverUrl, data.user.id)) revokeToken();
    await saveChanges({ ...SIGNED_OUT, ...data, serverUrl, tokenIssuedAt, hasUnsavedLanguage });
  }

  /** Asks for the second factor where the account has one, and repeats `proof` with it. */
  async function signIn(serverUrl: string, proof: SignInProof): Promise<void> {
    try {
      await requestSession(serverUrl, proof);
    } catch (error) {
      if (toApiError(error).code !== 'two_step_required') throw error;
      const isAccepted = await codePrompts.promptForCode({
        purpose: 'signIn',
        method: 'authenticator',
        submitCode: (twoStepCode) => requestSession(serverUrl, { ...proof, twoStepCode }),
      });
      if (!isAccepted) throw error;
    }
  }

  async function updateUser(values: PatchedUserRequest): Promise<void> {
    const { token } = getState();
    const { data: user } = await createClient().patch<User>('/me', values);
    if (getState().token === token) await saveChanges({ user });
  }

  function getStoragePrefix(): string {
    return getUserPrefix(getState().serverUrl, getState().user?.id ?? '');
  }

  /** Ends the session and removes the user's data from the phone, even without a connection. */
  async function signOut(): Promise<void> {
    const prefix = getStoragePrefix();
    revokeToken();
    await saveChanges(SIGNED_OUT);
    const recordings = await loadRecordings(prefix);
    await Promise.allSettled(recordings.map(({ fileKey }) => services.audio.deleteFile(fileKey)));
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
  }

  return {
    getState,
    subscribe,
    createClient,
    codePrompts,
    signIn,
    signOut,
    expire,
    refreshAccount,
    updateUser,
    getAccountToken,
    async countUnsentEdits(): Promise<number> {
      const prefix = getStoragePrefix();
      return (await listQueueKeys(prefix)).length + (await loadRecordings(prefix)).length;
    },
    selectMembership: (id: string) => saveChanges({ activeMembershipId: id }),
    setTheme: (theme: ThemePreference) => saveChanges({ theme }),
    async setLanguage(language: Language): Promise<void> {
      await saveChanges({ language, hasUnsavedLanguage: true });
      // Offline, the next refresh sends it.
      if (getState().token) await refreshAccount().catch(() => undefined);
    },
  };
}
