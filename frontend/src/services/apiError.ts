import { isAxiosError } from 'axios';

import { i18n } from '../i18n';
import type { ErrorBody } from './generated/api';

/** A failed request. `status` is 0 when no response arrived. `message` is for the user. */
export interface ApiError extends ErrorBody {
  status: number;
}

const GATEWAY_STATUSES = [502, 503, 504];
const OUTAGE_CODES = ['offline', 'database_unavailable'];

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'code' in value && 'fields' in value;
}

export function createApiError(code: string, message: string, status = 0): ApiError {
  return { status, code, message, fields: {} };
}

export function createOfflineError(status = 0): ApiError {
  return createApiError('offline', i18n.t('common.offlineError'), status);
}

export function createUnexpectedError(status = 0): ApiError {
  return createApiError('unexpected', i18n.t('common.unexpectedError'), status);
}

/** Normalizes anything thrown by axios, RTK Query or the offline queue. */
export function toApiError(error: unknown): ApiError {
  if (isErrorBody(error)) return { status: 0, ...error };
  if (!isAxiosError(error)) return createUnexpectedError();
  const status = error.response?.status ?? 0;
  if (isErrorBody(error.response?.data)) return { ...error.response.data, status };
  // A gateway status without the API's error body comes from a proxy that cannot reach it.
  return status === 0 || GATEWAY_STATUSES.includes(status)
    ? createOfflineError(status)
    : createUnexpectedError(status);
}

/** Whether the server has said that this user has no such record, so a cached copy is void. */
export function isGone(error: ApiError | undefined): boolean {
  // A status without the API's error body comes from a proxy, and describes no record.
  return error?.code !== 'unexpected' && (error?.status === 403 || error?.status === 404);
}

/** Whether the same request can succeed later, without a change by the user. */
export function isTemporary({ code, status }: ApiError): boolean {
  // After either refusal the workspace closes until the user has signed in or finished the setup.
  const isAccessSuspended = status === 401 || code === 'two_step_setup_required';
  return OUTAGE_CODES.includes(code) || isAccessSuspended || status === 429;
}
