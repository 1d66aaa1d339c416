import { type ReactNode, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Chip } from './Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipRowProps<Value> {
  options: Choice<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Further chips, after the options. */
  children?: ReactNode;
}

/** A scrolling row of filter chips. It goes above a list, from edge to edge. */
export function ChipRow<Value extends string>(props: ChipRowProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function centerChip({ x, width }: LayoutRectangle): void {
    scrollView.current?.scrollTo({ x: Math.max(0, x + (width - windowWidth) / 2) });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === props.value}
          // The check mark widens a chip, so its selection causes a layout event.
          onLayout={({ nativeEvent }) => value === props.value && centerChip(nativeEvent.layout)}
          onPress={() => props.onChange(value)}
        />
      ))}
      {props.children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips' touch area overlap the list's top padding.
  row: { flexGrow: 0, flexShrink: 0, marginBottom: -spacing.sm, zIndex: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
