import { useAppNavigation } from '../../navigation/routes';
import type { Contact } from '../../services/generated/api';
import { getEmailUrl, getTextUrl } from '../../utils/links';
import { useMailbox } from './useMailbox';
import { useOpenUrl } from '../../hooks/useOpenUrl';

/** Returns a function that opens the composer or, without a provider, the phone's own app. */
export function useMessageContact(contact: Contact): (channel: 'email' | 'sms') => void {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const mailbox = useMailbox().data;
  return (channel) => {
    const isEmail = channel === 'email';
    if (isEmail ? mailbox?.emailAddress : mailbox?.smsNumber) {
      navigation.navigate('NewMessage', { contactId: contact.id, channel });
    } else {
      openUrl(isEmail ? getEmailUrl(contact.email) : getTextUrl(contact.phone));
    }
  };
}
