import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DROP_BAR_HEIGHT, type Point } from '../../hooks/useDealDrag';
import type { Deal, Stage } from '../../services/generated/api';
import { mirrorOffset } from '../../styles/direction';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { DealCard } from './DealCard';

const OUTCOMES = [
  { kind: 'lost', tone: 'error', icon: 'close' },
  { kind: 'won', tone: 'success', icon: 'trophy-outline' },
] as const;

interface DragLayerProps {
  deal: Deal;
  touchOffset: Point;
  position: SharedValue<Point>;
  cardWidth: number;
  target?: Stage;
}

/** The lifted card, and the Lost and Won targets that cover the tab bar during a drag. */
export function DragLayer({ deal, touchOffset, position, cardWidth, target }: DragLayerProps) {
  const { t } = useTranslation();
  const { surface, tones, chipOutline: outlineColor, floatingShadow: boxShadow } = usePalette();
  const { bottom } = useSafeAreaInsets();
  // The card is laid out at the start edge, and `position` is measured from the left edge.
  const originX = mirrorOffset(0, useWindowDimensions().width - cardWidth);
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x - touchOffset.x - originX },
      { translateY: position.get().y - touchOffset.y },
      { rotate: '2deg' },
    ],
  }));
  const barStyle = { height: DROP_BAR_HEIGHT + bottom, paddingBottom: spacing.lg + bottom };
  return (
    <Portal>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <View style={[styles.bar, barStyle, { backgroundColor: surface, boxShadow }]}>
          {OUTCOMES.map(({ kind, tone, icon }) => {
            const { fill, text } = tones[tone];
            const borderColor = target?.kind === kind ? text : fill;
            return (
              <View key={kind} style={[styles.target, { backgroundColor: fill, borderColor }]}>
                <Icon name={icon} color={tone} size={20} />
                <Text variant="heading" color={tone} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
                  {t(`deals.statuses.${kind}`)}
                </Text>
              </View>
            );
          })}
        </View>
        <Animated.View
          style={[styles.card, { width: cardWidth, boxShadow, outlineColor }, cardStyle]}
        >
          <DealCard deal={deal} />
        </Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  // In the dark theme, a shadow alone does not separate the card from those under it.
  card: { position: 'absolute', borderRadius: radius.card, outlineWidth: 1, outlineStyle: 'solid' },
});
