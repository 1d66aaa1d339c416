import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { usePalette } from '../../styles/theme';
import { radius, spacing, typography } from '../../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_COUNT = 6;
const MAX_FONT_SCALE = 1.3;
const CAPTION_WIDTH = 160;
const CAPTION_HEIGHT = typography.label.lineHeight * MAX_FONT_SCALE;

export interface Bar {
  key: string;
  label: string;
  /** A value of zero or less is drawn as a line. */
  value: number;
  /** The part of `value` that is drawn in the primary color. The default is all of it. */
  partValue?: number;
  /** Replaces the two labels for screen readers. */
  accessibilityLabel?: string;
  /** Shown above the bar while it is selected. */
  valueLabel: string;
}

interface BarChartProps {
  bars: Bar[];
  /** The height of the tallest bar. */
  height?: number;
  /** The bar that is selected until the user touches one. The default is the last. */
  initialKey?: string;
  onSelect?(bar: Bar): void;
}

/** Each bar is a button that shows its value, and reads it out to a screen reader. */
export function BarChart({ bars, height = 88, initialKey, onSelect }: BarChartProps) {
  const palette = usePalette();
  const [touchedKey, setTouchedKey] = useState(initialKey);
  const selectedBar = bars.find(({ key }) => key === touchedKey) ?? bars.at(-1);
  const maxValue = Math.max(...bars.map(({ value }) => value), Number.MIN_VALUE);
  const labelStep = Math.ceil(bars.length / MAX_LABEL_COUNT);

  function renderBar(bar: Bar, index: number) {
    const isSelected = bar === selectedBar;
    const barHeight = Math.max(MIN_BAR_HEIGHT, (Math.max(0, bar.value) / maxValue) * height);
    const cornerRadius = Math.min(radius.chip / labelStep, barHeight);
    const partHeight =
      bar.partValue === undefined ? barHeight : (bar.partValue / maxValue) * height;
    const restHeight = barHeight - partHeight;
    // A value at either end stays inside the chart.
    const edgeDistance = Math.min(index, bars.length - 1 - index);
    const edge = index < bars.length / 2 ? 'flex-start' : 'flex-end';
    const alignment = bars.length > 3 && edgeDistance < labelStep ? edge : 'center';
    const hasLabel = (bars.length - 1 - index) % labelStep === 0;
    return (
      <Touchable
        key={bar.key}
        aria-label={bar.accessibilityLabel ?? `${bar.label}: ${bar.valueLabel}`}
        aria-selected={isSelected}
        style={[styles.column, { paddingHorizontal: 6 / labelStep }]}
        onPress={() => {
          setTouchedKey(bar.key);
          onSelect?.(bar);
        }}
      >
        <View style={[styles.plot, { height: height + CAPTION_HEIGHT }]}>
          {isSelected && (
            <View style={[styles.caption, { alignSelf: alignment, alignItems: alignment }]}>
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {bar.valueLabel}
              </Text>
            </View>
          )}
          <Svg width="100%" height={barHeight}>
            <G opacity={isSelected ? 1 : bar.partValue === undefined ? 0.28 : 0.55}>
              <Rect
                width="100%"
                height={barHeight + cornerRadius}
                rx={cornerRadius}
                fill={restHeight > 0 ? palette.outline : palette.primary}
              />
              {restHeight > 0 && (
                <Rect y={restHeight} width="100%" height={partHeight} fill={palette.primary} />
              )}
            </G>
          </Svg>
        </View>
        <View style={[styles.caption, styles.label]}>
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {hasLabel ? bar.label : ' '}
          </Text>
        </View>
      </Touchable>
    );
  }

  return <View style={styles.chart}>{bars.map(renderBar)}</View>;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, minWidth: 0, maxWidth: 96, gap: spacing.xs },
  plot: { justifyContent: 'flex-end', gap: 2 },
  caption: { width: CAPTION_WIDTH, pointerEvents: 'none' },
  label: { alignSelf: 'center', alignItems: 'center' },
});
