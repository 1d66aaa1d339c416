import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const { primary, selected } = usePalette();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: selected }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.full },
});
