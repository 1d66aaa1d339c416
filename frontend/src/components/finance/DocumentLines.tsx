import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../utils/money';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { AmountLine } from './AmountLine';
import { type FinanceDocument, isInvoice } from './documents';
import { LineRow } from './LineRow';
import { TotalsCard } from './TotalsCard';

/** A saved document's items and totals. */
export function DocumentLines({ document }: { document: FinanceDocument }) {
  const { t } = useTranslation();
  const { lines, currency } = document;
  if (lines.length === 0) return null;
  const renderAmount = (name: 'amountPaid' | 'amountRefunded') =>
    isInvoice(document) &&
    Number(document[name]) > 0 && (
      <AmountLine
        label={t(`finance.totals.${name}`)}
        value={formatMoney(document[name], currency)}
      />
    );
  return (
    <>
      <Section title={t('finance.fields.lines')}>
        <Card>
          {lines.map((line, index) => (
            <LineRow key={index} line={line} currency={currency} />
          ))}
        </Card>
      </Section>
      <TotalsCard {...document}>
        {renderAmount('amountPaid')}
        {renderAmount('amountRefunded')}
      </TotalsCard>
    </>
  );
}
