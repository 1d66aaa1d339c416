/** Opens one organization for one user: its store, its storage, its queue and its socket. */
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

import { listDependentTags, resources } from '../features/registry';
import { i18n } from '../i18n';
import type { ApiError } from '../services/apiError';
import { baseApi } from '../services/baseApi';
import { openEventSocket, type ServerEvent } from '../services/eventSocket';
import { addTagTypes, type Membership } from '../services/generated/api';
import { createHttpClient } from '../services/httpClient';
import type { SubscriptionService } from '../services/subscription';
import type { Services } from '../services/types';
import { createThrottle } from '../utils/timing';
import { openCacheStorage } from './cacheStorage';
import { createEditor, type Editor } from './editor';
import { createQueueRunner } from './queueRunner';
import { createQueueWriter, loadQueue } from './queueStorage';
import type { Session } from './session';
import { getWorkspacePrefix } from './storageKeys';
import { prefetchWorkingSet } from './workingSet';
import { connectionChanged, createWorkspaceStore, type WorkspaceStore } from './workspaceStore';

const CACHE_SAVE_INTERVAL_MS = 1000;
const REFETCH_INTERVAL_MS = 500;
/** With a batch more, it stays below the number of writes that a record table remembers. */
const MAX_UNFETCHED_WRITE_COUNT = 300;
const PREFETCH_INTERVAL_MS = 10 * 60 * 1000;
const ALL_TAGS: readonly string[] = [...addTagTypes, 'timeline'];

export interface Workspace {
  store: WorkspaceStore;
  client: AxiosInstance;
  editor: Editor;
  subscription: SubscriptionService;
  /** AsyncStorage keys with this prefix belong to the workspace, and sign-out removes them. */
  storagePrefix: string;
  /** Calls `listener` with each WebSocket event, and returns the function that unsubscribes. */
  subscribeToEvents(listener: (event: ServerEvent) => void): () => void;
  close(): void;
}

/** A background refresh that fails is repeated on the next connection. */
function ignoreFailure(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

export async function openWorkspace(
  services: Services,
  session: Session,
  userId: string,
  { organization, role }: Membership,
): Promise<Workspace> {
  const { serverUrl } = session.getState();
  const storagePrefix = getWorkspacePrefix(serverUrl, userId, organization.id);
  const [cache, queue] = await Promise.all([
    openCacheStorage(storagePrefix),
    loadQueue(storagePrefix),
  ]);
  let isOpen = true;
  // A sign-in link replaces the account before React closes this workspace.
  const getToken = () => (isOpen ? session.getAccountToken(serverUrl, userId) : null);
  const client = createHttpClient({
    serverUrl,
    adapter: services.httpAdapter,
    organizationId: organization.id,
    getToken,
    onSettled: handleResponse,
    reauthenticate: session.codePrompts.reauthenticate,
  });
  const connection = { isOnline: true, subscriptionStatus: organization.subscriptionStatus };
  const store = createWorkspaceStore({ client }, { ...cache.loadedState, queue, connection });
  const subscription = services.createSubscriptionService(client);
  const writer = createQueueWriter(storagePrefix, queue);
  const runner = createQueueRunner(store, client, writer, {
    onConfirmed(edits) {
      unfetchedWriteCount += edits.length;
      new Set(edits.map((edit) => edit.resourceName)).forEach(refetchResource);
    },
    onIdle: () => staleTags.size > 0 && refetchChanges(),
  });
  const eventListeners = new Set<(event: ServerEvent) => void>();
  const staleTags = new Set<string>();
  let prefetchedAt = 0;
  let unfetchedWriteCount = 0;

  const refetchThrottle = createThrottle(() => {
    store.dispatch(baseApi.util.invalidateTags(ALL_TAGS.filter((tag) => staleTags.has(tag))));
    staleTags.clear();
    unfetchedWriteCount = 0;
  }, REFETCH_INTERVAL_MS);
  const saveThrottle = createThrottle(
    () => ignoreFailure(cache.saveCache(store.getState())),
    CACHE_SAVE_INTERVAL_MS,
  );

  function refetchChanges(...changeNames: string[]): void {
    if (!isOpen) return;
    changeNames.flatMap(listDependentTags).forEach((tag) => staleTags.add(tag));
    refetchThrottle.schedule();
  }

  /** Each replayed edit changes a record, so a replay postpones these refetches. */
  function refetchResource(name: string): void {
    if (!runner.isReplaying() || unfetchedWriteCount >= MAX_UNFETCHED_WRITE_COUNT)
      refetchChanges(name);
    else listDependentTags(name).forEach((tag) => staleTags.add(tag));
  }

  async function refreshAccess(): Promise<void> {
    await session.refreshAccount();
    store.dispatch(connectionChanged({ subscriptionStatus: await subscription.getStatus() }));
  }

  async function prefetchRecords(): Promise<void> {
    const startedAt = Date.now();
    for (const resource of resources.filter((each) => each.workingSet?.roles.includes(role))) {
      await prefetchWorkingSet(resource, userId, store, client);
    }
    prefetchedAt = startedAt;
  }

  function handleResponse(error?: ApiError): void {
    if (!getToken()) return;
    const isOnline = error?.code !== 'offline';
    const wasOnline = store.getState().connection.isOnline;
    if (isOnline !== wasOnline) store.dispatch(connectionChanged({ isOnline }));
    if (isOnline && !wasOnline) runner.run();
    if (error?.status === 401) ignoreFailure(session.expire());
    if (error?.code === 'subscription_inactive') ignoreFailure(refreshAccess());
    if (error?.code === 'not_a_member' || error?.code === 'two_step_setup_required') {
      ignoreFailure(session.refreshAccount());
    }
  }

  function syncWorkspace(): void {
    runner.run();
    refetchChanges(...ALL_TAGS);
    ignoreFailure(refreshAccess());
    if (Date.now() - prefetchedAt > PREFETCH_INTERVAL_MS) ignoreFailure(prefetchRecords());
  }

  const socket = openEventSocket({
    createSocket: () => services.createSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`),
    getCredentials: () => ({ token: getToken(), organizationId: organization.id }),
    onReady: syncWorkspace,
    onAccessEnded: () => ignoreFailure(session.refreshAccount()),
    onEvent(event) {
      const name = event.type === 'record.changed' ? String(event.resource) : event.type;
      if (event.type === 'record.changed') refetchResource(name);
      else refetchChanges(name);
      if (name === 'organization' || name === 'members') ignoreFailure(refreshAccess());
      eventListeners.forEach((listener) => listener(event));
    },
  });

  let savedState = store.getState();
  const unsubscribeStore = store.subscribe(() => {
    const [previous, state] = [savedState, store.getState()];
    savedState = state;
    if (state.queue !== previous.queue) ignoreFailure(writer.saveQueue(state.queue));
    if (state.records !== previous.records || state.responses !== previous.responses) {
      saveThrottle.schedule();
    }
  });
  const unsubscribeNetwork = services.network.subscribe((isConnected) => {
    const wasOnline = store.getState().connection.isOnline;
    if (!isConnected) store.dispatch(connectionChanged({ isOnline: false }));
    if (isConnected && !wasOnline) {
      socket.reconnect();
      runner.run();
    }
  });
  // The system can drop a background app's socket without a close event.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') socket.reconnect();
    else ignoreFailure(cache.saveCache(store.getState()));
  });
  const refetchAll = () => refetchChanges(...ALL_TAGS);
  i18n.on('languageChanged', refetchAll);
  runner.run();

  return {
    store,
    client,
    editor: createEditor(store, writer, runner),
    subscription,
    storagePrefix,
    subscribeToEvents(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },
    close() {
      isOpen = false;
      runner.stop();
      socket.close();
      refetchThrottle.cancel();
      saveThrottle.cancel();
      unsubscribeStore();
      unsubscribeNetwork();
      appStateSubscription.remove();
      i18n.off('languageChanged', refetchAll);
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}
