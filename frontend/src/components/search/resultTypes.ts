import type { SearchGroup } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import { type Role, STAFF_ROLES, TEAM_ROLES } from '../../utils/roles';
import type { IconName } from '../common/Icon';

export type ResultType = SearchGroup['type'];

export const RESULT_TYPES: Record<
  ResultType,
  { icon: IconName; tone: Tone; roles: readonly Role[] }
> = {
  contacts: { icon: 'account', tone: 'info', roles: TEAM_ROLES },
  deals: { icon: 'view-column', tone: 'info', roles: TEAM_ROLES },
  tasks: { icon: 'checkbox-marked-circle-outline', tone: 'success', roles: STAFF_ROLES },
  messages: { icon: 'message-text', tone: 'teal', roles: STAFF_ROLES },
  notes: { icon: 'note-text', tone: 'warning', roles: TEAM_ROLES },
  invoices: { icon: 'receipt-text', tone: 'success', roles: TEAM_ROLES },
  files: { icon: 'paperclip', tone: 'neutral', roles: TEAM_ROLES },
  transcripts: { icon: 'microphone', tone: 'violet', roles: STAFF_ROLES },
};

export function listResultTypes(role: Role): ResultType[] {
  const types = Object.keys(RESULT_TYPES) as ResultType[];
  return types.filter((type) => RESULT_TYPES[type].roles.includes(role));
}
