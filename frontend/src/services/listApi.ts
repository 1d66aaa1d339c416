import { getResponseKey, responseReceived } from '../store/responses';
import { type ApiError } from './apiError';
import { baseApi } from './baseApi';

export interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}

export interface ListRequest {
  url: string;
  params: object;
  /** The tag that refetches the list. The default is the first segment of `url`. */
  tag?: string;
}

export type TimedPage = Page<unknown> & { requestedAt: number };

/** Generic reads for any resource. The hooks that call them apply the generated types. */
export const listApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<TimedPage, ListRequest, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      async queryFn({ queryArg, pageParam }, { dispatch }, _options, sendRequest) {
        const requestedAt = Date.now();
        const params = { ...queryArg.params, cursor: pageParam || undefined };
        const result = await sendRequest({ url: queryArg.url, params });
        if (result.error) return { error: result.error as ApiError };
        const data = { ...(result.data as Page<unknown>), requestedAt };
        if (!pageParam && !('search' in params && params.search)) {
          const key = getResponseKey('listPages', queryArg);
          dispatch(responseReceived({ key, data: result.data, requestedAt }));
        }
        return { data };
      },
      providesTags: (_pages, _error, { url, tag }) => [tag ?? url.split('/')[1] ?? url],
    }),
    getRecord: build.query<{ record: unknown; requestedAt: number }, { name: string; id: string }>({
      query: ({ name, id }) => ({ url: `/${name}/${id}` }),
      transformResponse: (record, meta) => ({ record, requestedAt: meta?.requestedAt ?? 0 }),
      providesTags: (_result, _error, { name }) => [name.split('/')[0] ?? name],
    }),
  }),
});
