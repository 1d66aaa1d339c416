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
  return <Pill label={t(`finance.statuses.${status}`)} tone={TONES[status]} />;
}
