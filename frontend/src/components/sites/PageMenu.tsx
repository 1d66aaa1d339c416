import { useTranslation } from 'react-i18next';

import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { pagesResource } from '../../resources/pages';
import type { Page } from '../../services/generated/api';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import type { PageActions } from './usePageActions';

interface PageMenuProps {
  page: Page;
  actions: PageActions;
  isVisible: boolean;
  onClose(): void;
}

export function PageMenu({ page, actions, ...sheetProps }: PageMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteRecord } = useRecordActions(pagesResource);
  const { id, siteId } = page;

  async function deletePage(): Promise<void> {
    if (await deleteRecord(page, t('sites.pageDeleted'))) navigation.goBack();
  }

  return (
    <MenuSheet {...sheetProps} title={page.title}>
      <MenuRow
        icon="cog-outline"
        title={t('sites.pageSettings')}
        onPress={() => navigation.navigate('PageForm', { siteId, id })}
      />
      <MenuRow
        icon="palette-outline"
        title={t('sites.design')}
        onPress={() => navigation.navigate('SiteForm', { id: siteId })}
      />
      <MenuRow icon="content-copy" title={t('sites.duplicate')} onPress={actions.duplicatePage} />
      {page.published && (
        <MenuRow
          icon="eye-off-outline"
          title={t('sites.unpublish')}
          onPress={actions.unpublishPage}
        />
      )}
      <MenuRow
        icon="delete-outline"
        title={t('common.delete')}
        isDestructive
        onPress={deletePage}
      />
    </MenuSheet>
  );
}
