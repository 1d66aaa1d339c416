import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import {
  type DateRange,
  formatRange,
  type RangeChoice,
  type RangePreset,
} from '../../utils/dateRanges';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import { DateSheet } from '../form/DateSheet';

interface RangeChipProps {
  presets: RangePreset[];
  value: RangeChoice;
  resolveRange(choice: RangeChoice): DateRange;
  onChange(value: RangeChoice): void;
}

export function RangeChip({ presets, value, resolveRange, onChange }: RangeChipProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const picker = useDisclosure();
  const [firstDate, setFirstDate] = useState<string>();
  const range = resolveRange(value);
  const selected = typeof value === 'string' ? value : 'custom';
  const label = t(`reports.ranges.${selected}`);

  function openPicker(): void {
    setFirstDate(undefined);
    picker.open();
  }

  function selectDate(date: string): void {
    if (!firstDate) return setFirstDate(date);
    picker.props.onClose();
    onChange(date < firstDate ? { from: date, to: firstDate } : { from: firstDate, to: date });
  }

  return (
    <>
      <Chip
        label={label}
        icon="calendar-range"
        trailingIcon="menu-down"
        accessibilityLabel={`${t('reports.dates')}: ${label}`}
        onPress={sheet.open}
      />
      <OptionSheet<RangePreset | 'custom'>
        {...sheet.props}
        title={t('reports.dates')}
        options={[
          ...presets.map((preset) => ({
            value: preset,
            label: t(`reports.ranges.${preset}`),
            description: formatRange(resolveRange(preset)),
          })),
          { value: 'custom', label: t('reports.ranges.custom') },
        ]}
        value={selected}
        onSelect={(option) => (option === 'custom' ? openPicker() : onChange(option))}
      />
      <DateSheet
        {...picker.props}
        title={t(firstDate ? 'reports.lastDay' : 'reports.firstDay')}
        selectedDates={[firstDate ?? range.from]}
        onSelect={selectDate}
      />
    </>
  );
}
