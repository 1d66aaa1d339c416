import { skipToken } from '@reduxjs/toolkit/query';

import { useMergedRecords } from '../../hooks/useMergedRecords';
import { contactsResource } from '../../resources/contacts';
import { api } from '../../services/generated/api';
import { useAppSelector } from '../../store/workspaceStore';
import type { ContactFilterValues } from './filterValues';

/** Counts the matching contacts: all of them on the server, or the cached ones when offline. */
export function useContactCount(values: ContactFilterValues): number | undefined {
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const query = api.endpoints.contactsCountRetrieve.useQuery(isOnline ? values : skipToken);
  const cachedContacts = useMergedRecords(contactsResource, values, undefined, 0);
  return isOnline ? query.currentData?.count : cachedContacts.length;
}
