/** Sends queued edits one at a time, each only after it is in storage. */
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { type ApiError, toApiError } from '../services/apiError';
import { getBackoffDelay } from '../utils/timing';
import { editConfirmed, editStored, findSendableEdit, type QueuedEdit } from './queue';
import type { QueueWriter } from './queueStorage';
import type { BaseRecord } from './resource';
import type { WorkspaceStore } from './workspaceStore';

const MAX_SERVER_ERROR_COUNT = 5;
const OUTAGE_CODES = ['offline', 'database_unavailable'];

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
}

export function createQueueRunner(
  store: WorkspaceStore,
  client: AxiosInstance,
  writer: QueueWriter,
  onConfirmed: (edit: QueuedEdit) => void,
): QueueRunner {
  let isRunning = false;
  let isStopped = false;
  /** Set when run() is called during a request, since the connection may just have returned. */
  let isRerunDue = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let serverErrorCount = 0;

  function isRetryable(error: ApiError): boolean {
    const isOutage = OUTAGE_CODES.includes(error.code);
    const isServerError = error.status >= 500 && !isOutage && error.code !== 'provider_refused';
    serverErrorCount = isServerError ? serverErrorCount + 1 : 0;
    if (isServerError) return serverErrorCount < MAX_SERVER_ERROR_COUNT;
    // After a 401 the workspace closes, and the edit is sent when the same user is back.
    return isOutage || [0, 401, 429].includes(error.status);
  }

  async function requestEdit(edit: QueuedEdit): Promise<BaseRecord | null> {
    try {
      const response = await client.request<BaseRecord>(buildRequest(edit));
      return edit.action === 'delete' ? null : response.data;
    } catch (error) {
      if (edit.action === 'delete' && toApiError(error).status === 404) return null;
      throw error;
    }
  }

  /** Returns false when the edit has to be sent again later. */
  async function sendEdit(edit: QueuedEdit): Promise<boolean> {
    try {
      await writer.saveQueue(store.getState().queue);
      const record = await requestEdit(edit);
      store.dispatch(editConfirmed({ edit, record, confirmedAt: Date.now() }));
      onConfirmed(edit);
    } catch (cause) {
      const error = toApiError(cause);
      if (isRetryable(error)) return false;
      store.dispatch(editStored({ edit: { ...edit, error } }));
    }
    retryCount = serverErrorCount = 0;
    return true;
  }

  async function drainQueue(): Promise<void> {
    isRunning = true;
    clearTimeout(retryTimer);
    let edit: QueuedEdit | undefined;
    while (!isStopped && (edit = findSendableEdit(store.getState().queue))) {
      isRerunDue = false;
      if ((await sendEdit(edit)) || isRerunDue) continue;
      if (!isStopped) retryTimer = setTimeout(run, getBackoffDelay(retryCount++));
      break;
    }
    isRunning = false;
  }

  function run(): void {
    if (isRunning) isRerunDue = true;
    else void drainQueue();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { run, stop };
}
