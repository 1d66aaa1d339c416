import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { Slot } from '../../features/Slot';
import type { Contact } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { getScoreTone } from './ScorePill';

const RING_SIZE = 80;
const RING_WIDTH = 7;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const LEVELS = { success: 'hot', warning: 'warm', neutral: 'cold' } as const;

export function ScoreCard({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { score, scoreReasons, scorePoints } = contact;
  const scoreSource = contact.scoreSource === 'ai' ? 'ai' : 'rules';
  const isLargeText = useIsLargeText();
  const tone = getScoreTone(score);
  return (
    <Card variant="padded">
      <View style={isLargeText ? layout.stack : styles.score}>
        <View accessible aria-label={t('contacts.scoreLabel', { score })} style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
            <Circle {...CIRCLE} stroke={palette.divider} />
            <Circle
              {...CIRCLE}
              stroke={palette.tones[tone].text}
              strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            />
          </Svg>
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {score}
          </Text>
        </View>
        <View style={[styles.reasons, !isLargeText && layout.fill]}>
          <Text>{t(`contacts.levels.${LEVELS[tone]}`)}</Text>
          {scoreReasons.length === 0 && scoreSource === 'rules' && (
            <Text variant="secondary">{t('contacts.noReasons')}</Text>
          )}
          {scoreReasons.map((reason, index) => {
            const points = scorePoints[index];
            return (
              <View key={reason} style={layout.row}>
                <Text variant="secondary" style={layout.fill}>
                  {reason}
                </Text>
                {typeof points === 'number' && (
                  <Text
                    variant="action"
                    color={points > 0 ? 'success' : 'error'}
                    style={styles.points}
                  >
                    {points > 0 ? `+${points}` : `−${-points}`}
                  </Text>
                )}
              </View>
            );
          })}
        </View>
      </View>
      <View style={layout.row}>
        <Text variant="secondary" style={layout.fill}>
          {t(`assistant.scoreSources.${scoreSource}`)}
        </Text>
        <Slot name="contactScoreAction" props={{ contact }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  reasons: { gap: 1 },
  points: { fontSize: 13, lineHeight: 18 },
});
