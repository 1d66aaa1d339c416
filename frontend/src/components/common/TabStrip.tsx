import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { mirrorOffset } from '../../styles/direction';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, spacing, TOUCH_TARGET } from '../../styles/tokens';
import type { Choice } from './ChipRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ARROW_WIDTH = 32;
/** The distance from the end within which the strip counts as scrolled to it. */
const END_TOLERANCE = spacing.md;
const PAGE_FRACTION = 0.8;

interface TabStripProps<Value> {
  options: Choice<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Underlined tabs within a screen. They share the width, or scroll behind an arrow. */
export function TabStrip<Value extends string>({ options, value, onChange }: TabStripProps<Value>) {
  const palette = usePalette();
  const scrollView = useRef<ScrollView>(null);
  const tabLayouts = useRef(new Map<Value, LayoutRectangle>());
  /** The distance scrolled from the first tab. */
  const scrollOffset = useRef(0);
  const [stripWidth, setStripWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isOverflowing = stripWidth > 0 && contentWidth > stripWidth + 1;
  const viewportWidth = stripWidth - (isOverflowing ? ARROW_WIDTH : 0);
  const maxOffset = Math.max(0, contentWidth - viewportWidth);

  function centerTab(tabValue: Value, animated: boolean): void {
    const tab = tabLayouts.current.get(tabValue);
    if (!tab || !isOverflowing) return;
    const x = Math.min(maxOffset, Math.max(0, tab.x + (tab.width - viewportWidth) / 2));
    scrollView.current?.scrollTo({ x, animated });
  }

  const centerActiveTab = useEffectEvent(() => centerTab(value, false));
  useEffect(() => centerActiveTab(), [contentWidth, stripWidth]);

  function scrollByPage(): void {
    const nextOffset = Math.min(maxOffset, scrollOffset.current + viewportWidth * PAGE_FRACTION);
    scrollView.current?.scrollTo({ x: mirrorOffset(isAtEnd ? 0 : nextOffset, maxOffset) });
  }

  return (
    <View
      style={[styles.strip, { borderBottomColor: palette.divider }]}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        contentContainerStyle={styles.content}
        onContentSizeChange={setContentWidth}
        // The arrow's appearance narrows the viewport after that effect has run.
        onLayout={() => centerTab(value, false)}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = mirrorOffset(nativeEvent.contentOffset.x, maxOffset);
          setIsAtEnd(isOverflowing && scrollOffset.current >= maxOffset - END_TOLERANCE);
        }}
      >
        {options.map((option) => {
          const isActive = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isActive}
              style={[styles.tab, isActive && { borderBottomColor: palette.primary }]}
              onLayout={({ nativeEvent }) => {
                tabLayouts.current.set(option.value, nativeEvent.layout);
                if (isActive) centerTab(value, false);
              }}
              onPress={() => {
                centerTab(option.value, true);
                onChange(option.value);
              }}
            >
              <Text
                variant="action"
                color={isActive ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={CONTROL_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      {isOverflowing && (
        // Screen readers and keyboards scroll the strip by moving the focus.
        <Touchable
          aria-hidden
          tabIndex={-1}
          hitSlop={spacing.sm}
          style={styles.arrow}
          onPress={scrollByPage}
        >
          <Icon name={isAtEnd ? 'chevron-left' : 'chevron-right'} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderBottomWidth: 1 },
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
  arrow: { width: ARROW_WIDTH, alignItems: 'center', justifyContent: 'center', paddingBottom: 3 },
});
