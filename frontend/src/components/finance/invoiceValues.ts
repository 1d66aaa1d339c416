import moment from 'moment';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { FinanceSettings } from '../../services/generated/api';
import { DATE_FORMAT } from '../../utils/dates';
import { optionalId, optionalText } from '../../utils/validation';
import { linesSchema } from './lines';

/** The server's own default, for a phone that has never loaded the settings. */
const DEFAULT_DUE_DAYS = 14;

export const REPEAT_INTERVALS = ['never', 'weekly', 'monthly', 'quarterly', 'yearly'] as const;

export const invoiceSchema = z
  .object({
    contactId: optionalId,
    dealId: optionalId,
    issueDate: z.string(),
    dueDate: z.string(),
    lines: linesSchema,
    currency: z.string(),
    notes: optionalText(5000),
    terms: optionalText(5000),
    clientTaxId: optionalText(60),
    repeatInterval: z.enum(REPEAT_INTERVALS),
    repeatUntil: z.string().nullable(),
    sendsRepeats: z.boolean(),
    sendsReminders: z.boolean(),
  })
  .refine(({ issueDate, dueDate }) => dueDate >= issueDate, {
    path: ['dueDate'],
    error: () => i18n.t('finance.invoice.dueBeforeIssue'),
  });

export const draftInvoiceSchema = invoiceSchema.refine(({ contactId }) => contactId !== null, {
  path: ['contactId'],
  error: () => i18n.t('common.required'),
});

export type InvoiceValues = z.infer<typeof invoiceSchema>;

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
