import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { useAppNavigation } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { DocumentRow } from './DocumentRow';

const PARAMS = { status: 'overdue', ordering: 'dueDate' } as const;

export default function OverdueInvoicesSection({ home, requestedAt }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rows = home.overdueInvoices ?? undefined;
  const invoices = useMergedRecords(invoicesResource, PARAMS, rows, requestedAt);
  if (invoices.length === 0) return null;
  const openFinance = () => navigation.navigate('Finance', { filter: 'overdue' });
  return (
    <Section
      title={t('finance.overdueInvoices')}
      action={{ label: t('finance.seeAll'), onPress: openFinance }}
    >
      <Card>
        {invoices.map((invoice) => (
          <DocumentRow key={invoice.id} document={invoice} />
        ))}
      </Card>
    </Section>
  );
}
