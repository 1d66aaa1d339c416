import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { usePalette } from '../../styles/theme';
import { isYearFirst } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { Sheet, type SheetProps } from '../common/Sheet';
import { Calendar, LocaleConfig } from './calendarLibrary';

interface MonthSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  selectedDates: string[];
  minDate?: string;
  onSelect(date: string): void;
}

/** The library keeps its names in one global, which follows moment's locale here. */
function applyCalendarLocale(language: string): void {
  LocaleConfig.locales[language] = {
    monthNames: moment.months(),
    monthNamesShort: moment.monthsShort(),
    dayNames: moment.weekdays(),
    dayNamesShort: moment.weekdaysMin(),
  };
  LocaleConfig.defaultLocale = language;
}

export function MonthSheet({ selectedDates, minDate, onSelect, ...sheetProps }: MonthSheetProps) {
  const palette = usePalette();
  const { language } = useTranslation().i18n;
  applyCalendarLocale(language);
  return (
    <Sheet {...sheetProps} variant="padded">
      <Calendar
        // Calendar reads its theme and its names only when it mounts.
        key={`${language} ${palette.surface}`}
        monthFormat={isYearFirst() ? 'yyyy年M月' : 'MMMM yyyy'}
        current={minDate ?? selectedDates[0]}
        minDate={minDate}
        firstDay={moment.localeData().firstDayOfWeek()}
        markedDates={Object.fromEntries(selectedDates.map((date) => [date, { selected: true }]))}
        showSixWeeks
        enableSwipeMonths
        renderArrow={(direction) => <Icon name={`chevron-${direction as 'left' | 'right'}`} />}
        theme={{
          calendarBackground: palette.surface,
          monthTextColor: palette.text,
          textMonthFontWeight: '500',
          textDayFontWeight: '400',
          textSectionTitleColor: palette.secondaryText,
          dayTextColor: palette.text,
          textDisabledColor: palette.outline,
          todayTextColor: palette.primary,
          selectedDayBackgroundColor: palette.primary,
          selectedDayTextColor: palette.onPrimary,
        }}
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
    </Sheet>
  );
}
