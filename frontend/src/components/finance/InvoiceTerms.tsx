import moment from 'moment';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';

export function InvoiceTerms({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { repeatInterval, nextRepeatDate } = invoice;
  const repeat = joinDetails(
    repeatInterval !== 'never' && t(`finance.intervals.${repeatInterval}`),
    nextRepeatDate && t('finance.invoice.nextRepeat', { date: formatDate(nextRepeatDate) }),
  );
  const rows = [
    ['issueDate', 'calendar-outline', moment(invoice.issueDate).format('ll')],
    ['dueDate', 'calendar-clock-outline', moment(invoice.dueDate).format('ll')],
    ['repeatInterval', 'repeat', repeat],
    ['clientTaxId', 'card-account-details-outline', invoice.clientTaxId],
    ['notes', 'note-text-outline', invoice.notes],
    ['terms', 'text-box-outline', invoice.terms],
  ] as const;
  return (
    <Card>
      {rows
        .filter(([, , value]) => value !== '')
        .map(([name, icon, value]) => (
          <DetailRow key={name} icon={icon} label={t(`finance.fields.${name}`)} value={value} />
        ))}
    </Card>
  );
}
