import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { ADMIN_ROLES } from '../../utils/roles';
import { Notice } from '../common/Notice';
import { useMailbox } from './useMailbox';

interface MissingProviderNoticeProps {
  channel: 'email' | 'sms';
  /** A sentence appended to the message. */
  hint?: string;
}

/** Renders only when `channel` has no provider. An admin gets a link to the provider's form. */
export function MissingProviderNotice({ channel, hint }: MissingProviderNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useWorkspace();
  const mailbox = useMailbox().data;
  if (!mailbox || (channel === 'email' ? mailbox.emailAddress : mailbox.smsNumber)) return null;
  const action = {
    label: t('finance.send.setUp'),
    onPress: () => navigation.navigate('ProviderForm', { kind: channel }),
  };
  return (
    <Notice
      tone="warning"
      message={[t(`inbox.noProvider.${channel}`), hint].filter(Boolean).join(' ')}
      action={ADMIN_ROLES.includes(role) ? action : undefined}
    />
  );
}
