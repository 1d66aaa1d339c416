import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ClientInvoice } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

const TONES = {
  draft: 'neutral',
  sent: 'info',
  paid: 'success',
  overdue: 'error',
  void: 'neutral',
} as const;

export function isUnpaid({ status }: ClientInvoice): boolean {
  return status === 'sent' || status === 'overdue';
}

export function ClientInvoiceRow({ invoice }: { invoice: ClientInvoice }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { status } = invoice;
  const isDue = isUnpaid(invoice);
  const statusLabel = status === 'sent' ? t('portal.home.toPay') : t(`finance.statuses.${status}`);
  return (
    <ListRow
      title={formatMoney(isDue ? invoice.balance : invoice.total, invoice.currency)}
      subtitle={joinDetails(
        invoice.number,
        isDue && t('portal.home.due', { date: formatDate(invoice.dueDate) }),
      )}
      subtitleLines={2}
      leading={<IconTile icon="receipt-text" tone={TONES[status]} />}
      trailing={<Pill label={statusLabel} tone={TONES[status]} />}
      onPress={() => openUrl(invoice.publicUrl)}
    />
  );
}
