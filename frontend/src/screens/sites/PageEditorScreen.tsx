import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { LinkRow } from '../../components/common/LinkRow';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonSteps } from '../../components/common/SkeletonSteps';
import { BlockList } from '../../components/sites/BlockList';
import { MAX_BLOCK_COUNT } from '../../components/sites/blockTypes';
import { BlockTypeSheet } from '../../components/sites/BlockTypeSheet';
import { PageMenu } from '../../components/sites/PageMenu';
import { getPageStatus } from '../../components/sites/StatusPill';
import { useBlockHistory } from '../../components/sites/useBlockHistory';
import { usePageActions } from '../../components/sites/usePageActions';
import { useUpdateDraft } from '../../components/sites/useUpdateDraft';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { type RouteParams, useAppNavigation, useRouteParams } from '../../navigation/routes';
import { pagesResource } from '../../resources/pages';
import { sitesResource } from '../../resources/sites';
import type { Block, Page } from '../../services/generated/api';
import { layout } from '../../styles/layout';

/** Each change is saved to the draft at once, so leaving the editor loses nothing. */
function PageEditor({ page, onRefresh }: { page: Page; onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const { id, blocks } = page;
  const site = useRecord(sitesResource, page.siteId).data;
  const updateDraft = useUpdateDraft(page);
  const actions = usePageActions(page);
  const { canUndo, recordCheckpoint, popCheckpoint } = useBlockHistory(blocks);
  const [insertIndex, setInsertIndex] = useState(0);
  const typeSheet = useDisclosure();
  const menu = useDisclosure();
  const status = getPageStatus(page);

  function changeBlocks(newBlocks: Block[]): void {
    recordCheckpoint();
    void updateDraft({ blocks: newBlocks });
  }

  function chooseBlockType(index: number): void {
    if (blocks.length >= MAX_BLOCK_COUNT) {
      return showMessage(t('sites.tooManyBlocks', { maxCount: MAX_BLOCK_COUNT }));
    }
    setInsertIndex(index);
    typeSheet.open();
  }

  function openBlockForm(params: Omit<RouteParams['BlockForm'], 'id'>): void {
    recordCheckpoint();
    navigation.navigate('BlockForm', { id, ...params });
  }

  function openDraft(): void {
    recordCheckpoint();
    navigation.navigate('PageDraft', { id });
  }

  const footer = (
    <>
      <Button
        variant="outlined"
        icon="creation"
        label={t('sites.aiDraft')}
        style={layout.fill}
        onPress={openDraft}
      />
      {status === 'live' ? (
        <View style={styles.status}>
          <Pill tone="success" icon="check" label={t('sites.upToDate')} />
        </View>
      ) : (
        <Button
          label={t('sites.publish')}
          isLoading={actions.isBusy}
          disabled={blocks.length === 0}
          style={layout.fill}
          onPress={actions.publishPage}
        />
      )}
    </>
  );
  return (
    <Screen
      title={page.title}
      subtitle={t(status === 'edited' ? 'sites.unpublishedChanges' : `sites.statuses.${status}`)}
      actions={[
        {
          icon: 'undo',
          label: t('common.undo'),
          disabled: !canUndo,
          onPress: () => updateDraft({ blocks: popCheckpoint() }),
        },
        {
          icon: 'eye-outline',
          label: t('sites.preview'),
          disabled: actions.isBusy,
          onPress: actions.previewPage,
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      footer={footer}
    >
      <ScrollContent onRefresh={onRefresh}>
        {page.published && site?.published === false && (
          <Notice tone="warning" message={t('sites.offlineNotice')} />
        )}
        {page.published && site?.published !== false && (
          <Card>
            <LinkRow title={t('forms.publicLink')} url={page.publicUrl} />
          </Card>
        )}
        {blocks.length > 0 ? (
          <BlockList
            blocks={blocks}
            getError={actions.getBlockError}
            onChange={changeBlocks}
            onEdit={(block) => openBlockForm({ blockId: block.id })}
            onInsert={chooseBlockType}
          />
        ) : (
          <EmptyState
            icon="view-agenda-outline"
            title={t('sites.noBlocks')}
            message={t('sites.noBlocksMessage')}
            action={{ label: t('sites.addBlock'), icon: 'plus', onPress: () => chooseBlockType(0) }}
          >
            <Button variant="text" label={t('sites.useTemplate')} onPress={openDraft} />
          </EmptyState>
        )}
      </ScrollContent>
      <BlockTypeSheet
        {...typeSheet.props}
        onSelect={(type) => openBlockForm({ type, index: insertIndex })}
      />
      <PageMenu {...menu.props} page={page} actions={actions} />
    </Screen>
  );
}

export default function PageEditorScreen() {
  const { t } = useTranslation();
  const query = useRecord(pagesResource, useRouteParams<'PageEditor'>().id);
  return (
    <QueryScreen skeleton={<SkeletonSteps />} query={query} title={t('sites.page')}>
      {(page) => <PageEditor key={page.id} page={page} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
