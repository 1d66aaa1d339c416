import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Columns } from '../common/Columns';
import { Text } from '../common/Text';

interface ConflictSidesProps {
  label: string;
  theirs: string;
  mine: string;
}

export function ConflictSides({ label, ...texts }: ConflictSidesProps) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const renderSide = (side: 'theirs' | 'mine') => (
    <View
      style={[styles.side, { backgroundColor: tones[side === 'mine' ? 'info' : 'neutral'].fill }]}
    >
      <Text variant="label" color={side === 'mine' ? 'info' : 'neutral'}>
        {t(`sync.${side}`)}
      </Text>
      <Text numberOfLines={8}>{texts[side] || t('sync.emptyValue')}</Text>
    </View>
  );
  return (
    <View style={styles.field}>
      <Text variant="action">{label}</Text>
      <Columns>
        {renderSide('theirs')}
        {renderSide('mine')}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  side: { flex: 1, alignSelf: 'stretch', gap: 2, padding: spacing.md, borderRadius: radius.field },
});
