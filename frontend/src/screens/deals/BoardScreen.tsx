import { getCountOptions } from '../../utils/plurals';
import { ErrorState } from '../../components/common/ErrorState';
import { skipToken } from '@reduxjs/toolkit/query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Board } from '../../components/deals/Board';
import { type BoardFilters, BoardFilterSheet } from '../../components/deals/BoardFilterSheet';
import { SkeletonBoard } from '../../components/deals/SkeletonBoard';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePipelines } from '../../hooks/usePipelines';
import { useAppNavigation } from '../../navigation/routes';
import { api, type BoardStage } from '../../services/generated/api';
import { scaleAmounts, sumByCurrency } from '../../utils/dealTotals';
import { formatCompactMoney, formatTotals } from '../../utils/money';
import { joinDetails } from '../../utils/text';

function summarizeStages(stages: BoardStage[], t: TFunction): string {
  const openStages = stages.filter(({ kind }) => kind === 'open');
  const count = openStages.reduce((sum, stage) => sum + stage.count, 0);
  const weighted = openStages.flatMap((stage) =>
    scaleAmounts(stage.totals, stage.probability / 100),
  );
  const amount = formatTotals(sumByCurrency(weighted), formatCompactMoney);
  return joinDetails(
    t('deals.openCount', getCountOptions(count)),
    amount && t('deals.weighted', { amount }),
  );
}

export default function BoardScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pipelines = usePipelines();
  const [pipelineId, setPipelineId] = useState<string>();
  const [filters, setFilters] = useState<BoardFilters>({});
  const pipelineSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const pipeline = pipelines.items.find(({ id }) => id === pipelineId) ?? pipelines.items[0];
  const argument = pipeline ? { id: pipeline.id, ...filters } : skipToken;
  const board = useCachedQuery(api.endpoints.pipelinesBoardRetrieve, argument);
  const isFiltered = Boolean(filters.ownerId || filters.custom);
  const summary = board.data && summarizeStages(board.data.stages, t);

  return (
    <QueryScreen
      skeleton={<SkeletonBoard />}
      query={{ ...pipelines, data: pipeline }}
      title={t('deals.title')}
    >
      {({ id, name, stages }) => (
        <Screen
          title={name}
          subtitle={joinDetails(filters.ownerId && t('deals.mine'), summary)}
          titleMenu={{
            label: t('deals.pipelines'),
            arrowPosition: 'title',
            onPress: pipelineSheet.open,
          }}
          actions={[
            {
              icon: isFiltered ? 'filter-check' : 'filter-variant',
              label: t('common.filter'),
              onPress: filterSheet.open,
            },
            {
              icon: 'chart-bar',
              label: t('reports.title'),
              onPress: () => navigation.navigate('Reports'),
            },
          ]}
        >
          {/* Offline, the columns list the cached deals. */}
          {board.data || board.error?.code === 'offline' ? (
            <Board
              key={JSON.stringify([id, filters])}
              stages={stages}
              boardStages={board.data?.stages}
              requestedAt={board.requestedAt}
              filters={filters}
              onClearFilters={isFiltered && (() => setFilters({}))}
              onRefresh={board.refresh}
            />
          ) : (
            <ScrollContent>
              {board.error ? (
                <ErrorState error={board.error} onRetry={board.refresh} />
              ) : (
                <SkeletonBoard />
              )}
            </ScrollContent>
          )}
          <MenuSheet {...pipelineSheet.props} title={t('deals.pipelines')}>
            {pipelines.items.map((each) => (
              <MenuRow
                key={each.id}
                icon="view-column-outline"
                title={each.name}
                isSelected={each.id === id}
                onPress={() => setPipelineId(each.id)}
              />
            ))}
            <MenuRow
              icon="pencil-outline"
              title={t('deals.editPipeline')}
              titleColor="primary"
              onPress={() => navigation.navigate('PipelineForm', { id })}
            />
            <MenuRow
              icon="plus"
              title={t('deals.newPipeline')}
              titleColor="primary"
              onPress={() => navigation.navigate('PipelineForm')}
            />
            <MenuRow
              icon="tray-arrow-down"
              title={t('imports.deals.title')}
              titleColor="primary"
              onPress={() => navigation.navigate('DealImportSource')}
            />
          </MenuSheet>
          <BoardFilterSheet {...filterSheet.props} filters={filters} onApply={setFilters} />
        </Screen>
      )}
    </QueryScreen>
  );
}
