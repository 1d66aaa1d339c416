import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { api, type Contact } from '../../services/generated/api';

export function usePortalAccess(contact: Contact) {
  const { id } = contact;
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.contactsPortalInvitationRetrieve, { id });
  const [createInvitation, { isLoading }] = api.useContactsPortalInvitationCreateMutation();
  const [deleteInvitation] = api.useContactsPortalInvitationDestroyMutation();
  const { runAction, runConfirmed } = useConfirmedAction();
  const invitedEmail = query.data?.email ?? '';
  const lossMessage = t('portal.access.lossMessage', { email: invitedEmail });

  function inviteClient(): void {
    const sendInvitation = () => createInvitation({ id }).unwrap();
    const successMessage = t('portal.access.invitationSent');
    const question = {
      title: t('portal.access.replaceTitle', { email: contact.email }),
      message: lossMessage,
      confirmLabel: t('portal.access.inviteShort'),
    };
    void (['', contact.email].includes(invitedEmail)
      ? runAction(sendInvitation, successMessage)
      : runConfirmed(question, sendInvitation, successMessage));
  }

  function revokeAccess(): void {
    const question = {
      title: t('portal.access.revokeTitle'),
      message: lossMessage,
      confirmLabel: t('portal.access.revoke'),
    };
    void runConfirmed(
      question,
      () => deleteInvitation({ id }).unwrap(),
      t('portal.access.revoked'),
    );
  }

  return { query, isInviting: isLoading, inviteClient, revokeAccess };
}
