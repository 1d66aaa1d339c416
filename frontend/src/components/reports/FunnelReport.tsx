import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { api, type FunnelStep } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';
import { Card } from '../common/Card';
import { formatRate } from './format';
import { FunnelStage } from './FunnelStage';
import { Headline } from './Headline';
import { ReportContent } from './ReportContent';
import type { ReportProps } from './types';

const countCreated = (steps: FunnelStep[]) => steps[0]?.count ?? 0;

export function FunnelReport({ range, pipelineId }: ReportProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { ...range, pipelineId };
  const query = useCachedQuery(api.endpoints.reportsFunnelRetrieve, params);
  const openDeals = (title: string, stageId?: string, status?: 'open' | 'lost') =>
    navigation.navigate('ReportDeals', { report: 'funnel', title, ...params, stageId, status });
  return (
    <ReportContent
      query={query}
      isEmpty={({ steps }) => countCreated(steps) === 0}
      empty={{
        icon: 'filter-outline',
        title: t('reports.funnel.empty'),
        message: t('reports.funnel.emptyMessage'),
        action: {
          label: t('deals.add'),
          icon: 'plus',
          onPress: () =>
            navigation.navigate('DealForm', { stageId: query.data?.steps[0]?.stageId }),
        },
      }}
    >
      {({ steps }) => (
        <Card variant="padded">
          <Headline
            label={t('reports.funnel.created')}
            value={formatNumber(countCreated(steps))}
            caption={t('reports.funnel.wonRate', {
              rate: formatRate((steps.at(-1)?.count ?? 0) / countCreated(steps)),
            })}
            onPress={() => openDeals(t('reports.funnel.created'))}
          />
          {steps.map((step) => (
            <FunnelStage
              key={step.stageId}
              step={step}
              fraction={step.count / countCreated(steps)}
              onOpen={(title, status) => openDeals(title, step.stageId, status)}
            />
          ))}
        </Card>
      )}
    </ReportContent>
  );
}
