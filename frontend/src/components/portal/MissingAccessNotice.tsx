import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Contact } from '../../services/generated/api';
import { Notice } from '../common/Notice';
import { usePortalAccess } from './usePortalAccess';

/** Renders only while `contact` has no portal invitation, and offers to send one. */
export function MissingAccessNotice({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, inviteClient } = usePortalAccess(contact);
  if (query.data?.status !== 'none') return null;
  const action = contact.email
    ? { label: t('portal.access.inviteShort'), onPress: inviteClient }
    : {
        label: t('portal.access.addEmail'),
        onPress: () => navigation.navigate('ContactForm', { id: contact.id }),
      };
  return (
    <Notice
      tone="warning"
      icon="account-key-outline"
      message={t('portal.hub.notInvited')}
      action={action}
    />
  );
}
