import type { TFunction } from 'i18next';

import { type Language, LANGUAGE_NAMES } from '../../i18n';
import type { Role } from '../../utils/roles';
import type { Option } from '../common/OptionSheet';

export const STAFF_ROLE_NAMES = ['owner', 'admin', 'member', 'educator'] as const;

export type StaffRole = (typeof STAFF_ROLE_NAMES)[number];

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

/** Lists the roles that a user with `ownRole` may give. */
export function listRoleOptions(ownRole: Role, t: TFunction): Option<StaffRole>[] {
  return STAFF_ROLE_NAMES.filter((role) => role !== 'owner' || ownRole === 'owner').map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`settings.roleDescriptions.${role}`),
  }));
}
