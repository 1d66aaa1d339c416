import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { useAppNavigation } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { DocumentRow } from './DocumentRow';

const PARAMS = { status: 'overdue', ordering: 'dueDate' } as const;

/** The overdue invoices, and a shortcut to a new invoice. */
export default function HomeInvoicesSection({ home, requestedAt }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rows = home.overdueInvoices ?? undefined;
  const invoices = useMergedRecords(invoicesResource, PARAMS, rows, requestedAt);
  const hasOverdue = invoices.length > 0;
  const openFinance = () =>
    navigation.navigate('Finance', hasOverdue ? { filter: 'overdue' } : undefined);
  return (
    <Section
      title={t(hasOverdue ? 'finance.overdueInvoices' : 'finance.tabs.invoices')}
      action={{ label: t('finance.seeAll'), onPress: openFinance }}
    >
      <Card>
        {invoices.map((invoice) => (
          <DocumentRow key={invoice.id} document={invoice} />
        ))}
        <ListRow
          title={t('finance.invoice.new')}
          leading={<IconTile icon="receipt-text" tone="success" />}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => navigation.navigate('InvoiceForm')}
        />
      </Card>
    </Section>
  );
}
