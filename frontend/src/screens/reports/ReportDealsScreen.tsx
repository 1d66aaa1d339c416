import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { renderDealRow } from '../../components/deals/DealRow';
import { usePagedList } from '../../hooks/usePagedList';
import { useRouteParams } from '../../navigation/routes';
import type { Deal } from '../../services/generated/api';
import { formatRange } from '../../utils/dateRanges';

/** The deals behind one figure of a report. */
export default function ReportDealsScreen() {
  const { t } = useTranslation();
  const { title, report, ...query } = useRouteParams<'ReportDeals'>();
  const list = usePagedList<Deal>(`/reports/${report}/deals`, query);
  // A deep link can omit the dates, and `closing` selects deals outside them.
  const hasRange = Boolean(query.from) && !('closing' in query);
  return (
    <Screen title={title} subtitle={hasRange ? formatRange(query) : undefined}>
      <PagedList
        list={list}
        renderRow={renderDealRow}
        empty={{
          icon: 'view-column-outline',
          tone: 'neutral',
          title: t('reports.noRecords'),
          message: t('reports.noRecordsMessage'),
        }}
      />
    </Screen>
  );
}
