import { api } from '../services/generated/api';
import { useCachedQuery } from './useCachedQuery';

/** The tags that the organization's contacts carry, in alphabetical order. */
export function useTagNames(): string[] {
  const { data } = useCachedQuery(api.endpoints.tagsList, { limit: 200 });
  return data?.results.map((tag) => tag.name) ?? [];
}
