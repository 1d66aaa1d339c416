import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

interface BubbleProps {
  isOwnSide: boolean;
  fill: string;
  children: ReactNode;
}

export function Bubble({ isOwnSide, fill, children }: BubbleProps) {
  const surface = { backgroundColor: fill, boxShadow: usePalette().cardShadow };
  return (
    <View style={[styles.bubble, isOwnSide ? styles.own : styles.other, surface]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: spacing.xs },
  other: { alignSelf: 'flex-start', borderBottomStartRadius: spacing.xs },
});
