import type { Line } from '../../services/generated/api';
import { computeLineAmount } from '../../utils/documentTotals';
import { formatMoney } from '../../utils/money';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Text } from '../common/Text';
import { describeLine } from './lines';

interface LineRowProps extends Pick<ListRowProps, 'trailingControl' | 'onPress'> {
  line: Line;
  currency: string;
}

export function LineRow({ line, currency, ...props }: LineRowProps) {
  const amount = formatMoney(computeLineAmount(line, currency), currency);
  return (
    <ListRow
      title={line.desc}
      titleLines={0}
      subtitle={describeLine(line, currency)}
      subtitleLines={2}
      trailing={<Text variant="action">{amount}</Text>}
      {...props}
    />
  );
}
