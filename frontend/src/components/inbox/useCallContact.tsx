import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { useAppNavigation } from '../../navigation/routes';
import type { Contact } from '../../services/generated/api';
import { getCallUrl } from '../../utils/links';
import { formatPhone } from '../../utils/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMailbox } from './useMailbox';
import { useOpenUrl } from '../../hooks/useOpenUrl';

interface CallContact {
  startCall(): void;
  /** Render it: it asks which line to call from, where there is a choice. */
  callSheet: ReactElement;
}

/** Calls by the phone's dialer or through the provider, and then asks to log the call. */
export function useCallContact(contact: Contact | undefined): CallContact {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const sheet = useDisclosure();
  const businessNumber = useMailbox().data?.smsNumber;
  const { id: contactId = '', phone = '', displayName: name = '' } = contact ?? {};

  function openDialer(): void {
    openUrl(getCallUrl(phone));
    // The form is waiting when the user returns from the call.
    navigation.navigate('CallForm', { contactId });
  }

  return {
    startCall: businessNumber ? sheet.open : openDialer,
    callSheet: (
      <MenuSheet {...sheet.props} title={t('inbox.calls.callName', { name })}>
        <MenuRow
          icon="cellphone"
          title={t('inbox.calls.fromPhone')}
          subtitle={t('inbox.calls.fromPhoneHelp')}
          onPress={openDialer}
        />
        <MenuRow
          icon="deskphone"
          title={t('inbox.calls.fromBusiness')}
          subtitle={t('inbox.calls.fromBusinessHelp', {
            number: formatPhone(businessNumber ?? ''),
          })}
          onPress={() => navigation.navigate('Dial', { contactId })}
        />
      </MenuSheet>
    ),
  };
}
