import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';

import { useDisclosure } from '../../hooks/useDisclosure';
import {
  type DateRange,
  formatRange,
  type RangeChoice,
  type RangePreset,
} from '../../utils/dateRanges';
import { DATE_FORMAT } from '../../utils/dates';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import { usePickerLocale } from '../form/usePickerLocale';

interface RangeChipProps {
  presets: RangePreset[];
  value: RangeChoice;
  resolveRange(choice: RangeChoice): DateRange;
  onChange(value: RangeChoice): void;
}

export function RangeChip({ presets, value, resolveRange, onChange }: RangeChipProps) {
  const { t } = useTranslation();
  const locale = usePickerLocale();
  const sheet = useDisclosure();
  const picker = useDisclosure();
  const range = resolveRange(value);
  const selected = typeof value === 'string' ? value : 'custom';
  const label = t(`reports.ranges.${selected}`);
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
        onSelect={(option) => (option === 'custom' ? picker.open() : onChange(option))}
      />
      {picker.props.isVisible && (
        <DatePickerModal
          visible
          mode="range"
          locale={locale}
          label={t('reports.dates')}
          startDate={moment(range.from).toDate()}
          endDate={moment(range.to).toDate()}
          startWeekOnMonday={moment.localeData().firstDayOfWeek() === 1}
          presentationStyle="pageSheet"
          onDismiss={picker.props.onClose}
          onConfirm={({ startDate, endDate }) => {
            picker.props.onClose();
            if (!startDate) return;
            const days = [moment(startDate), moment(endDate ?? startDate)];
            onChange({
              from: moment.min(days).format(DATE_FORMAT),
              to: moment.max(days).format(DATE_FORMAT),
            });
          }}
        />
      )}
    </>
  );
}
