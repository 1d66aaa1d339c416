import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../styles/layout';
import { APP_BAR_FONT_SCALE, CONTROL_FONT_SCALE, spacing, TOUCH_TARGET } from '../../styles/tokens';
import { DATE_FORMAT, formatMonth } from '../../utils/dates';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { Sheet, type SheetProps } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getColumnStyle, PickerCell } from './PickerCell';

const WEEKDAY_COUNT = 7;
const MAX_WEEK_COUNT = 6;
const FIRST_YEAR = 1900;
const FUTURE_YEAR_COUNT = 5;

interface MonthViewProps {
  /** YYYY-MM-DD, like the other dates. */
  selectedDates: string[];
  minDate?: string;
  onSelect(date: string): void;
}

function MonthHeader({ month, onChange }: { month: Moment; onChange(month: Moment): void }) {
  const { t } = useTranslation();
  const yearSheet = useDisclosure();
  const title = formatMonth(month);
  const lastYear = Math.max(month.year(), moment().year()) + FUTURE_YEAR_COUNT;
  const years = Array.from({ length: lastYear - FIRST_YEAR + 1 }, (_, index) => lastYear - index);
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <Touchable accessibilityHint={t('common.year')} style={styles.title} onPress={yearSheet.open}>
        <Text variant="heading" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
          {title}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(month.clone().subtract(1, 'month'))}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        onPress={() => onChange(month.clone().add(1, 'month'))}
      />
      <OptionSheet
        {...yearSheet.props}
        title={t('common.year')}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={month.year()}
        onSelect={(year) => onChange(month.clone().year(year))}
      />
    </View>
  );
}

function MonthView({ selectedDates, minDate, onSelect }: MonthViewProps) {
  const [shownDate, setShownDate] = useState(minDate ?? selectedDates[0]);
  const month = moment(shownDate).startOf('month');
  const columnStyle = getColumnStyle(WEEKDAY_COUNT);

  function renderDay(_value: unknown, index: number) {
    const day = month.clone().date(index + 1);
    const date = day.format(DATE_FORMAT);
    return (
      <PickerCell
        key={date}
        text={day.format('D')}
        accessibilityLabel={`${day.format('dddd')} ${day.format('LL')}`}
        columnCount={WEEKDAY_COUNT}
        isSelected={selectedDates.includes(date)}
        isOutlined={day.isSame(moment(), 'day')}
        disabled={minDate !== undefined && date < minDate}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <View>
      <MonthHeader month={month} onChange={(value) => setShownDate(value.format(DATE_FORMAT))} />
      <View aria-hidden style={[layout.grid, styles.weekdays]}>
        {moment.weekdaysMin(true).map((name, index) => (
          <Text
            key={index}
            variant="secondary"
            isCentered
            maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
            style={columnStyle}
          >
            {name}
          </Text>
        ))}
      </View>
      <View style={[layout.grid, styles.days]}>
        {Array.from({ length: month.weekday() }, (_, index) => (
          <View key={index} style={columnStyle} />
        ))}
        {Array.from({ length: month.daysInMonth() }, renderDay)}
      </View>
    </View>
  );
}

/**
 * A month in the user's language, from the device's first weekday. The pickers of the libraries
 * start a week only on Sunday or Monday, or describe days to screen readers in English.
 */
export function DateSheet(
  props: MonthViewProps & Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>,
) {
  const { isVisible, title, onClose, ...monthProps } = props;
  return (
    <Sheet {...{ isVisible, title, onClose }}>
      <MonthView {...monthProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
  },
  weekdays: { paddingVertical: spacing.sm },
  // A constant height keeps the arrows in position from month to month.
  days: { height: MAX_WEEK_COUNT * TOUCH_TARGET, alignContent: 'flex-start' },
});
