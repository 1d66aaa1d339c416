import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuItem } from '../../features/types';
import { openRoute, useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function MenuGrid({ items }: { items: MenuItem[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.grid}>
      {items.map(({ route, labelKey, icon, tone }) => (
        <View key={route} style={styles.cell}>
          <Card variant="plain" style={styles.card}>
            <Touchable style={styles.tile} onPress={() => openRoute(navigation, route)}>
              <IconTile icon={icon} tone={tone} />
              <Text variant="action" isCentered style={styles.label}>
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
  card: { flexGrow: 1 },
  tile: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  label: { paddingHorizontal: 2 },
});
