import { type DimensionValue, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

/** Stands for a line of text, a pill or an icon while a screen loads. */
export function SkeletonBar({ width, height }: { width: DimensionValue; height: number }) {
  const backgroundColor = usePalette().tones.neutral.fill;
  return <View style={{ width, height, backgroundColor, borderRadius: radius.full }} />;
}
