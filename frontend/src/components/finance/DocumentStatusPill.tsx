import { useTranslation } from 'react-i18next';

import type { Tone } from '../../styles/tokens';
import { Pill } from '../common/Pill';
import { type FinanceDocument, isExpired, isInvoice } from './documents';

type DisplayStatus = FinanceDocument['status'] | 'partlyPaid' | 'refunded' | 'expired';

const TONES: Record<DisplayStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  partlyPaid: 'warning',
  paid: 'success',
  refunded: 'neutral',
  overdue: 'error',
  void: 'neutral',
  accepted: 'success',
  declined: 'error',
  expired: 'warning',
};

function getDisplayStatus(document: FinanceDocument): DisplayStatus {
  if (!isInvoice(document)) return isExpired(document) ? 'expired' : document.status;
  const { status, balance, total, amountPaid, amountRefunded } = document;
  if (status === 'sent' && balance !== total) return 'partlyPaid';
  const isRefunded = Number(amountPaid) > 0 && amountRefunded === amountPaid;
  return status === 'paid' && isRefunded ? 'refunded' : status;
}

export function DocumentStatusPill({ document }: { document: FinanceDocument }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(document);
  // The two nouns differ in gender in French, Italian and Arabic.
  const isSentInvoice = status === 'sent' && isInvoice(document);
  const label = t(isSentInvoice ? 'finance.invoice.sentStatus' : `finance.statuses.${status}`);
  return <Pill label={label} tone={TONES[status]} />;
}
