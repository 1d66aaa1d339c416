import type { TFunction } from 'i18next';
import moment from 'moment';

import type { Submission, SubmittedField } from '../../services/generated/api';
import { formatList } from '../../utils/lists';
import { formatPhone } from '../../utils/text';

/** Returns the answer to `field` in the user's words, or '' where the visitor gave none. */
export function formatAnswer({ values }: Submission, field: SubmittedField, t: TFunction): string {
  const value = values[field.key] ?? '';
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (Array.isArray(value)) return formatList(value);
  if (field.type === 'phone') return formatPhone(value);
  return field.type === 'date' && value ? moment(value, 'YYYY-MM-DD').format('ll') : value;
}

/** Returns the answer that summarizes a submission: its message, or else its last answer. */
export function summarizeAnswers(submission: Submission, t: TFunction): string {
  const answered = submission.fields.filter(
    (field) => field.type !== 'consent' && formatAnswer(submission, field, t),
  );
  const field = answered.find(({ type }) => type === 'long_text') ?? answered.at(-1);
  return field ? formatAnswer(submission, field, t) : '';
}
