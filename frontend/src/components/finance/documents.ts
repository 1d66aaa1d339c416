import { i18n } from '../../i18n';
import type { CurrencySummary, Invoice, Proposal } from '../../services/generated/api';
import { formatDate, getDayOffset } from '../../utils/dates';

export type FinanceDocument = Invoice | Proposal;

export function isInvoice(document: FinanceDocument): document is Invoice {
  return 'number' in document;
}

export function getClientName({ contactCompany, contactName }: FinanceDocument): string {
  return contactCompany || contactName || i18n.t('finance.noClient');
}

/** When the invoice is due or was paid, or '' for a draft or a void one. */
export function describeTiming({ status, dueDate, paidDate }: Invoice): string {
  if (status === 'sent') return i18n.t('finance.timing.due', { date: formatDate(dueDate) });
  if (status === 'paid') return i18n.t('finance.timing.paid', { date: formatDate(paidDate) });
  if (status !== 'overdue') return '';
  // The organization's day can be ahead of the phone's.
  return i18n.t('finance.timing.late', { count: Math.max(1, -getDayOffset(dueDate)) });
}

export function isExpired({ status, validUntil }: Proposal): boolean {
  return status === 'sent' && validUntil !== null && getDayOffset(validUntil) < 0;
}

/** The first summary is that of the organization's own currency. */
export function findSummary(
  summaries: CurrencySummary[],
  currency: string | undefined,
): CurrencySummary | undefined {
  return summaries.find((summary) => summary.currency === currency) ?? summaries[0];
}
