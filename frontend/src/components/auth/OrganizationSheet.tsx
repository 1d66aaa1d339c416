import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../../contexts/SessionContext';
import type { Disclosure } from '../../hooks/useDisclosure';
import { Avatar } from '../common/Avatar';
import { OptionSheet } from '../common/OptionSheet';

/** Switches between the user's organizations and roles. */
export function OrganizationSheet(props: Disclosure['props']) {
  const { t } = useTranslation();
  const session = useSession();
  const { memberships, activeMembershipId } = useSessionState();
  const options = (memberships ?? []).map(({ id, organization, role }) => ({
    value: id,
    label: organization.name,
    description: t(`common.roles.${role}`),
    leading: <Avatar name={organization.name} />,
  }));
  return (
    <OptionSheet
      {...props}
      title={t('auth.organizations')}
      options={options}
      value={activeMembershipId ?? undefined}
      onSelect={(id) => void session.selectMembership(id)}
    />
  );
}
