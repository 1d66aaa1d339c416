import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDealDrag } from '../../hooks/useDealDrag';
import { useAppNavigation } from '../../navigation/routes';
import type { BoardStage, Stage } from '../../services/generated/api';
import { mirrorOffset } from '../../styles/direction';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Fab } from '../common/Fab';
import type { BoardFilters } from './BoardFilterSheet';
import { DragLayer } from './DragLayer';
import { EmptyBoard } from './EmptyBoard';
import { LostReasonSheet } from './LostReasonSheet';
import { COLUMN_PADDING, StageColumn } from './StageColumn';
import { StageProgress } from './StageProgress';

/** The width beside a column in which the next one shows. */
const PEEK_WIDTH = 92;
const MAX_COLUMN_WIDTH = 340;

interface BoardProps {
  stages: Stage[];
  boardStages: BoardStage[] | undefined;
  requestedAt: number;
  filters: BoardFilters;
  onClearFilters: (() => void) | false;
  onRefresh(): Promise<unknown>;
}

/** Returns the index of the first open stage that has deals, or 0. */
function findInitialIndex(stages: Stage[], boardStages: BoardStage[] = []): number {
  const initialStage = boardStages.find(({ kind, count }) => kind === 'open' && count > 0);
  return Math.max(
    0,
    stages.findIndex(({ id }) => id === initialStage?.id),
  );
}

export function Board({ stages, boardStages, onClearFilters, ...columnProps }: BoardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const windowWidth = useWindowDimensions().width;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, windowWidth - PEEK_WIDTH);
  const columnStride = columnWidth + spacing.md;
  const scrollView = useRef<ScrollView>(null);
  // In a right-to-left layout, both platforms still measure scroll offsets from the left edge.
  const maxScrollOffset = (stages.length - 1) * columnStride;
  /** The distance scrolled from the first column. */
  const scrollOffset = useRef(0);
  const [activeIndex, setActiveIndex] = useState(() => findInitialIndex(stages, boardStages));

  const scrollToColumn = (index: number, animated = true) =>
    scrollView.current?.scrollTo({
      x: mirrorOffset(Math.max(0, index) * columnStride, maxScrollOffset),
      animated,
    });
  const drag = useDealDrag({
    stages,
    getStageAt: (x) => stages[Math.floor((scrollOffset.current + x - spacing.lg) / columnStride)],
    scrollByColumns: (columnCount) => scrollToColumn(activeIndex + columnCount),
  });
  const isEmpty = boardStages?.every(({ count }) => count === 0);
  const activeStage = stages[activeIndex];
  const stageId = (activeStage?.kind === 'open' ? activeStage : stages[0])?.id;

  return (
    <View style={layout.fill}>
      <View style={styles.progress}>
        <StageProgress stages={stages} activeIndex={activeIndex} onSelect={scrollToColumn} />
      </View>
      <ScrollView
        ref={scrollView}
        horizontal
        snapToInterval={columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        contentContainerStyle={[
          styles.columns,
          { paddingEnd: windowWidth - columnWidth - spacing.lg },
        ]}
        // This runs after the first layout, and when a resized window changes the columns' width.
        onContentSizeChange={() => activeIndex > 0 && scrollToColumn(activeIndex, false)}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = mirrorOffset(nativeEvent.contentOffset.x, maxScrollOffset);
          setActiveIndex(Math.round(scrollOffset.current / columnStride));
          drag.updateTarget();
        }}
      >
        {stages.map((stage, index) => (
          <StageColumn
            key={stage.id}
            {...columnProps}
            stage={stage}
            boardStage={boardStages?.find(({ id }) => id === stage.id)}
            width={columnWidth}
            emptyContent={
              isEmpty && index === 0 ? <EmptyBoard onClearFilters={onClearFilters} /> : undefined
            }
            isTarget={stage === drag.target && stage.id !== drag.lifted?.deal.stageId}
            dragHandlers={drag.handlers}
          />
        ))}
      </ScrollView>
      {drag.lifted ? (
        <DragLayer
          {...drag.lifted}
          position={drag.position}
          target={drag.target}
          cardWidth={columnWidth - 2 * COLUMN_PADDING}
        />
      ) : (
        <Fab
          label={t('deals.deal')}
          accessibilityLabel={t('deals.add')}
          onPress={() => navigation.navigate('DealForm', { stageId })}
        />
      )}
      <LostReasonSheet {...drag.lostReasonSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg },
  columns: { gap: spacing.md, paddingStart: spacing.lg },
});
