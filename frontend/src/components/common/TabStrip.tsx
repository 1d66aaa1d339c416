import { useRef } from 'react';
import {
  I18nManager,
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { usePalette } from '../../styles/theme';
import { spacing, TOUCH_TARGET } from '../../styles/tokens';
import type { Choice } from './ChipRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** How much of the earlier tabs stays in view when the strip scrolls to the active one. */
const LEADING_ROOM = 140;

interface TabStripProps<Value> {
  options: Choice<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Underlined tabs within a screen. They share the width, and scroll when they do not fit. */
export function TabStrip<Value extends string>({ options, value, onChange }: TabStripProps<Value>) {
  const palette = usePalette();
  const scrollView = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  function revealTab({ x, width }: LayoutRectangle): void {
    const offset = I18nManager.isRTL ? x + width + LEADING_ROOM - windowWidth : x - LEADING_ROOM;
    scrollView.current?.scrollTo({ x: Math.max(0, offset), animated: false });
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderBottomColor: palette.divider }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            style={[styles.tab, isActive && { borderBottomColor: palette.primary }]}
            onLayout={({ nativeEvent }) => isActive && revealTab(nativeEvent.layout)}
            onPress={() => onChange(option.value)}
          >
            <Text variant="action" color={isActive ? 'primary' : 'secondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
});
