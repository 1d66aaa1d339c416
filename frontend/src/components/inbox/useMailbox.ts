import { skipToken } from '@reduxjs/toolkit/query';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { api, type Mailbox } from '../../services/generated/api';
import { TEAM_ROLES } from '../../utils/roles';
import { type QueryState, useCachedQuery } from '../../hooks/useCachedQuery';

/** The organization's email address and SMS number. There is no data for an educator. */
export function useMailbox(): QueryState<Mailbox> {
  const isAllowed = TEAM_ROLES.includes(useWorkspace().role);
  return useCachedQuery(api.endpoints.mailboxRetrieve, isAllowed ? undefined : skipToken);
}
