import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import type { Choice } from '../common/ChipRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ThemePreview, type ThemePreviewProps } from './ThemePreview';

export interface Look<Value> extends Choice<Value> {
  description?: string;
  preview: ThemePreviewProps;
}

interface LookGridProps<Value> {
  looks: Look<Value>[];
  value?: Value;
  onSelect(value: Value): void;
}

/** Two columns of thumbnails, for choosing a theme or a template. */
export function LookGrid<Value extends string>({ looks, value, onSelect }: LookGridProps<Value>) {
  const { surface, primary, divider, cardShadow } = usePalette();
  const isSingleColumn = useIsLargeText() && looks.some((look) => look.description);
  return (
    <View role="radiogroup" style={styles.grid}>
      {looks.map((look) => {
        const isSelected = look.value === value;
        const borderColor = isSelected ? primary : surface;
        return (
          <View key={look.value} style={[styles.cell, isSingleColumn && styles.wideCell]}>
            <Touchable
              role="radio"
              aria-label={look.label}
              aria-checked={isSelected}
              style={[
                styles.tile,
                { backgroundColor: surface, boxShadow: cardShadow, borderColor },
              ]}
              onPress={() => onSelect(look.value)}
            >
              <View style={[styles.preview, { borderColor: divider }]}>
                <ThemePreview {...look.preview} />
              </View>
              <View style={styles.caption}>
                <Text variant="action" color={isSelected ? 'primary' : 'text'}>
                  {look.label}
                </Text>
                {look.description && <Text variant="secondary">{look.description}</Text>}
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  wideCell: { width: '100%' },
  tile: { flexGrow: 1, padding: 6, borderWidth: 2, borderRadius: radius.card },
  preview: { borderWidth: 1, borderRadius: radius.chip + 1 },
  caption: { padding: spacing.xs, paddingTop: spacing.sm },
});
