import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import type { MenuItem } from '../../features/types';
import { openRoute, useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const COLUMN_COUNT = 3;
/** A word that is wider than a tile of a 360-point screen at the default size. */
const LONG_WORD = /\S{14}/;

export function MenuGrid({ items }: { items: MenuItem[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  // A tile that would be alone in the last row spans it.
  const isWide = (index: number) =>
    isLargeText || (index === items.length - 1 && index % COLUMN_COUNT === 0);
  return (
    <View style={styles.grid}>
      {items.map(({ route, labelKey, icon, tone }, index) => (
        <View key={route} style={[styles.cell, isWide(index) && styles.wideCell]}>
          <Card variant="plain" style={styles.card}>
            <Touchable
              style={isWide(index) ? styles.row : styles.tile}
              onPress={() => openRoute(navigation, route)}
            >
              <IconTile icon={icon} tone={tone} />
              <Text
                variant={!isWide(index) && LONG_WORD.test(t(labelKey)) ? 'label' : 'action'}
                isCentered={!isWide(index)}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.333%', padding: spacing.xs },
  wideCell: { width: '100%' },
  card: { flexGrow: 1 },
  tile: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  label: { flexShrink: 1, paddingHorizontal: 2 },
});
