import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DragHandlers } from '../../hooks/useDealDrag';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { useRecordList } from '../../hooks/useRecordList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { dealsResource } from '../../resources/deals';
import type { BoardStage, Stage } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, FAB_CLEARANCE, radius, spacing } from '../../styles/tokens';
import { adjustTotals } from '../../utils/dealTotals';
import { formatNumber, formatTotals } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Text } from '../common/Text';
import type { BoardFilters } from './BoardFilterSheet';
import { DraggableDeal } from './DraggableDeal';

export const COLUMN_PADDING = 10;

interface StageColumnProps {
  stage: Stage;
  /** The server's figures and first page. Without them, the column lists the cached deals. */
  boardStage: BoardStage | undefined;
  requestedAt: number;
  filters: BoardFilters;
  width: number;
  isTarget: boolean;
  /** Replaces the hint of an empty column. */
  emptyContent?: ReactElement;
  dragHandlers: DragHandlers;
  onRefresh(): Promise<unknown>;
}

export function StageColumn(props: StageColumnProps) {
  const { stage, boardStage, requestedAt, filters, width, isTarget, dragHandlers } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const refreshControl = useRefreshControl(props.onRefresh);
  const params = { ...filters, stageId: stage.id, ordering: '-stageEnteredAt' } as const;
  const firstPage = useMergedRecords(dealsResource, params, boardStage?.deals, requestedAt);
  // The board holds each column's first page. Scrolling past it switches to the paged list.
  const [isPaged, setIsPaged] = useState(false);
  const list = useRecordList(dealsResource, params, { skip: !isPaged });

  const serverDeals = boardStage?.deals ?? [];
  const count = (boardStage?.count ?? 0) + firstPage.length - serverDeals.length;
  const totals = adjustTotals(boardStage?.totals ?? [], serverDeals, firstPage);
  const colors = isTarget
    ? { backgroundColor: palette.selected, borderColor: palette.primary }
    : { backgroundColor: palette.sunkenSurface, borderColor: palette.sunkenSurface };
  return (
    <View role="group" aria-label={stage.name} style={[styles.column, colors, { width }]}>
      <View style={[layout.wrap, styles.header]}>
        <View style={[layout.row, styles.shrink]}>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            style={styles.shrink}
          >
            {stage.name}
          </Text>
          <Text color="secondary" maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
            {formatNumber(count)}
          </Text>
        </View>
        <Text
          variant="secondary"
          numberOfLines={3}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={styles.shrink}
        >
          {joinDetails(formatTotals(totals), stage.kind === 'open' && `${stage.probability}%`)}
        </Text>
      </View>
      <FlashList
        data={isPaged ? list.items : firstPage}
        keyExtractor={(deal) => deal.id}
        renderItem={({ item }) => <DraggableDeal deal={item} handlers={dragHandlers} />}
        ListEmptyComponent={
          props.emptyContent ?? (
            <Text variant="secondary" isCentered style={layout.padded}>
              {t('deals.emptyStage')}
            </Text>
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        onEndReached={isPaged ? list.loadMore : () => setIsPaged(Boolean(boardStage?.nextCursor))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    borderWidth: 2,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: {
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
    padding: spacing.md,
    paddingHorizontal: 14,
  },
  shrink: { flexShrink: 1 },
  cards: { paddingHorizontal: COLUMN_PADDING, paddingBottom: FAB_CLEARANCE },
});
