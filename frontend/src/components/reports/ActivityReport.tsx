import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { api, type ActivityReport as Activity } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { ACTIVITY_KINDS, type ActivityKind } from './activityKinds';
import { BarRow } from './BarRow';
import { ReportContent } from './ReportContent';
import type { ReportProps } from './types';

const listActiveKinds = ({ totals }: Activity) =>
  (Object.keys(ACTIVITY_KINDS) as ActivityKind[]).filter((kind) => totals[kind] > 0);

export function ActivityReport({ range }: ReportProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCachedQuery(api.endpoints.reportsActivityRetrieve, range);

  function renderKind({ totals, members }: Activity, kind: ActivityKind) {
    const label = t(`reports.activity.kinds.${kind}`);
    const { icon, tone } = ACTIVITY_KINDS[kind];
    const openRecords = (title: string, userId?: string) =>
      navigation.navigate('ReportActivity', { title, kind, userId, ...range });
    const ranking = [...members].sort((first, second) => second.counts[kind] - first.counts[kind]);
    return (
      <Card key={kind}>
        <ListRow
          title={label}
          isEmphasized
          leading={<Icon name={icon} color={tone} />}
          trailing={<Text variant="title">{formatNumber(totals[kind])}</Text>}
          hasChevron
          onPress={() => openRecords(label)}
        />
        {ranking.map(({ userId, displayName, counts }) => (
          <BarRow
            key={userId}
            label={displayName}
            value={formatNumber(counts[kind])}
            fraction={counts[kind] / totals[kind]}
            onPress={() => openRecords(joinDetails(label, displayName), userId)}
          />
        ))}
      </Card>
    );
  }

  return (
    <ReportContent
      query={query}
      isEmpty={(report) => listActiveKinds(report).length === 0}
      empty={{
        icon: 'account-group-outline',
        title: t('reports.activity.empty'),
        message: t('reports.activity.emptyMessage'),
      }}
    >
      {(report) => listActiveKinds(report).map((kind) => renderKind(report, kind))}
    </ReportContent>
  );
}
