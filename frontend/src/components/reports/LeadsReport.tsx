import { formatSource } from '../contacts/sources';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { api, type LeadReport } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { BarRow } from './BarRow';
import { formatRate } from './format';
import { Headline } from './Headline';
import { ReportContent } from './ReportContent';
import type { ReportProps } from './types';

export function LeadsReport({ range }: ReportProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCachedQuery(api.endpoints.reportsLeadsRetrieve, range);

  function openContacts(report: LeadReport, title: string, source?: string): void {
    const { createdAfter, createdBefore } = report;
    const sourceFilter = source === '' ? { noSource: true } : { source };
    const filters = { createdAfter, createdBefore, ...sourceFilter };
    navigation.navigate('ContactList', { title, filters });
  }

  return (
    <ReportContent
      query={query}
      isEmpty={({ count }) => count === 0}
      empty={{
        icon: 'account-plus-outline',
        title: t('reports.leads.empty'),
        message: t('reports.leads.emptyMessage'),
      }}
    >
      {(report) => (
        <>
          <Card variant="padded">
            <Headline
              label={t('reports.leads.total')}
              value={formatNumber(report.count)}
              onPress={() => openContacts(report, t('reports.leads.total'))}
            />
          </Card>
          <Section title={t('reports.leads.bySource')}>
            <Card>
              {report.sources.map(({ source, count }) => {
                const label = formatSource(source) || t('reports.leads.noSource');
                return (
                  <BarRow
                    key={source}
                    label={label}
                    value={formatNumber(count)}
                    caption={formatRate(count / report.count)}
                    fraction={count / report.count}
                    onPress={() => openContacts(report, label, source)}
                  />
                );
              })}
            </Card>
          </Section>
        </>
      )}
    </ReportContent>
  );
}
