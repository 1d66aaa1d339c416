import { type AxiosAdapter, type AxiosInstance, create, isAxiosError, isCancel } from 'axios';

import { i18n } from '../i18n';
import { getDeviceTimeZone } from '../utils/dates';
import { type ApiError, createApiError, createOfflineError, toApiError } from './apiError';

const TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  serverUrl: string;
  adapter?: AxiosAdapter;
  organizationId?: string;
  getToken?(): string | null;
  /** Called after every request, with its error if it failed. */
  onSettled?(error?: ApiError): void;
  /** Resolves with whether the user confirmed their identity, which repeats the request. */
  reauthenticate?(client: AxiosInstance): Promise<boolean>;
}

/** Creates an axios client whose requests reject with an ApiError. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const { serverUrl, adapter, organizationId, getToken, onSettled, reauthenticate } = options;
  const client = create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    adapter,
    // An array repeats its name, without brackets.
    paramsSerializer: { indexes: null },
  });
  client.interceptors.request.use((config) => {
    const token = getToken?.();
    config.headers.set({
      'Accept-Language': i18n.language,
      'X-Time-Zone': getDeviceTimeZone() ?? null,
      'X-Organization-Id': organizationId ?? null,
      Authorization: token ? `Bearer ${token}` : null,
    });
    return config;
  });
  client.interceptors.response.use((response) => {
    // The API never answers with HTML. A captive portal or an authenticating proxy does.
    if (String(response.headers['content-type']).startsWith('text/html'))
      throw createOfflineError();
    return response;
  });
  client.interceptors.response.use(
    (response) => {
      onSettled?.();
      return response;
    },
    async (cause: unknown) => {
      if (isCancel(cause)) return Promise.reject(createApiError('canceled', ''));
      const error = toApiError(cause);
      onSettled?.(error);
      const request =
        error.code === 'reauthentication_required' && isAxiosError(cause) && cause.config;
      if (request && (await reauthenticate?.(client))) return client.request(request);
      return Promise.reject(error);
    },
  );
  return client;
}
