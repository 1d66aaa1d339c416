import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { threadsResource } from '../../resources/threads';
import type { Thread } from '../../services/generated/api';
import { Fab } from '../common/Fab';
import { PagedList } from '../common/PagedList';
import { ThreadRow } from './ThreadRow';

const renderRow = (thread: Thread) => <ThreadRow thread={thread} isOnContact />;

export default function ContactMessagesTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(threadsResource, { contactId: contact.id });
  const label = t('inbox.newMessage');
  const onPress = () => navigation.navigate('NewMessage', { contactId: contact.id });
  return (
    <>
      <PagedList
        {...{ header, list, renderRow }}
        empty={{
          icon: 'message-text-outline',
          title: t('inbox.noMessages'),
          message: t('inbox.noContactMessages'),
          action: { label, icon: 'plus', onPress },
        }}
      />
      {list.items.length > 0 && (
        <Fab label={t('inbox.message')} accessibilityLabel={label} onPress={onPress} />
      )}
    </>
  );
}
