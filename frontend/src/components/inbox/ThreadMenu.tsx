import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembers } from '../../hooks/useMembers';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { getThreadTitle, threadsResource } from '../../resources/threads';
import { api, type Thread } from '../../services/generated/api';
import { ADMIN_ROLES, TEAM_ROLES } from '../../utils/roles';
import { Avatar } from '../common/Avatar';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { type Option, OptionSheet } from '../common/OptionSheet';
import type { SheetProps } from '../common/Sheet';
import FinanceMenuRows from '../finance/FinanceMenuRows';

interface ThreadMenuProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  thread: Thread;
}

export function ThreadMenu({ thread, ...sheetProps }: ThreadMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useWorkspace();
  const { members, getName } = useMembers();
  const { updateRecord, deleteRecord } = useRecordActions(threadsResource);
  const { runAction } = useOnlineAction();
  const [markUnread] = api.useThreadsUnreadCreateMutation();
  const assigneeSheet = useDisclosure();
  const { id, contactId } = thread;
  const assigneeOptions: Option<string | null>[] = [
    ...members
      .filter((member) => TEAM_ROLES.includes(member.role))
      .map(({ userId, displayName }) => ({
        value: userId,
        label: displayName,
        leading: <Avatar name={displayName} />,
      })),
    { value: null, label: t('inbox.nobody'), leading: <Avatar name="" /> },
  ];

  async function goBackOnSuccess(action: Promise<boolean>): Promise<void> {
    if (await action) navigation.goBack();
  }

  const closeThread = () =>
    updateRecord(thread, { status: 'closed' }, { undoMessage: t('inbox.closed') });

  return (
    <>
      <MenuSheet {...sheetProps} title={getThreadTitle(thread)}>
        {contactId && (
          <MenuRow
            icon="account-outline"
            title={t('inbox.viewContact')}
            onPress={() => navigation.navigate('Contact', { id: contactId })}
          />
        )}
        {contactId && TEAM_ROLES.includes(role) && (
          <>
            <MenuRow
              icon="calendar-plus"
              title={t('scheduling.meeting.schedule')}
              onPress={() => navigation.navigate('MeetingForm', { contactId })}
            />
            <FinanceMenuRows contact={{ id: contactId }} />
          </>
        )}
        {thread.kind === 'external' && (
          <>
            <MenuRow
              icon="account-arrow-right-outline"
              title={t('inbox.assign')}
              subtitle={getName(thread.assigneeId) || t('inbox.nobody')}
              onPress={assigneeSheet.open}
            />
            {thread.status === 'open' ? (
              <MenuRow
                icon="check-circle-outline"
                title={t('inbox.close')}
                onPress={() => goBackOnSuccess(closeThread())}
              />
            ) : (
              <MenuRow
                icon="restore"
                title={t('inbox.reopen')}
                onPress={() => updateRecord(thread, { status: 'open' })}
              />
            )}
          </>
        )}
        {thread.kind === 'team' && (
          <MenuRow
            icon="pencil-outline"
            title={t('inbox.renameChannel')}
            onPress={() => navigation.navigate('ChannelForm', { id })}
          />
        )}
        <MenuRow
          icon="email-mark-as-unread"
          title={t('inbox.markUnread')}
          onPress={() => {
            // Leaving comes first, since an open thread marks itself as read.
            navigation.goBack();
            void runAction(() => markUnread({ id }).unwrap());
          }}
        />
        {ADMIN_ROLES.includes(role) && (
          <MenuRow
            icon="delete-outline"
            title={t('inbox.delete')}
            isDestructive
            onPress={() => goBackOnSuccess(deleteRecord(thread, t('inbox.deleted')))}
          />
        )}
      </MenuSheet>
      <OptionSheet
        {...assigneeSheet.props}
        title={t('inbox.assign')}
        options={assigneeOptions}
        value={thread.assigneeId}
        onSelect={(assigneeId) => void updateRecord(thread, { assigneeId })}
      />
    </>
  );
}
