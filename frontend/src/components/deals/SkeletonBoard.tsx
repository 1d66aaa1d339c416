import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { SkeletonBar } from '../common/SkeletonBar';

const TITLE_WIDTHS = ['60%', '75%', '50%', '65%'] as const;

/** The shape of the board's first column. */
export function SkeletonBoard() {
  const { t } = useTranslation();
  const backgroundColor = usePalette().sunkenSurface;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.column, { backgroundColor }]}
    >
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} variant="padded">
          <SkeletonBar width={width} height={14} />
          <SkeletonBar width="40%" height={10} />
          <SkeletonBar width="30%" height={18} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    marginEnd: spacing.xl,
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radius.card,
  },
});
