import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBar } from '../common/SkeletonBar';
import { Bubble } from './Bubble';

/** The width of each bubble's text, as a fraction of the window's. */
const WIDTH_FRACTIONS = [0.6, 0.5, 0.35, 0.62, 0.45];

export function SkeletonMessages() {
  const { surface } = usePalette();
  const windowWidth = useWindowDimensions().width;
  return (
    <Skeleton>
      {WIDTH_FRACTIONS.map((fraction, index) => (
        <Bubble key={fraction} isOwnSide={index % 2 === 1} fill={surface}>
          <View style={[styles.lines, { width: windowWidth * fraction }]}>
            <SkeletonBar height={12} />
            <SkeletonBar width="60%" height={12} />
          </View>
        </Bubble>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm, paddingVertical: spacing.xs },
});
