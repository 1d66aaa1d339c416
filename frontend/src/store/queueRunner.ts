/** Sends queued edits one at a time, each only after it is in storage. */
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { type ApiError, isTemporary, toApiError } from '../services/apiError';
import { getBackoffDelay } from '../utils/timing';
import {
  type Confirmation,
  editsConfirmed,
  editStored,
  listSendableEdits,
  type QueuedEdit,
} from './queue';
import type { QueueWriter } from './queueStorage';
import type { BaseRecord } from './resource';
import type { WorkspaceStore } from './workspaceStore';

const MAX_SERVER_ERROR_COUNT = 5;
/**
 * A change to the queue costs time in proportion to its length, and renders the lists on screen.
 * So a tenth of the sendable edits are confirmed in one change, which keeps a replay linear.
 */
const BATCH_FRACTION = 0.1;
const MAX_BATCH_SIZE = 100;

function buildRequest(edit: QueuedEdit): AxiosRequestConfig {
  const collectionUrl = `/${edit.resourceName}`;
  const url = `${collectionUrl}/${edit.record.id}`;
  const requests = {
    create: { method: 'POST', url: collectionUrl, data: { ...edit.body, id: edit.record.id } },
    update: { method: 'PATCH', url, data: { ...edit.body, baseValues: edit.baseValues } },
    delete: { method: 'DELETE', url },
    restore: { method: 'POST', url: `${url}/restore` },
  };
  return { ...requests[edit.action], headers: { 'Idempotency-Key': edit.idempotencyKey } };
}

export interface QueueRunner {
  /** Starts sending now, unless it already is. */
  run(): void;
  stop(): void;
  isStopped(): boolean;
  /** Whether it is sending a backlog, which is more edits than it confirms one by one. */
  isReplaying(): boolean;
}

interface QueueListeners {
  onConfirmed(edits: QueuedEdit[]): void;
  /** The runner has sent all that it can for now. */
  onIdle(): void;
}

export function createQueueRunner(
  store: WorkspaceStore,
  client: AxiosInstance,
  writer: QueueWriter,
  { onConfirmed, onIdle }: QueueListeners,
): QueueRunner {
  let isRunning = false;
  let isStopped = false;
  /** Set when run() is called during a request, since the connection may just have returned. */
  let isRerunDue = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let batchSize = 0;
  let retryCount = 0;
  let serverErrorCount = 0;

  function isRetryable(error: ApiError): boolean {
    const isServerError =
      error.status >= 500 && !isTemporary(error) && error.code !== 'provider_refused';
    serverErrorCount = isServerError ? serverErrorCount + 1 : 0;
    if (isServerError) return serverErrorCount < MAX_SERVER_ERROR_COUNT;
    // After a 401 the workspace closes, and the edit is sent when the same user is back.
    return isTemporary(error) || error.status === 0;
  }

  async function requestEdit(edit: QueuedEdit): Promise<BaseRecord | null> {
    try {
      const response = await client.request<BaseRecord>(buildRequest(edit));
      return edit.action === 'delete' ? null : response.data;
    } catch (error) {
      if (edit.action === 'delete' && toApiError(error).code === 'not_found') return null;
      throw error;
    }
  }

  /**
   * Sends `edits` until one fails or the queue changes. Returns false when an edit has to be sent
   * again later. If the app exits mid-batch, the idempotency keys make resending the batch safe.
   */
  async function sendBatch(edits: QueuedEdit[]): Promise<boolean> {
    const { queue } = store.getState();
    const confirmations: Confirmation[] = [];
    let failure: QueuedEdit | undefined;
    for (const edit of edits) {
      isRerunDue = false;
      try {
        if (edit === edits[0]) await writer.saveQueue(queue);
        confirmations.push({ edit, record: await requestEdit(edit), confirmedAt: Date.now() });
        retryCount = serverErrorCount = 0;
      } catch (cause) {
        failure = { ...edit, error: toApiError(cause) };
      }
      if (failure || isStopped || store.getState().queue !== queue) break;
    }
    if (confirmations.length > 0) {
      store.dispatch(editsConfirmed(confirmations));
      onConfirmed(confirmations.map(({ edit }) => edit));
    }
    if (!failure?.error) return true;
    if (isRetryable(failure.error)) return false;
    // The user can discard an edit while its request is pending.
    const { idempotencyKey } = failure;
    if (store.getState().queue.some((edit) => edit.idempotencyKey === idempotencyKey)) {
      store.dispatch(editStored({ edit: failure }));
    }
    retryCount = serverErrorCount = 0;
    return true;
  }

  async function drainQueue(): Promise<void> {
    isRunning = true;
    clearTimeout(retryTimer);
    while (!isStopped) {
      const edits = listSendableEdits(store.getState().queue);
      batchSize = Math.min(MAX_BATCH_SIZE, Math.ceil(edits.length * BATCH_FRACTION));
      if (batchSize === 0) break;
      if ((await sendBatch(edits.slice(0, batchSize))) || isRerunDue) continue;
      if (!isStopped) retryTimer = setTimeout(run, getBackoffDelay(retryCount++));
      break;
    }
    isRunning = false;
    onIdle();
  }

  function run(): void {
    if (isRunning) isRerunDue = true;
    else void drainQueue();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { run, stop, isStopped: () => isStopped, isReplaying: () => isRunning && batchSize > 1 };
}
