import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { ADMIN_ROLES } from '../../utils/roles';
import { Notice } from '../common/Notice';

/** Renders only when the organization has no postal address. An admin gets a link to its form. */
export function MissingAddressNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, organization } = useWorkspace();
  if (organization.address) return null;
  const action = { label: t('common.add'), onPress: () => navigation.navigate('Organization') };
  return (
    <Notice
      tone="warning"
      icon="map-marker-outline"
      message={t('campaigns.needsAddress')}
      action={ADMIN_ROLES.includes(role) ? action : undefined}
    />
  );
}
