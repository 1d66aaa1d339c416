import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { formatElapsed } from '../../utils/meetingTimes';
import { type Paragraph, splitMatches } from '../../utils/transcripts';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';

interface TranscriptParagraphProps {
  paragraph: Paragraph;
  search: string;
  onPlay(seconds: number): void;
}

export function TranscriptParagraph({ paragraph, search, onPlay }: TranscriptParagraphProps) {
  const { t } = useTranslation();
  const highlight = { backgroundColor: usePalette().tones.warning.fill };
  const { text, startSeconds } = paragraph;
  return (
    <View style={styles.paragraph}>
      {startSeconds !== undefined && (
        <Chip
          icon="play"
          label={formatElapsed(startSeconds)}
          accessibilityLabel={t('scheduling.recording.playFrom', {
            time: formatElapsed(startSeconds),
          })}
          onPress={() => onPlay(startSeconds)}
        />
      )}
      <Text selectable style={styles.text}>
        {splitMatches(text, search).map((piece, index) =>
          index % 2 === 0 ? (
            piece
          ) : (
            <Text key={index} variant="heading" color="warning" style={highlight}>
              {piece}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
  text: { lineHeight: 24 },
});
