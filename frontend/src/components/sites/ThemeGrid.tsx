import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import type { Choice } from '../common/ChipRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ThemePreview, type ThemePreviewProps } from './ThemePreview';

export interface ThemeOption<Value> extends Choice<Value> {
  description?: string;
  preview: ThemePreviewProps;
}

interface ThemeGridProps<Value> {
  options: ThemeOption<Value>[];
  value?: Value;
  onSelect(value: Value): void;
}

/** Two columns of thumbnails, for choosing a theme or a template. */
export function ThemeGrid<Value extends string>({
  options,
  value,
  onSelect,
}: ThemeGridProps<Value>) {
  const { surface, primary, divider, cardShadow } = usePalette();
  const isSingleColumn = useIsLargeText() && options.some((option) => option.description);
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const borderColor = isSelected ? primary : surface;
        return (
          <View key={option.value} style={[styles.cell, isSingleColumn && styles.wideCell]}>
            <Touchable
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              style={[
                styles.tile,
                { backgroundColor: surface, boxShadow: cardShadow, borderColor },
              ]}
              onPress={() => onSelect(option.value)}
            >
              <View style={[styles.preview, { borderColor: divider }]}>
                <ThemePreview {...option.preview} />
              </View>
              <View style={styles.caption}>
                <Text variant="action" color={isSelected ? 'primary' : 'text'}>
                  {option.label}
                </Text>
                {option.description && <Text variant="secondary">{option.description}</Text>}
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
