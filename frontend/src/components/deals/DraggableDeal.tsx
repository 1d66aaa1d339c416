import isEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DragHandlers } from '../../hooks/useDealDrag';
import { useAppNavigation } from '../../navigation/routes';
import type { Deal } from '../../services/generated/api';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { DealCard } from './DealCard';

const LONG_PRESS_MS = 300;

interface DraggableDealProps {
  deal: Deal;
  handlers: DragHandlers;
}

/** A card that opens on a tap and lifts on a long press. The deal's screen also moves it. */
export const DraggableDeal = memo(function DraggableDeal({ deal, handlers }: DraggableDealProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const borderColor = usePalette().chipOutline;
  const [isLifted, setIsLifted] = useState(false);
  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(({ absoluteX, absoluteY, x, y }) => {
      setIsLifted(true);
      handlers.onLift(deal, { x: absoluteX, y: absoluteY }, { x, y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => handlers.onMove({ x: absoluteX, y: absoluteY }))
    .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
      setIsLifted(false);
      handlers.onDrop(deal, isCompleted ? { x: absoluteX, y: absoluteY } : undefined);
    });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        {/* eslint-disable-next-line no-restricted-syntax -- The card's text is the label. */}
        <Touchable
          accessibilityHint={t('deals.cardHint')}
          delayLongPress={LONG_PRESS_MS}
          // Handling the long press keeps its release from counting as a tap.
          onLongPress={() => undefined}
          onPress={() => navigation.navigate('Deal', { id: deal.id })}
        >
          <View style={isLifted && styles.hidden}>
            <DealCard deal={deal} />
          </View>
          {isLifted && <View style={[StyleSheet.absoluteFill, styles.gap, { borderColor }]} />}
        </Touchable>
      </View>
    </GestureDetector>
  );
}, isEqual);

const styles = StyleSheet.create({
  frame: { marginBottom: spacing.sm },
  hidden: { opacity: 0 },
  gap: { borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.card },
});
