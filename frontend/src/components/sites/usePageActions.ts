import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { createApiError, toApiError } from '../../services/apiError';
import {
  api,
  type Block,
  type Page,
  usePagesDuplicateCreateMutation,
  usePagesPublishCreateMutation,
  usePagesUnpublishCreateMutation,
} from '../../services/generated/api';
import { selectEditsById, useAppSelector } from '../../store/workspaceStore';
import { haveSameContent } from './blockTypes';

interface PublishError {
  blocks: Block[];
  fields: Record<string, string[]>;
}

/** What the server does with a page's saved draft. Each needs a connection and no unsent edit. */
export function usePageActions(page: Page) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { openUrl } = useServices();
  const { isRunning, runAction } = useOnlineAction();
  const [publish] = usePagesPublishCreateMutation();
  const [unpublish] = usePagesUnpublishCreateMutation();
  const [duplicate] = usePagesDuplicateCreateMutation();
  const [fetchPreviewLink] = api.endpoints.pagesPreviewLinkRetrieve.useLazyQuery();
  const [publishError, setPublishError] = useState<PublishError>();
  const { id, blocks } = page;
  const edits = useAppSelector((state) => selectEditsById(state).get(id));
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const isSaving = Boolean(isOnline && edits?.length && !edits.some((edit) => edit.error));

  function runOnSavedDraft(action: () => Promise<unknown>, message?: string): Promise<boolean> {
    return runAction(async () => {
      if (edits?.length) {
        throw createApiError(
          'unsent_edits',
          t(isOnline ? 'sites.unsentEdits' : 'common.offlineError'),
        );
      }
      await action();
    }, message);
  }

  async function sendPublication(): Promise<void> {
    setPublishError(undefined);
    try {
      await publish({ id }).unwrap();
    } catch (cause) {
      const error = toApiError(cause);
      setPublishError({ blocks, fields: error.fields });
      const isIncomplete = Object.keys(error.fields).some((name) => name.startsWith('blocks.'));
      throw isIncomplete ? { ...error, message: t('sites.incompleteBlocks') } : error;
    }
  }

  return {
    isBusy: isRunning || isSaving,
    async publishPage(): Promise<void> {
      const isConfirmed =
        !blocks.some((block) => block.isSample) ||
        (await confirm({
          title: t('sites.sampleTitle'),
          message: t('sites.sampleMessage'),
          confirmLabel: t('sites.publish'),
          cancelLabel: t('common.keepEditing'),
        }));
      if (isConfirmed) await runOnSavedDraft(sendPublication, t('sites.published'));
    },
    unpublishPage: () => runAction(() => unpublish({ id }).unwrap(), t('sites.unpublished')),
    duplicatePage: () =>
      runOnSavedDraft(() => duplicate({ id }).unwrap(), t('sites.pageDuplicated')),
    previewPage: () =>
      runOnSavedDraft(async () => openUrl((await fetchPreviewLink({ id }).unwrap()).url)),
    /** Returns why the last publication refused `block`, until the block is edited. */
    getBlockError(block: Block): string | undefined {
      const index = publishError?.blocks.findIndex((each) => haveSameContent([each], [block]));
      const entries = Object.entries(publishError?.fields ?? {});
      return entries.find(([name]) => name.startsWith(`blocks.${index}.`))?.[1][0];
    },
  };
}

export type PageActions = ReturnType<typeof usePageActions>;
