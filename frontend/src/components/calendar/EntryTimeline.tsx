import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { Timeline, type TimelineEventProps } from 'react-native-calendars';

import type { CalendarEntry } from './useCalendarEntries';
import { usePalette } from '../../styles/theme';
import { type Palette, radius, spacing } from '../../styles/tokens';
import { formatTime } from '../../utils/dates';
import { clipToDay } from '../../utils/meetingTimes';
import { joinDetails } from '../../utils/text';
import { Text } from '../common/Text';

export const HOUR_COLUMN_WIDTH = 60;
/** A shorter entry is drawn this long, so that it is large enough to read and to press. */
const MIN_DRAWN_MINUTES = 30;
/** An entry's size comes from its duration, so its text cannot scale as far as other text. */
const MAX_FONT_SCALE = 1.2;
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

function EntryCard({ entry, isCompact }: { entry: CalendarEntry; isCompact: boolean }) {
  const borderColor = usePalette().tones[entry.tone].text;
  const details = joinDetails(formatTime(entry.startAt), entry.details);
  return (
    <View style={[styles.card, isCompact && styles.compactCard, { borderColor }]}>
      <Text
        variant={isCompact ? 'label' : 'action'}
        color={entry.tone}
        numberOfLines={isCompact ? 3 : 1}
        maxFontSizeMultiplier={isCompact ? 1 : MAX_FONT_SCALE}
        accessibilityLabel={joinDetails(entry.title, moment(entry.startAt).format('dddd'))}
        style={isCompact && styles.compactTitle}
      >
        {entry.title}
      </Text>
      {!isCompact && (
        <Text
          variant="secondary"
          color={entry.tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {details}
        </Text>
      )}
    </View>
  );
}

export function EntryTimeline({ dates, entries }: EntryTimelineProps) {
  const palette = usePalette();
  const isWeek = dates.length > 1;
  const events = entries.flatMap((entry) => buildEvents(entry, dates, palette));
  const divider = { backgroundColor: palette.divider };
  const nowIndicator = { backgroundColor: palette.tones.error.text };
  const theme = {
    calendarBackground: palette.background,
    timelineContainer: styles.timeline,
    contentStyle: styles.content,
    line: divider,
    verticalLine: isWeek ? divider : styles.hidden,
    nowIndicatorLine: { ...nowIndicator, height: 2 },
    nowIndicatorKnob: nowIndicator,
    timeLabel: { ...styles.hourLabel, color: palette.secondaryText },
    event: { ...styles.event, borderColor: palette.background },
  };
  return (
    <Timeline
      // Timeline reads its theme and its scroll position only when it mounts.
      key={`${dates.join()} ${palette.background}`}
      date={dates}
      numberOfDays={dates.length}
      events={events}
      theme={theme}
      format24h={!moment.localeData().longDateFormat('LT').includes('A')}
      initialTime={{ hour: getInitialHour(dates, events), minutes: 15 }}
      timelineLeftInset={HOUR_COLUMN_WIDTH}
      rightEdgeSpacing={isWeek ? 0 : spacing.lg}
      showNowIndicator
      renderEvent={(event) => (
        <EntryCard entry={(event as TimelineEventProps as EntryEvent).entry} isCompact={isWeek} />
      )}
      onEventPress={(event) => (event as EntryEvent).entry.onPress?.()}
    />
  );
}

const styles = StyleSheet.create({
  timeline: { marginTop: spacing.sm },
  // The hour lines are wider than the screen, and would let a right-to-left layout scroll sideways.
  content: { overflow: 'hidden' },
  hidden: { width: 0 },
  hourLabel: { paddingLeft: 0, fontFamily: undefined, fontSize: 12, fontWeight: '400' },
  event: { paddingLeft: 0, paddingTop: 0, borderRadius: radius.chip },
  card: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    borderStartWidth: 3,
  },
  compactCard: { paddingHorizontal: 2, borderStartWidth: 0 },
  compactTitle: { fontSize: 10, lineHeight: 13 },
});
