import { RadioRow } from '../common/RadioRow';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { Section } from '../common/Section';
import type { ImportJob, ImportOptions, ImportStepProps } from './importData';

const DATE_ORDERS = ['day_first', 'month_first'] as const;
const DECIMAL_SEPARATORS = ['point', 'comma'] as const;

interface FormatQuestionsProps extends ImportStepProps {
  options: ImportOptions;
  onChange(changes: ImportOptions): void;
}

export function hasOpenQuestion(job: ImportJob, options: ImportOptions): boolean {
  return Boolean(
    (job.ambiguousDate && !(options.dateOrder ?? job.dateOrder)) ||
    (job.ambiguousNumber && !(options.decimalSeparator ?? job.decimalSeparator)),
  );
}

/** Asks how to read dates and numbers, where the file itself does not show it. */
export function FormatQuestions({ job, options, onChange }: FormatQuestionsProps) {
  const { t } = useTranslation();
  const renderAnswer = (title: string, isChecked: boolean, changes: ImportOptions) => (
    <RadioRow key={title} {...{ title, isChecked }} onPress={() => onChange(changes)} />
  );
  return (
    <>
      {job.ambiguousDate && (
        <Section title={t('imports.formatQuestion', job.ambiguousDate)}>
          <Card>
            {DATE_ORDERS.map((dateOrder) =>
              renderAnswer(
                t(`imports.dateOrders.${dateOrder}`),
                dateOrder === (options.dateOrder ?? job.dateOrder),
                { dateOrder },
              ),
            )}
          </Card>
        </Section>
      )}
      {job.ambiguousNumber && (
        <Section title={t('imports.formatQuestion', job.ambiguousNumber)}>
          <Card>
            {DECIMAL_SEPARATORS.map((decimalSeparator) =>
              renderAnswer(
                t(`imports.decimalSeparators.${decimalSeparator}`),
                decimalSeparator === (options.decimalSeparator ?? job.decimalSeparator),
                { decimalSeparator },
              ),
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
