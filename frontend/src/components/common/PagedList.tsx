import { FlashList } from '@shopify/flash-list';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ListState } from '../../hooks/usePagedList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { FAB_CLEARANCE, radius, spacing } from '../../styles/tokens';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { SkeletonList } from './SkeletonList';

interface PagedListProps<Item> {
  list: ListState<Item>;
  /** Keep this function stable (outside the component), so that only changed rows render. */
  renderRow(item: Item): ReactNode;
  empty: EmptyStateProps;
  /** Pass it while a search or filter is active: an empty list then offers "Clear filters". */
  onClearFilters?: (() => void) | false;
  /** Content that scrolls above the rows. */
  header?: ReactElement;
  /** The skeleton of items that are not rows. */
  skeleton?: ReactElement;
}

interface CardRowProps {
  item: unknown;
  isFirst: boolean;
  isLast: boolean;
  renderRow(item: never): ReactNode;
}

/** One row of the card that the list forms. A refetch that returns equal data renders nothing. */
const CardRow = memo(function CardRow({ item, isFirst, isLast, renderRow }: CardRowProps) {
  // A row's dates and amounts are formatted again when the language changes.
  useTranslation();
  const { surface, divider } = usePalette();
  const colors = { backgroundColor: surface, borderColor: divider };
  return (
    <View style={[styles.row, colors, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {renderRow(item as never)}
    </View>
  );
}, isEqual);

/** A list with every state: skeleton, error, empty, no matches, refresh and paging. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { list, renderRow, empty, onClearFilters, header, skeleton } = props;
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(list.refresh);
  const isCompact = header !== undefined || empty.isCompact;

  function renderPlaceholder(): ReactElement {
    if (list.isLoading) return skeleton ?? <SkeletonList rowCount={isCompact ? 3 : 7} />;
    if (list.error) {
      return <ErrorState error={list.error} isCompact={isCompact} onRetry={list.refresh} />;
    }
    if (!onClearFilters) return <EmptyState {...empty} isCompact={isCompact} />;
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.noMatches')}
        message={t('common.noMatchesMessage')}
        isCompact={isCompact}
        action={{ label: t('common.clearFilters'), variant: 'tonal', onPress: onClearFilters }}
      />
    );
  }

  // Without a header, the placeholder fills the screen. With one, the header must stay mounted.
  if (list.items.length === 0 && !header) {
    return <ScrollContent onRefresh={list.refresh}>{renderPlaceholder()}</ScrollContent>;
  }
  return (
    <FlashList
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardRow
          item={item}
          isFirst={index === 0}
          isLast={index === list.items.length - 1}
          renderRow={renderRow}
        />
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={list.isLoadingMore ? <ActivityIndicator style={layout.padded} /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onEndReached={list.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: FAB_CLEARANCE },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  // FlashList lets a row overlap the previous one by a pixel, which would hide a bottom border.
  row: { borderTopWidth: 1 },
  firstRow: {
    borderTopWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
