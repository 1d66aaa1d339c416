import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface SkeletonBarProps {
  width?: DimensionValue;
  height?: number;
  /** What is behind the bar, which determines its color. */
  backdrop?: 'card' | 'background' | 'appBar';
  style?: StyleProp<ViewStyle>;
}

/** Stands for a line of text, a pill or an icon while a screen loads. */
export function SkeletonBar({ width, height, backdrop = 'card', style }: SkeletonBarProps) {
  const { tones, divider, appBarControl } = usePalette();
  const colors = { card: tones.neutral.fill, background: divider, appBar: appBarControl };
  const shape = { width, height, borderRadius: radius.full };
  return <View style={[shape, { backgroundColor: colors[backdrop] }, style]} />;
}
