import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { renderActivityRow } from '../../components/reports/ActivityRow';
import { usePagedList } from '../../hooks/usePagedList';
import { useRouteParams } from '../../navigation/routes';
import type { ActivityRecord } from '../../services/generated/api';
import { formatRange } from '../../utils/dateRanges';

/** The records behind one figure of the activity report. */
export default function ReportActivityScreen() {
  const { t } = useTranslation();
  const { title, ...query } = useRouteParams<'ReportActivity'>();
  const list = usePagedList<ActivityRecord>('/reports/activity/records', query);
  return (
    <Screen title={title} subtitle={query.from && formatRange(query)}>
      <PagedList
        list={list}
        renderRow={renderActivityRow}
        empty={{
          icon: 'history',
          tone: 'neutral',
          title: t('reports.noRecords'),
          message: t('reports.noRecordsMessage'),
        }}
      />
    </Screen>
  );
}
