import { StyleSheet, View } from 'react-native';

import type { Stage } from '../../services/generated/api';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';

interface StageProgressProps {
  stages: Stage[];
  activeIndex: number;
  onSelect(index: number): void;
}

/** One segment for each stage. It shows the position, and each segment selects its stage. */
export function StageProgress({ stages, activeIndex, onSelect }: StageProgressProps) {
  const { primary, chipOutline } = usePalette();
  return (
    <View role="tablist" style={styles.row}>
      {stages.map((stage, index) => (
        <Touchable
          key={stage.id}
          role="tab"
          aria-label={stage.name}
          aria-selected={index === activeIndex}
          hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
          style={styles.segment}
          onPress={() => onSelect(index)}
        >
          <View
            style={[
              styles.line,
              { backgroundColor: index > activeIndex ? chipOutline : primary },
              index !== activeIndex && styles.inactive,
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, paddingVertical: spacing.md },
  line: { height: 5, borderRadius: radius.full },
  inactive: { opacity: 0.5 },
});
