import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRecordList } from '../../hooks/useRecordList';
import { catalogItemsResource } from '../../resources/catalogItems';
import type { Line } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { createCatalogLine } from './lines';

const MAX_CHIP_COUNT = 12;

interface CatalogChipsProps {
  search?: string;
  onSelect(line: Line): void;
}

/** Suggests the saved items that match `search`. */
export function CatalogChips({ search = '', onSelect }: CatalogChipsProps) {
  const { t } = useTranslation();
  const { items } = useRecordList(catalogItemsResource, { search: search.trim().slice(0, 200) });
  const suggestions = items.filter(({ desc }) => desc !== search).slice(0, MAX_CHIP_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((item) => (
        <Chip
          key={item.id}
          icon="bookmark-outline"
          label={item.desc}
          accessibilityLabel={t('finance.lines.useSaved', { name: item.desc })}
          onPress={() => onSelect(createCatalogLine(item))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
