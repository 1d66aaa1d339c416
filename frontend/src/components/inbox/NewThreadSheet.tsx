import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembers } from '../../hooks/useMembers';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppNavigation } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { TEAM_ROLES } from '../../utils/roles';
import { Avatar } from '../common/Avatar';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { OptionSheet } from '../common/OptionSheet';
import { RecordSheet } from '../common/RecordSheet';
import type { SheetProps } from '../common/Sheet';
import { CONTACT_CHOICE } from '../contacts/ContactField';

export function NewThreadSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, role } = useWorkspace();
  const { runAction } = useOnlineAction();
  const [createThread] = api.useThreadsCreateMutation();
  const contactSheet = useDisclosure();
  const memberSheet = useDisclosure();
  const memberOptions = useMembers()
    .members.filter((member) => member.userId !== user.id)
    .map((member) => ({
      value: member.userId,
      label: member.displayName,
      description: t(`common.roles.${member.role}`),
      leading: <Avatar name={member.displayName} />,
    }));

  async function openDirectThread(userId: string): Promise<void> {
    const threadInputRequest = { channel: 'chat' as const, participantIds: [userId] };
    const { id } = await createThread({ threadInputRequest }).unwrap();
    navigation.navigate('Thread', { id });
  }

  return (
    <>
      <MenuSheet {...props} title={t('inbox.newMessage')}>
        {TEAM_ROLES.includes(role) && (
          <MenuRow
            icon="account-outline"
            title={t('inbox.new.contact')}
            subtitle={t('inbox.new.contactHelp')}
            onPress={contactSheet.open}
          />
        )}
        {memberOptions.length > 0 && (
          <MenuRow
            icon="forum-outline"
            title={t('inbox.new.colleague')}
            subtitle={t('inbox.new.colleagueHelp')}
            onPress={memberSheet.open}
          />
        )}
        <MenuRow
          icon="pound"
          title={t('inbox.new.channel')}
          subtitle={t('inbox.new.channelHelp')}
          onPress={() => navigation.navigate('ChannelForm')}
        />
      </MenuSheet>
      <RecordSheet
        {...contactSheet.props}
        {...CONTACT_CHOICE}
        title={t('inbox.new.contact')}
        onSelect={(contact) => navigation.navigate('NewMessage', { contactId: contact.id })}
      />
      <OptionSheet
        {...memberSheet.props}
        title={t('inbox.new.colleague')}
        options={memberOptions}
        onSelect={(userId) => void runAction(() => openDirectThread(userId))}
      />
    </>
  );
}
