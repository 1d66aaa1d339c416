import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useMembers } from '../../hooks/useMembers';
import {
  type Member,
  useMembersDestroyMutation,
  useMembersInvitationCreateMutation,
  useMembersOwnershipCreateMutation,
  useMembersPartialUpdateMutation,
  useOrganizationLeaveCreateMutation,
} from '../../services/generated/api';
import type { StaffRole } from './options';

export function useMemberActions({ id, displayName: name, userId }: Member) {
  const { t } = useTranslation();
  const session = useSession();
  const { organization, user } = useWorkspace();
  const { getName } = useMembers();
  const { runAction, runConfirmed } = useConfirmedAction();
  const [updateMember] = useMembersPartialUpdateMutation();
  const [destroyMember] = useMembersDestroyMutation();
  const [createInvitation] = useMembersInvitationCreateMutation();
  const [createOwnership] = useMembersOwnershipCreateMutation();
  const [createDeparture] = useOrganizationLeaveCreateMutation();
  return {
    changeRole(role: StaffRole): void {
      const saveRole = () =>
        updateMember({ id, patchedMemberRoleRequest: { role } })
          .unwrap()
          .then(session.refreshAccount);
      const values = { name, role: t(`common.roles.${role}`) };
      const question = {
        title: t('settings.members.roleTitle', values),
        message: t(`settings.roleDescriptions.${role}`),
        confirmLabel: t('settings.members.changeRole'),
      };
      // The user may be unable to reverse these two changes.
      const needsConfirmation = role === 'owner' || userId === user.id;
      const message = t('settings.members.roleChanged');
      void (needsConfirmation
        ? runConfirmed(question, saveRole, message)
        : runAction(saveRole, message));
    },
    resendInvitation(): void {
      void runAction(() => createInvitation({ id }).unwrap(), t('settings.members.invitationSent'));
    },
    transferOwnership(): void {
      void runConfirmed(
        {
          title: t('settings.members.transferTitle', { name }),
          message: t('settings.members.transferMessage'),
          confirmLabel: t('settings.members.transferConfirm'),
        },
        () => createOwnership({ id }).unwrap().then(session.refreshAccount),
        t('settings.members.transferred', { name }),
      );
    },
    removeMember(successorId: string): void {
      void runConfirmed(
        {
          title: t('settings.members.removeTitle', { name }),
          message: t('settings.members.removeMessage', { successor: getName(successorId) }),
          confirmLabel: t('common.remove'),
        },
        () => destroyMember({ id, successorId }).unwrap(),
        t('settings.members.removed', { name }),
      );
    },
    leaveOrganization(): void {
      void runConfirmed(
        {
          title: t('settings.members.leaveTitle', { name: organization.name }),
          message: t('settings.members.leaveMessage'),
          confirmLabel: t('settings.members.leaveConfirm'),
        },
        () => createDeparture().unwrap().then(session.refreshAccount),
      );
    },
  };
}
