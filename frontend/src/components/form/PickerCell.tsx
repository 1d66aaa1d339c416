import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { APP_BAR_FONT_SCALE, radius, TOUCH_TARGET } from '../../styles/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PickerCellProps {
  text: string;
  accessibilityLabel: string;
  /** The number of cells in a row of its grid. */
  columnCount: number;
  isSelected: boolean;
  isOutlined?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A day, an hour or a minute. Put several in a View with `layout.grid`. */
export function PickerCell(props: PickerCellProps) {
  const { text, columnCount, isSelected, isOutlined, disabled, onPress } = props;
  const { primary } = usePalette();
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      style={[styles.cell, getColumnStyle(columnCount), disabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.marker,
          { borderColor: isOutlined || isSelected ? primary : 'transparent' },
          isSelected && { backgroundColor: primary },
        ]}
      >
        <Text
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

/** Rounds the width down, so that no rounding error wraps the last cell of a row. */
export function getColumnStyle(columnCount: number): { width: `${number}%` } {
  return { width: `${Math.floor(10_000 / columnCount - 1) / 100}%` };
}

const styles = StyleSheet.create({
  cell: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  marker: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.4 },
});
