import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/money';
import { ChipRow } from '../common/ChipRow';

interface SelectAllChipProps {
  /** Undefined until the server has counted the matches. */
  matchCount: number | undefined;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function SelectAllChip({ matchCount, isSelected, onChange }: SelectAllChipProps) {
  const { t } = useTranslation();
  const label =
    matchCount === undefined
      ? t('contacts.bulk.selectAll')
      : t('contacts.bulk.selectAllCount', { number: formatNumber(matchCount) });
  return (
    <ChipRow<string>
      options={[{ value: 'all', label }]}
      value={isSelected ? 'all' : ''}
      onChange={() => onChange(!isSelected)}
    />
  );
}
