import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SyncStatus } from '../../components/common/SyncStatus';
import { labelMergeFields } from '../../components/mergeFields/template';
import { useMergeFields } from '../../components/mergeFields/useMergeFields';
import { hasRowsOrError } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { savedRepliesResource } from '../../resources/savedReplies';
import type { SavedReply } from '../../services/generated/api';

function SavedReplyRow({ reply }: { reply: SavedReply }) {
  const navigation = useAppNavigation();
  const preview = labelMergeFields(reply.body, useMergeFields());
  return (
    <ListRow
      title={reply.title}
      subtitle={<SyncStatus recordId={reply.id}>{preview}</SyncStatus>}
      hasChevron
      onPress={() => navigation.navigate('SavedReplyForm', { id: reply.id })}
    />
  );
}

const renderRow = (reply: SavedReply) => <SavedReplyRow reply={reply} />;

export default function SavedRepliesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(savedRepliesResource, {});
  const label = t('inbox.savedReplies.add');
  const onPress = () => navigation.navigate('SavedReplyForm');
  return (
    <Screen
      title={t('inbox.savedReplies.title')}
      fab={
        hasRowsOrError(list) && {
          label: t('inbox.savedReplies.noun'),
          accessibilityLabel: label,
          onPress,
        }
      }
    >
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'lightning-bolt-outline',
          title: t('inbox.savedReplies.emptyTitle'),
          message: t('inbox.savedReplies.emptyMessage'),
          action: { label, icon: 'plus', onPress },
        }}
      />
    </Screen>
  );
}
