import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { savedRepliesResource } from '../../resources/savedReplies';
import { api, type SavedReply } from '../../services/generated/api';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import { labelMergeFields } from '../mergeFields/template';
import { useMergeFields } from '../mergeFields/useMergeFields';

interface ReplyChipsProps {
  contactId: string | undefined;
  onInsert(text: string): void;
}

/** Inserts a saved reply, or the link of one of the user's booking pages. */
export function ReplyChips({ contactId, onInsert }: ReplyChipsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction } = useOnlineAction();
  const [fetchText] = api.useLazySavedRepliesTextRetrieveQuery();
  const replySheet = useDisclosure();
  const pageSheet = useDisclosure();
  const replies = useRecordList(savedRepliesResource, { limit: 200 }).items;
  const mergeFields = useMergeFields();
  const pageParams = { enabled: true, ownerId: useWorkspace().user.id };
  const pages = useCachedQuery(api.endpoints.bookingPagesList, pageParams).data?.results ?? [];

  async function insertReply({ id, body }: SavedReply): Promise<void> {
    onInsert(body.includes('{{') ? (await fetchText({ id, contactId }).unwrap()).text : body);
  }

  return (
    <>
      {pages.length > 0 && <Chip label={t('inbox.bookingLink')} onPress={pageSheet.open} />}
      <Chip
        icon="lightning-bolt-outline"
        label={t('inbox.savedReplies.title')}
        onPress={replySheet.open}
      />
      <OptionSheet
        {...replySheet.props}
        title={t('inbox.savedReplies.title')}
        options={[
          ...replies.map((reply) => ({
            value: reply.id,
            label: reply.title,
            description: labelMergeFields(reply.body, mergeFields),
          })),
          { value: '', label: t('inbox.savedReplies.add'), icon: 'plus' },
        ]}
        onSelect={(id) => {
          const reply = replies.find((each) => each.id === id);
          if (reply) void runAction(() => insertReply(reply));
          else navigation.navigate('SavedReplyForm');
        }}
      />
      <OptionSheet
        {...pageSheet.props}
        title={t('inbox.bookingLink')}
        options={pages.map((page) => ({
          value: page.publicUrl,
          label: page.title,
          icon: 'calendar-clock',
        }))}
        onSelect={onInsert}
      />
    </>
  );
}
