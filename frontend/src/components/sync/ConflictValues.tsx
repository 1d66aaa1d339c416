import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useValueFormatter } from '../../hooks/useValueFormatter';
import type { TranslationKey } from '../../i18n';
import type { QueuedEdit } from '../../store/queue';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Text } from '../common/Text';

interface ConflictValuesProps {
  edit: QueuedEdit;
  fieldLabelsKey: string;
}

/** Shows both values of each field that two people changed. */
export function ConflictValues({ edit, fieldLabelsKey }: ConflictValuesProps) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const formatValue = useValueFormatter();
  const renderSide = (side: 'theirs' | 'mine', value: unknown) => (
    <View
      style={[styles.side, { backgroundColor: tones[side === 'mine' ? 'info' : 'neutral'].fill }]}
    >
      <Text variant="label" color={side === 'mine' ? 'info' : 'neutral'}>
        {t(`sync.${side}`)}
      </Text>
      <Text numberOfLines={8}>{formatValue(value)}</Text>
    </View>
  );
  return Object.entries(edit.error?.currentValues ?? {}).map(([name, currentValue]) => (
    <View key={name} style={styles.field}>
      <Text variant="action">
        {t([`${fieldLabelsKey}.${name}` as TranslationKey, 'sync.otherField'])}
      </Text>
      <View style={[layout.row, styles.sides]}>
        {renderSide('theirs', currentValue)}
        {renderSide('mine', edit.body[name])}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  sides: { alignItems: 'stretch' },
  side: { flex: 1, gap: 2, padding: spacing.md, borderRadius: radius.field },
});
