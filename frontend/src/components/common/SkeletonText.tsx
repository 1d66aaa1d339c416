import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBar } from './SkeletonBar';

const LINE_WIDTHS = ['100%', '92%', '96%', '55%'] as const;

/** The shape of a card with a title and running text. */
export function SkeletonText({ paragraphCount = 2 }: { paragraphCount?: number }) {
  return (
    <Skeleton>
      <Card variant="padded">
        <SkeletonBar width="60%" height={22} />
        {Array.from({ length: paragraphCount }, (_, index) => (
          <View key={index} style={styles.paragraph}>
            {LINE_WIDTHS.map((width) => (
              <SkeletonBar key={width} width={width} height={12} />
            ))}
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: spacing.md, marginTop: spacing.md },
});
