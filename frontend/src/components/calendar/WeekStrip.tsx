import moment from 'moment';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getFormatLocale } from '../../i18n';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatWeekdayDate } from '../../utils/dates';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { HOUR_COLUMN_WIDTH } from './EntryTimeline';

const MAX_FONT_SCALE = 1.3;

interface WeekStripProps {
  dates: string[];
  selectedDate: string | undefined;
  /** Aligns the days with the columns of the week's grid. */
  isGridHeading: boolean;
  hasEntries(date: string): boolean;
  onSelect(date: string): void;
  onShift(weekCount: number): void;
}

export function WeekStrip(props: WeekStripProps) {
  const { dates, selectedDate, isGridHeading, hasEntries, onSelect, onShift } = props;
  const { onAppBar } = usePalette();
  const weekdayFormat = new Intl.DateTimeFormat(getFormatLocale(), { weekday: 'narrow' });
  const createFling = (direction: Directions, weekCount: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onShift(weekCount));
  const leftShift = I18nManager.isRTL ? -1 : 1;
  const gesture = Gesture.Race(
    createFling(Directions.LEFT, leftShift),
    createFling(Directions.RIGHT, -leftShift),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.strip, isGridHeading && styles.columnHeadings]}>
        {dates.map((date) => {
          const day = moment(date);
          const isSelected = date === selectedDate;
          const colors = {
            backgroundColor: isSelected ? onAppBar : undefined,
            borderColor: day.isSame(moment(), 'day') ? onAppBar : 'transparent',
          };
          return (
            <Touchable
              key={date}
              aria-label={formatWeekdayDate(day)}
              aria-selected={isSelected}
              style={styles.day}
              onPress={() => onSelect(date)}
            >
              <Text variant="label" color="onAppBar" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {weekdayFormat.format(day.toDate())}
              </Text>
              <View style={[styles.circle, colors]}>
                <Text
                  variant="heading"
                  color={isSelected ? 'appBar' : 'onAppBar'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {day.date()}
                </Text>
              </View>
              <View style={[styles.dot, hasEntries(date) && { backgroundColor: onAppBar }]} />
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  columnHeadings: { marginHorizontal: -spacing.lg, paddingStart: HOUR_COLUMN_WIDTH },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
  },
  dot: { width: 4, height: 4, borderRadius: radius.full },
});
