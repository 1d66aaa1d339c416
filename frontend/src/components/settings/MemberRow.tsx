import { toMemberOption } from '../form/MemberField';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembers } from '../../hooks/useMembers';
import type { Member } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { listRoleOptions, type StaffRole } from './options';
import { useMemberActions } from './useMemberActions';

interface MemberRowProps {
  member: Member;
}

function MemberDetails({ member }: MemberRowProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="secondary">{member.email}</Text>
      {member.hasTwoStep && (
        <View style={styles.twoStep}>
          <Icon name="shield-check" color="success" size={14} />
          <Text variant="secondary" color="success" style={layout.fill}>
            {t('twoStep.memberHasIt')}
          </Text>
        </View>
      )}
    </>
  );
}

export function MemberRow({ member }: MemberRowProps) {
  const { t } = useTranslation();
  const { user, role } = useWorkspace();
  const { members } = useMembers();
  const actions = useMemberActions(member);
  const menu = useDisclosure();
  const roleSheet = useDisclosure();
  const successorSheet = useDisclosure();
  const isSelf = member.userId === user.id;
  const isInvited = member.status === 'invited';
  const canManage = role === 'owner' || (role === 'admin' && member.role !== 'owner');
  const name = isSelf
    ? t('settings.members.you', { name: member.displayName })
    : member.displayName;
  const roleName = t(`common.roles.${member.role}`);
  const successors = members
    .filter(({ id, status }) => id !== member.id && status === 'active')
    .map(toMemberOption);
  return (
    <>
      <ListRow
        title={isInvited ? member.email : name}
        titleLines={isInvited ? 0 : 2}
        subtitle={isInvited ? roleName : <MemberDetails member={member} />}
        leading={<Avatar name={member.displayName} />}
        trailing={
          isInvited ? (
            <Pill tone="warning" label={t('settings.members.invited')} />
          ) : (
            <Pill tone={member.role === 'owner' ? 'violet' : 'neutral'} label={roleName} />
          )
        }
        onPress={canManage || isSelf ? menu.open : undefined}
      />
      <MenuSheet {...menu.props} title={member.displayName}>
        {canManage && (
          <MenuRow
            icon="account-cog-outline"
            title={t('settings.members.changeRole')}
            subtitle={roleName}
            onPress={roleSheet.open}
          />
        )}
        {isInvited && (
          <MenuRow
            icon="email-sync-outline"
            title={t('settings.members.resend')}
            onPress={actions.resendInvitation}
          />
        )}
        {role === 'owner' && !isSelf && !isInvited && (
          <MenuRow
            icon="crown-outline"
            title={t('settings.members.transfer')}
            onPress={actions.transferOwnership}
          />
        )}
        <MenuRow
          isDestructive
          icon={isSelf ? 'exit-to-app' : 'account-remove-outline'}
          title={t(isSelf ? 'settings.members.leave' : 'settings.members.remove')}
          onPress={isSelf ? actions.leaveOrganization : successorSheet.open}
        />
      </MenuSheet>
      <OptionSheet
        {...roleSheet.props}
        title={t('settings.members.role')}
        options={listRoleOptions(role, t)}
        value={member.role as StaffRole}
        onSelect={actions.changeRole}
      />
      <OptionSheet
        {...successorSheet.props}
        title={t('settings.members.successorTitle', { name: member.displayName })}
        options={successors}
        onSelect={actions.removeMember}
      />
    </>
  );
}

const styles = StyleSheet.create({
  twoStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
