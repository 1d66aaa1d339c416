import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Text } from '../common/Text';
import type { CalendarEntry } from './useCalendarEntries';

/** An entry's size comes from its duration, so its text cannot scale as far as other text. */
const MAX_FONT_SCALE = 1.2;
const COMPACT_LINE_HEIGHT = 13;
/** Kana and Han characters, between which a line may break. */
const CJK_CHARACTER = /[\u3040-\u9fff]/;

export function DayEntryCard({ entry }: { entry: CalendarEntry }) {
  const borderColor = usePalette().tones[entry.tone].text;
  const textProps = { color: entry.tone, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={[styles.card, styles.dayCard, { borderColor }]}>
      <Text variant="action" {...textProps}>
        {entry.title}
      </Text>
      <Text variant="secondary" {...textProps}>
        {joinDetails(formatTime(entry.startAt), entry.details)}
      </Text>
    </View>
  );
}

/** Returns one word for each line. The last line gets the remaining words, and so an ellipsis. */
function splitIntoLines(title: string, lineCount: number): string[] {
  const words = title.split(/\s+/);
  if (words.length <= lineCount) return words;
  return [...words.slice(0, lineCount - 1), words.slice(lineCount - 1).join(' ')];
}

/** A column is narrower than many words, so each word has its own line and is truncated, not split. */
export function WeekEntryCard({ entry, height }: { entry: CalendarEntry; height: number }) {
  const lineCount = Math.max(1, Math.floor((height - 2 * spacing.xs) / COMPACT_LINE_HEIGHT));
  const isCjk = CJK_CHARACTER.test(entry.title);
  const lines = isCjk ? [entry.title] : splitIntoLines(entry.title, lineCount);
  return (
    <View
      accessible
      aria-label={joinDetails(entry.title, moment(entry.startAt).format('dddd'))}
      style={[styles.card, styles.weekCard]}
    >
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="label"
          color={entry.tone}
          numberOfLines={isCjk ? lineCount : 1}
          maxFontSizeMultiplier={1}
          style={styles.line}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', paddingTop: spacing.xs },
  dayCard: { paddingHorizontal: spacing.sm, borderStartWidth: 3 },
  weekCard: { paddingStart: 2 },
  line: { fontSize: 10, lineHeight: COMPACT_LINE_HEIGHT },
});
