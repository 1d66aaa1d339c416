import { StyleSheet } from 'react-native';

import { spacing } from './tokens';

/** Layout styles that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  /** Fields side by side. */
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stack: { gap: spacing.md },
  /** The scrolling content of a screen. */
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
  padded: { padding: spacing.lg },
});
