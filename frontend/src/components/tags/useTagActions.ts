import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { baseApi } from '../../services/baseApi';
import type { TagNameRequest, TagRenameRequest, TagUsage } from '../../services/generated/api';

const CHANGED_TAGS = ['tags', 'contacts', 'campaigns', 'forms', 'workflows', 'saved-filters'];

/** A change that the server queues answers with the tag, and a finished one with no body. */
type TagChangeResult = TagUsage | '';

const tagApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    renameTag: build.mutation<TagChangeResult, TagRenameRequest>({
      query: (body) => ({ url: '/tags/rename', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    deleteTag: build.mutation<TagChangeResult, TagNameRequest>({
      query: (body) => ({ url: '/tags/delete', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export function useTagActions() {
  const { t } = useTranslation();
  const { runConfirmed, isRunning } = useConfirmedAction();
  const { showMessage } = useFeedback();
  const [sendRename] = tagApi.useRenameTagMutation();
  const [sendDeletion] = tagApi.useDeleteTagMutation();
  const getMergeQuestion = (name: string, newName: string) => ({
    title: t('tags.mergeQuestion', { name, newName }),
    message: t('tags.mergeMessage', { name, newName }),
    confirmLabel: t('duplicates.merge'),
    isDestructive: false,
  });
  const showResult = (result: TagChangeResult, doneMessage: string) =>
    showMessage(result ? t('tags.updating') : doneMessage);
  const renameTag = async (name: string, newName: string, isMerge: boolean) =>
    showResult(
      await sendRename({ name, newName }).unwrap(),
      t(isMerge ? 'tags.merged' : 'tags.renamed'),
    );
  return {
    isRunning,
    renameTag,
    mergeTag: (name: string, newName: string) =>
      runConfirmed(getMergeQuestion(name, newName), () => renameTag(name, newName, true)),
    deleteTag: ({ name, contactCount }: TagUsage) =>
      runConfirmed(
        {
          title: t('common.deleteTitle', { name }),
          message: t('tags.deleteMessage', { count: contactCount }),
          confirmLabel: t('common.delete'),
        },
        async () => showResult(await sendDeletion({ name }).unwrap(), t('tags.deleted')),
      ),
  };
}
