import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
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
import { FAB_CLEARANCE, radius, spacing } from '../../styles/tokens';
import { adjustTotals } from '../../utils/dealTotals';
import { formatNumber, formatTotals } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Text } from '../common/Text';
import { DraggableDeal } from './DraggableDeal';

export const COLUMN_PADDING = 10;

interface StageColumnProps {
  stage: Stage;
  /** The server's figures and first page. Without them, the column lists the cached deals. */
  boardStage: BoardStage | undefined;
  requestedAt: number;
  ownerId: string | undefined;
  width: number;
  isTarget: boolean;
  dragHandlers: DragHandlers;
  onRefresh(): Promise<unknown>;
}

export function StageColumn(props: StageColumnProps) {
  const { stage, boardStage, requestedAt, ownerId, width, isTarget, dragHandlers } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const refreshControl = useRefreshControl(props.onRefresh);
  const params = { stageId: stage.id, ownerId, ordering: '-stageEnteredAt' } as const;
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
      <View style={[layout.row, styles.header]}>
        <Text variant="heading" role="heading" numberOfLines={1} style={styles.shrink}>
          {stage.name}
        </Text>
        <Text color="secondary">{formatNumber(count)}</Text>
        <Text variant="secondary" numberOfLines={2} style={styles.totals}>
          {joinDetails(formatTotals(totals), stage.kind === 'open' && `${stage.probability}%`)}
        </Text>
      </View>
      <FlashList
        data={isPaged ? list.items : firstPage}
        keyExtractor={(deal) => deal.id}
        renderItem={({ item }) => <DraggableDeal deal={item} handlers={dragHandlers} />}
        ListEmptyComponent={
          <Text variant="secondary" isCentered style={layout.padded}>
            {t('deals.emptyStage')}
          </Text>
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
  header: { gap: 6, padding: spacing.md, paddingHorizontal: 14 },
  shrink: { flexShrink: 1 },
  totals: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  cards: { paddingHorizontal: COLUMN_PADDING, paddingBottom: FAB_CLEARANCE },
});
