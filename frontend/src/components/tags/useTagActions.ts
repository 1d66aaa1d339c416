import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { baseApi } from '../../services/baseApi';
import type { TagNameRequest, TagRenameRequest, TagUsage } from '../../services/generated/api';

/** One request rewrites every contact that has the tag. */
const TIMEOUT_MS = 120_000;
const CHANGED_TAGS = ['tags', 'contacts', 'campaigns', 'forms', 'workflows', 'saved-filters'];

const tagApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    renameTag: build.mutation<void, TagRenameRequest>({
      query: (body) => ({ url: '/tags/rename', method: 'POST', body, timeout: TIMEOUT_MS }),
      invalidatesTags: CHANGED_TAGS,
    }),
    deleteTag: build.mutation<void, TagNameRequest>({
      query: (body) => ({ url: '/tags/delete', method: 'POST', body, timeout: TIMEOUT_MS }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export function useTagActions() {
  const { t } = useTranslation();
  const { runConfirmed, isRunning } = useConfirmedAction();
  const [sendRename] = tagApi.useRenameTagMutation();
  const [sendDeletion] = tagApi.useDeleteTagMutation();
  const getMergeQuestion = (name: string, newName: string) => ({
    title: t('tags.mergeQuestion', { name, newName }),
    message: t('tags.mergeMessage', { name, newName }),
    confirmLabel: t('duplicates.merge'),
    isDestructive: false,
  });
  const renameTag = (name: string, newName: string) => sendRename({ name, newName }).unwrap();
  return {
    isRunning,
    renameTag,
    mergeTag: (name: string, newName: string) =>
      runConfirmed(
        getMergeQuestion(name, newName),
        () => renameTag(name, newName),
        t('tags.merged'),
      ),
    deleteTag: ({ name, contactCount }: TagUsage) =>
      runConfirmed(
        {
          title: t('common.deleteTitle', { name }),
          message: t('tags.deleteMessage', { count: contactCount }),
          confirmLabel: t('common.delete'),
        },
        () => sendDeletion({ name }).unwrap(),
        t('tags.deleted'),
      ),
  };
}
