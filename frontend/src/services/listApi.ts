import type { Values } from '../store/resource';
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

/** The fields that copy another resource's name, with the tag of that resource. */
const COPIED_FIELD_TAGS = Object.entries({ contactName: 'contacts', dealTitle: 'deals' });

/** Lists the tags whose changes, such as a renamed contact, make `records` stale. */
function listCopiedFieldTags(records: unknown[]): string[] {
  return COPIED_FIELD_TAGS.flatMap(([name, tag]) =>
    records.some((record) => (record as Values | undefined)?.[name]) ? tag : [],
  );
}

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
      providesTags: (data, _error, { url, tag }) => [
        tag ?? url.split('/')[1] ?? url,
        ...listCopiedFieldTags(data?.pages.flatMap((page) => page.results) ?? []),
      ],
    }),
    getRecord: build.query<{ record: unknown; requestedAt: number }, { name: string; id: string }>({
      query: ({ name, id }) => ({ url: `/${name}/${id}` }),
      transformResponse: (record, meta) => ({ record, requestedAt: meta?.requestedAt ?? 0 }),
      providesTags: (data, _error, { name }) => [
        name.split('/')[0] ?? name,
        ...listCopiedFieldTags([data?.record]),
      ],
    }),
  }),
});
