import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RecordSheet } from '../../components/common/RecordSheet';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Text } from '../../components/common/Text';
import { DeletionCard } from '../../components/settings/DeletionCard';
import { useEraseContact } from '../../components/settings/useEraseContact';
import { useWorkspace } from '../../contexts/WorkspaceContext';

import { useDisclosure } from '../../hooks/useDisclosure';
import { contactsResource } from '../../resources/contacts';
import { ADMIN_ROLES } from '../../utils/roles';

export default function DeletionScreen() {
  const { t } = useTranslation();
  const { user, organization, role, client } = useWorkspace();
  const eraseContact = useEraseContact();
  const contactSheet = useDisclosure();
  return (
    <Screen title={t('settings.deletion.title')}>
      <ScrollContent>
        <DeletionCard subject="account" dueAt={user.deletionDueAt} client={client} />
        {role === 'owner' && (
          <DeletionCard
            subject="organization"
            name={organization.name}
            dueAt={organization.deletionDueAt}
            client={client}
          />
        )}
        {ADMIN_ROLES.includes(role) && (
          <Card variant="padded">
            <Text variant="heading" role="heading">
              {t('settings.erasure.heading')}
            </Text>
            <Text color="secondary">{t('settings.erasure.description')}</Text>
            <Button
              variant="outlined"
              tone="error"
              label={t('settings.erasure.choose')}
              onPress={contactSheet.open}
            />
          </Card>
        )}
      </ScrollContent>
      <RecordSheet
        {...contactSheet.props}
        title={t('settings.erasure.heading')}
        resource={contactsResource}
        params={{}}
        describeRecord={(contact) => ({ subtitle: contact.email || contact.phone })}
        onSelect={(contact) => void eraseContact(contact)}
      />
    </Screen>
  );
}
