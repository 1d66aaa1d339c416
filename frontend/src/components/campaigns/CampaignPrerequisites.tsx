import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import type { Campaign } from '../../services/generated/api';
import { ADMIN_ROLES } from '../../utils/roles';
import { Notice } from '../common/Notice';
import { MissingProviderNotice } from '../inbox/MissingProviderNotice';

/** One notice for each missing setting that blocks sending on `channel`. */
export function CampaignPrerequisites({ channel }: Pick<Campaign, 'channel'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, organization } = useWorkspace();
  const action = { label: t('common.add'), onPress: () => navigation.navigate('Organization') };
  return (
    <>
      <MissingProviderNotice channel={channel} />
      {channel === 'email' && !organization.address && (
        <Notice
          tone="warning"
          icon="map-marker-outline"
          message={t('campaigns.needsAddress')}
          action={ADMIN_ROLES.includes(role) ? action : undefined}
        />
      )}
    </>
  );
}
