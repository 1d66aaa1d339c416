import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import type { Insertion } from './types';

interface InsertionChipsProps {
  insertions: Insertion[];
  contentStyle?: StyleProp<ViewStyle>;
  onInsert(text: string): void;
}

export function InsertionChips({ insertions, contentStyle, onInsert }: InsertionChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {insertions.map(({ label, text }) => (
        <Chip
          key={text}
          icon="plus"
          label={label}
          accessibilityLabel={t('campaigns.richText.insert', { label })}
          onPress={() => onInsert(text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingVertical: spacing.sm },
});
