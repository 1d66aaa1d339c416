import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useMailbox } from './useMailbox';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppNavigation } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { Notice } from '../common/Notice';

interface DeliveryNoticeProps {
  channel: 'email' | 'sms';
  address: string;
}

/** Says, before the user writes, why a message on this channel would be refused. */
export function DeliveryNotice({ channel, address }: DeliveryNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction } = useOnlineAction();
  const [deleteSuppression] = api.useSuppressionsDestroyMutation();
  const mailbox = useMailbox().data;
  const query = useCachedQuery(
    api.endpoints.suppressionsList,
    address ? { search: address } : skipToken,
  );
  const suppression = query.data?.results.find((each) => each.address === address);

  if (mailbox && !(channel === 'email' ? mailbox.emailAddress : mailbox.smsNumber)) {
    const action = { label: t('inbox.setUp'), onPress: () => navigation.navigate('Mailbox') };
    return <Notice tone="warning" message={t(`inbox.noProvider.${channel}`)} action={action} />;
  }
  if (!address) return <Notice tone="warning" message={t(`inbox.noAddress.${channel}`)} />;
  if (!suppression) return null;
  const allowEmail = () => void runAction(() => deleteSuppression({ id: suppression.id }).unwrap());
  return (
    <Notice
      tone="warning"
      message={t(`inbox.suppressed.${channel}`)}
      action={
        channel === 'email' ? { label: t('inbox.allowAgain'), onPress: allowEmail } : undefined
      }
    />
  );
}
