import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useSignOut } from '../../hooks/useSignOut';

export function OrganizationPickerScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { memberships, user } = useSessionState();
  const signOut = useSignOut();
  return (
    <AuthLayout
      title={t('auth.chooseOrganization')}
      message={t('auth.signedInAs', { email: user?.email })}
    >
      <Card>
        {memberships?.map(({ id, organization, role }) => (
          <ListRow
            key={id}
            title={organization.name}
            subtitle={t(`common.roles.${role}`)}
            leading={<Avatar name={organization.name} />}
            hasChevron
            onPress={() => void session.selectMembership(id)}
          />
        ))}
      </Card>
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
