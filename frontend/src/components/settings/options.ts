import type { TFunction } from 'i18next';

import { LANGUAGE_CODES } from '../../i18n';
import { LANGUAGES } from '../../i18n/languages';
import type { Role } from '../../utils/roles';
import type { Option } from '../common/OptionSheet';

export const STAFF_ROLE_NAMES = ['owner', 'admin', 'member', 'educator'] as const;

export type StaffRole = (typeof STAFF_ROLE_NAMES)[number];

export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({
  value,
  label: LANGUAGES[value].name,
}));

/** Lists the roles that a user with `ownRole` may give. */
export function listRoleOptions(ownRole: Role, t: TFunction): Option<StaffRole>[] {
  return STAFF_ROLE_NAMES.filter((role) => role !== 'owner' || ownRole === 'owner').map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`settings.roleDescriptions.${role}`),
  }));
}
