import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line } from '../../services/generated/api';
import type { Totals } from '../../utils/documentTotals';
import { formatMoney } from '../../utils/money';
import { Card } from '../common/Card';
import { AmountLine } from './AmountLine';
import { formatRate } from './lines';

interface TotalsCardProps extends Totals {
  lines: Line[];
  currency: string;
  /** Further AmountLines. */
  children?: ReactNode;
}

export function TotalsCard({ lines, currency, subtotal, tax, total, children }: TotalsCardProps) {
  const { t } = useTranslation();
  const [rate, otherRate] = new Set(lines.map(({ taxRate }) => Number(taxRate)));
  const hasOneRate = rate && otherRate === undefined;
  const taxLabel = hasOneRate
    ? t('finance.totals.taxAt', { rate: formatRate(String(rate)) })
    : t('finance.totals.tax');
  return (
    <Card variant="padded">
      <AmountLine label={t('finance.totals.subtotal')} value={formatMoney(subtotal, currency)} />
      <AmountLine label={taxLabel} value={formatMoney(tax, currency)} />
      <AmountLine isTotal label={t('finance.totals.total')} value={formatMoney(total, currency)} />
      {children}
    </Card>
  );
}
