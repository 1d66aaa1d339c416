import { i18n } from '../i18n';
import type { Invoice, InvoiceRequest, InvoicesListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { computeTotals } from '../utils/documentTotals';
import { includesText, joinDetails } from '../utils/text';

export const DOCUMENT_DEFAULTS = {
  contactName: '',
  contactCompany: '',
  dealId: null,
  dealTitle: null,
  ownerId: null,
  status: 'draft' as const,
  lines: [],
  currency: 'USD',
  subtotal: '0',
  tax: '0',
  total: '0',
  sentAt: null,
  publicUrl: '',
};

export function isUnpaid({ status }: Invoice): boolean {
  return status === 'sent' || status === 'overdue';
}

export const invoicesResource: Resource<Invoice, InvoicesListApiArg, InvoiceRequest> = {
  name: 'invoices',
  defaults: {
    ...DOCUMENT_DEFAULTS,
    contactId: null,
    number: '',
    issueDate: '',
    dueDate: '',
    notes: '',
    terms: '',
    clientTaxId: '',
    amountPaid: '0',
    amountRefunded: '0',
    balance: '0',
    paidDate: null,
    paymentLink: '',
    sentChannel: '',
    sendsReminders: true,
    repeatInterval: 'never',
    repeatUntil: null,
    sendsRepeats: true,
    nextRepeatDate: null,
  },
  // The server gives the number, so an invoice made offline has none until it syncs.
  getLabel: (invoice) => invoice.number || i18n.t('finance.invoice.new'),
  deriveValues({ status, lines, currency }) {
    if (status !== 'draft') return {};
    const totals = computeTotals(lines, currency);
    return { ...totals, balance: totals.total };
  },
  filters: {
    search: (invoice, search) =>
      includesText(
        joinDetails(invoice.number, invoice.contactName, invoice.contactCompany),
        search,
      ),
    isUnpaid: (invoice, value) => isUnpaid(invoice) === value,
  },
  orderings: { ...TIMESTAMP_ORDERINGS, dueDate: (invoice) => invoice.dueDate },
  defaultOrdering: '-createdAt',
  formRoute: 'InvoiceForm',
  fieldLabelsKey: 'finance.fields',
};
