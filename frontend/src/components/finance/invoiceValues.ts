import moment from 'moment';
import * as v from 'valibot';

import { i18n } from '../../i18n';
import type { FinanceSettings } from '../../services/generated/api';
import { DATE_FORMAT } from '../../utils/dates';
import { optionalId, optionalText } from '../../utils/validation';
import { linesSchema } from './lines';

/** The server's own default, for a phone that has never loaded the settings. */
const DEFAULT_DUE_DAYS = 14;

export const REPEAT_INTERVALS = ['never', 'weekly', 'monthly', 'quarterly', 'yearly'] as const;

export const invoiceSchema = v.pipe(
  v.object({
    contactId: optionalId,
    dealId: optionalId,
    issueDate: v.string(),
    dueDate: v.string(),
    lines: linesSchema,
    currency: v.string(),
    notes: optionalText(5000),
    terms: optionalText(5000),
    clientTaxId: optionalText(60),
    repeatInterval: v.picklist(REPEAT_INTERVALS),
    repeatUntil: v.nullable(v.string()),
    sendsRepeats: v.boolean(),
    sendsReminders: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ issueDate, dueDate }) => dueDate >= issueDate,
      () => i18n.t('finance.invoice.dueBeforeIssue'),
    ),
    ['dueDate'],
  ),
);

export const draftInvoiceSchema = v.pipe(
  invoiceSchema,
  v.forward(
    v.check(
      ({ contactId }) => contactId !== null,
      () => i18n.t('common.required'),
    ),
    ['contactId'],
  ),
);

export type InvoiceValues = v.InferOutput<typeof invoiceSchema>;

export function createInvoiceValues(currency: string, settings?: FinanceSettings): InvoiceValues {
  const dueDays = settings?.defaultDueDays ?? DEFAULT_DUE_DAYS;
  return {
    contactId: null,
    dealId: null,
    issueDate: moment().format(DATE_FORMAT),
    dueDate: moment().add(dueDays, 'days').format(DATE_FORMAT),
    lines: [],
    currency,
    notes: '',
    terms: settings?.defaultTerms ?? '',
    clientTaxId: '',
    repeatInterval: 'never',
    repeatUntil: null,
    sendsRepeats: true,
    sendsReminders: true,
  };
}
