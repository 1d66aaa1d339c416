import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Card } from './Card';

export function SkeletonList({ rowCount = 7 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const color = { backgroundColor: usePalette().tones.neutral.fill };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.circle, color]} />
            <View style={layout.fill}>
              <View style={[styles.title, color]} />
              <View style={[styles.subtitle, color]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  circle: { width: 40, height: 40, borderRadius: radius.full },
  title: { width: '55%', height: 14, borderRadius: radius.full },
  subtitle: { width: '80%', height: 10, marginTop: spacing.sm, borderRadius: radius.full },
});
