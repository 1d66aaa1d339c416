import moment from 'moment';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { uses24HourClock } from '../../i18n/dateLocale';
import { usePalette } from '../../styles/theme';
import { type Palette, radius, spacing } from '../../styles/tokens';
import { clipToDay } from '../../utils/meetingTimes';
import { LIBRARY_WINDOW_WIDTH, Timeline, type TimelineEventProps } from './calendarLibrary';
import { DayEntryCard, WeekEntryCard } from './EntryCard';
import type { CalendarEntry } from './useCalendarEntries';

export const HOUR_COLUMN_WIDTH = 60;
/** A shorter entry is drawn this long, so that it is large enough to read and to press. */
const MIN_DRAWN_MINUTES = 30;

const MORNING_HOUR = 9;
const LOCAL_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

interface EntryTimelineProps {
  /** One day, or the seven of a week. */
  dates: string[];
  entries: CalendarEntry[];
}

type EntryEvent = TimelineEventProps & { entry: CalendarEntry };

/** Builds one event for each of `dates` that `entry` touches. */
function buildEvents(entry: CalendarEntry, dates: string[], palette: Palette): EntryEvent[] {
  const color = entry.tone === 'info' ? palette.selected : palette.tones[entry.tone].fill;
  return dates.flatMap((date) => {
    const part = clipToDay(entry, date);
    if (!part) return [];
    const latestStart = moment(date).endOf('day').subtract(MIN_DRAWN_MINUTES, 'minutes');
    const start = moment.min(moment(part.startAt), latestStart);
    const end = moment.max(moment(part.endAt), start.clone().add(MIN_DRAWN_MINUTES, 'minutes'));
    const times = { start: start.format(LOCAL_FORMAT), end: end.format(LOCAL_FORMAT) };
    return { ...times, id: entry.id, title: entry.title, color, entry };
  });
}

function getInitialHour(dates: string[], events: EntryEvent[]): number {
  const now = moment();
  const isToday = dates.length === 1 && now.isSame(dates[0], 'day');
  const hours = events
    .filter((event) => !isToday || now.isBefore(event.end))
    .map((event) => moment(event.start).hour());
  if (hours.length > 0) return Math.min(...hours);
  return isToday ? now.hour() : MORNING_HOUR;
}

/** Overrides a `width` that the library applies after the theme. */
const constrainWidth = (width: number) => ({ minWidth: width, maxWidth: width });

export function EntryTimeline({ dates, entries }: EntryTimelineProps) {
  const palette = usePalette();
  const isWeek = dates.length > 1;
  const events = entries.flatMap((entry) => buildEvents(entry, dates, palette));
  const windowWidth = useWindowDimensions().width;
  // A foldable or a split screen resizes the window after the library has read its width.
  const widthChange = windowWidth - LIBRARY_WINDOW_WIDTH;
  const columnWidth = (windowWidth - HOUR_COLUMN_WIDTH) / dates.length;
  const todayIndex = dates.findIndex((date) => moment().isSame(date, 'day'));
  const divider = { backgroundColor: palette.divider };
  const nowIndicator = {
    backgroundColor: palette.tones.error.text,
    marginStart: (todayIndex * widthChange) / dates.length,
  };
  const theme = {
    calendarBackground: 'transparent',

    contentStyle: { ...styles.content, ...constrainWidth(windowWidth) },
    line: { ...divider, ...constrainWidth(windowWidth) },
    verticalLine: styles.hidden,
    nowIndicatorLine: { ...nowIndicator, ...constrainWidth(columnWidth), height: 2 },
    nowIndicatorKnob: nowIndicator,
    timeLabel: { ...styles.hourLabel, color: palette.secondaryText },
    event: { ...styles.event, borderColor: palette.background },
  };
  return (
    <View style={styles.grid}>
      {isWeek &&
        dates.map((date, index) => (
          <View
            key={date}
            style={[styles.columnLine, divider, { start: HOUR_COLUMN_WIDTH + index * columnWidth }]}
          />
        ))}
      <Timeline
        // Timeline reads its theme and its scroll position only when it mounts.
        key={`${dates.join()} ${palette.background} ${windowWidth}`}
        date={dates}
        numberOfDays={dates.length}
        events={events}
        theme={theme}
        format24h={uses24HourClock()}
        initialTime={{ hour: getInitialHour(dates, events), minutes: 15 }}
        timelineLeftInset={HOUR_COLUMN_WIDTH}
        rightEdgeSpacing={(isWeek ? 0 : spacing.lg) - widthChange}
        showNowIndicator
        renderEvent={(event) => {
          const { entry } = event as TimelineEventProps as EntryEvent;
          return isWeek ? (
            <WeekEntryCard entry={entry} height={event.height} />
          ) : (
            <DayEntryCard entry={entry} />
          );
        }}
        onEventPress={(event) => (event as EntryEvent).entry.onPress?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginTop: spacing.sm },
  columnLine: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  // The hour lines are wider than the screen, and would let a right-to-left layout scroll horizontally.
  content: { overflow: 'hidden' },
  hidden: { width: 0 },
  hourLabel: { paddingLeft: 0, fontFamily: undefined, fontSize: 12, fontWeight: '400' },
  event: { paddingLeft: 0, paddingTop: 0, borderRadius: radius.chip },
});
