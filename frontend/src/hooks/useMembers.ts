import { api, type Member } from '../services/generated/api';
import { useCachedQuery } from './useCachedQuery';

const NO_MEMBERS: Member[] = [];

/** The organization's staff. Records name them by `userId`. */
export function useMembers(): { members: Member[]; getName(userId: string | null): string } {
  const { data } = useCachedQuery(api.endpoints.membersList, { limit: 200 });
  const members = data?.results ?? NO_MEMBERS;
  return {
    members,
    getName: (userId) => members.find((member) => member.userId === userId)?.displayName ?? '',
  };
}
