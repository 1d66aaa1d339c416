import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  type Contact,
  type ContactMatch,
  useDuplicatesMatchesRetrieveQuery,
} from '../../services/generated/api';
import { selectTable, useAppSelector } from '../../store/workspaceStore';
import { type ContactDraft, findCachedMatches } from '../../utils/contactMatches';

/** The contacts that `draft` would duplicate. Without a connection, it reads the cached ones. */
export function useContactMatches(draft: ContactDraft): ContactMatch[] {
  const text = useDebouncedValue(JSON.stringify(draft));
  const query = useMemo(() => JSON.parse(text) as ContactDraft, [text]);
  const isComparable = Boolean(query.email || query.phone || (query.firstName && query.lastName));
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const cached = useAppSelector((state) => selectTable<Contact>(state, 'contacts').byId);
  const { data, isError } = useDuplicatesMatchesRetrieveQuery(
    isComparable && isOnline ? query : skipToken,
  );
  const isAnswered = isOnline && !isError;
  return useMemo(() => {
    if (!isComparable) return [];
    return isAnswered ? (data?.results ?? []) : findCachedMatches(Object.values(cached), query);
  }, [isComparable, isAnswered, data, cached, query]);
}
