import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { api, type ForecastReport as Forecast } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ForecastCharts, type ForecastChartsProps } from './ForecastCharts';
import { formatFigure } from './format';
import { ReportContent } from './ReportContent';
import type { ReportProps } from './types';

export function ForecastReport({ range, pipelineId }: ReportProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { ...range, pipelineId };
  const query = useCachedQuery(api.endpoints.reportsForecastRetrieve, params);
  const openDeals: ForecastChartsProps['onOpen'] = (title, filters) =>
    navigation.navigate('ReportDeals', { report: 'forecast', title, ...params, ...filters });
  const empty = {
    icon: 'chart-timeline-variant',
    title: t('reports.forecast.empty'),
    message: t('reports.forecast.emptyMessage'),
  } as const;
  const titles = {
    earlier: t('reports.forecast.earlier', { date: formatDate(range.from) }),
    undated: t('reports.forecast.undated'),
  };
  const listExcluded = (forecast: Forecast) =>
    (['earlier', 'undated'] as const).filter((closing) => forecast[closing].count > 0);

  return (
    <ReportContent
      hasBarChart
      query={query}
      isEmpty={(forecast) => forecast.total.count === 0 && listExcluded(forecast).length === 0}
      empty={empty}
    >
      {(forecast) => (
        <>
          {forecast.total.count === 0 ? (
            <EmptyState isCompact {...empty} />
          ) : (
            <ForecastCharts forecast={forecast} onOpen={openDeals} />
          )}
          {listExcluded(forecast).length > 0 && (
            <Section title={t('reports.forecast.excluded')}>
              <Card>
                {listExcluded(forecast).map((closing) => (
                  <ListRow
                    key={closing}
                    icon={closing === 'earlier' ? 'calendar-alert' : 'calendar-question'}
                    title={titles[closing]}
                    subtitle={formatFigure(forecast[closing])}
                    subtitleLines={0}
                    hasChevron
                    onPress={() => openDeals(titles[closing], { closing })}
                  />
                ))}
              </Card>
            </Section>
          )}
        </>
      )}
    </ReportContent>
  );
}
