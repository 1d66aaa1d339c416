import { useTranslation } from 'react-i18next';

import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { pagesResource } from '../../resources/pages';
import type { Page } from '../../services/generated/api';
import { moveItem } from '../../utils/arrays';
import { Card } from '../common/Card';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { ListRow } from '../common/ListRow';
import { MenuRow } from '../common/MenuSheet';
import { SyncStatus } from '../common/SyncStatus';
import { describeCounts } from './counts';
import { getPageStatus, StatusPill } from './StatusPill';

/** A site's pages, in the order of its menu. */
export function PageList({ pages }: { pages: Page[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateRecord } = useRecordActions(pagesResource);

  function movePage(fromIndex: number, toIndex: number): void {
    moveItem(pages, fromIndex, toIndex).forEach(
      (page, position) => void updateRecord(page, { position }),
    );
  }

  return (
    <Card>
      {pages.map((page, index) => (
        <ListRow
          key={page.id}
          title={page.title}
          subtitle={
            <SyncStatus recordId={page.id} lineCount={2}>
              {page.published || page.viewCount > 0
                ? describeCounts(page, t)
                : t('sites.blockCount', { count: page.blocks.length })}
            </SyncStatus>
          }
          icon={page.path === '/' ? 'home-outline' : 'file-outline'}
          trailing={<StatusPill status={getPageStatus(page)} />}
          trailingControl={
            <ItemMenuButton title={page.title} index={index} count={pages.length} onMove={movePage}>
              <MenuRow
                icon="cog-outline"
                title={t('sites.pageSettings')}
                onPress={() =>
                  navigation.navigate('PageForm', { siteId: page.siteId, id: page.id })
                }
              />
            </ItemMenuButton>
          }
          onPress={() => navigation.navigate('PageEditor', { id: page.id })}
        />
      ))}
    </Card>
  );
}
