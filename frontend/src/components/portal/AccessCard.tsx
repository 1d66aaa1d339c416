import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Contact, PortalAccess } from '../../services/generated/api';
import { addBreakOpportunities } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { AccessPill } from './AccessPill';

interface AccessCardProps {
  contact: Contact;
  access: PortalAccess;
  isInviting: boolean;
  onInvite(): void;
}

export function AccessCard({ contact, access, isInviting, onInvite }: AccessCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, email } = access;
  if (status === 'none') {
    const hasEmail = contact.email !== '';
    const editContact = () => navigation.navigate('ContactForm', { id: contact.id });
    return (
      <Card variant="padded">
        <Text variant="heading" role="heading">
          {t('portal.access.none')}
        </Text>
        <Text color="secondary">
          {hasEmail
            ? t('portal.access.inviteHelp', { email: contact.email })
            : t('portal.access.needsEmail')}
        </Text>
        <Button
          icon={hasEmail ? 'email-fast-outline' : 'pencil-outline'}
          label={t(hasEmail ? 'portal.access.invite' : 'portal.access.addEmail')}
          isLoading={isInviting}
          onPress={hasEmail ? onInvite : editContact}
        />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <ListRow
          title={addBreakOpportunities(email)}
          titleLines={0}
          subtitle={t('portal.access.address')}
          subtitleLines={2}
          leading={<Avatar name={contact.displayName} />}
          trailing={<AccessPill status={status} />}
        />
      </Card>
      {contact.email !== '' && contact.email !== email && (
        <Notice
          tone="warning"
          icon="email-alert-outline"
          message={t('portal.access.emailChanged', { email: contact.email })}
          action={{ label: t('portal.access.inviteShort'), onPress: onInvite }}
        />
      )}
    </>
  );
}
