import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { sitesResource } from '../../resources/sites';
import { type Site, useSitesDuplicateCreateMutation } from '../../services/generated/api';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { getSiteStatus } from './StatusPill';
import { useSetSitePublished } from './useSetSitePublished';

interface SiteMenuProps {
  site: Site;
  isVisible: boolean;
  onClose(): void;
}

export function SiteMenu({ site, ...sheetProps }: SiteMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction } = useOnlineAction();
  const { deleteRecord } = useRecordActions(sitesResource);
  const [duplicate] = useSitesDuplicateCreateMutation();
  const setPublished = useSetSitePublished(site.id);

  function duplicateSite(): void {
    void runAction(async () => {
      const { id } = await duplicate({ id: site.id }).unwrap();
      navigation.replace('Site', { id });
    }, t('sites.duplicated'));
  }

  async function deleteSite(): Promise<void> {
    if (await deleteRecord(site, t('sites.deleted'))) navigation.goBack();
  }

  return (
    <MenuSheet {...sheetProps} title={site.name}>
      <MenuRow icon="content-copy" title={t('sites.duplicate')} onPress={duplicateSite} />
      {getSiteStatus(site) !== 'draft' && (
        <MenuRow
          icon={site.published ? 'web-off' : 'web'}
          title={t(site.published ? 'sites.takeOffline' : 'sites.putOnline')}
          onPress={() => setPublished(!site.published)}
        />
      )}
      <MenuRow
        icon="delete-outline"
        title={t('common.delete')}
        isDestructive
        onPress={deleteSite}
      />
    </MenuSheet>
  );
}
