import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/SkeletonList';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { TabStrip } from '../../components/common/TabStrip';
import { AccessCard } from '../../components/portal/AccessCard';
import { ContactContracts } from '../../components/portal/ContactContracts';
import { ContactPortalFiles } from '../../components/portal/ContactPortalFiles';
import { usePortalAccess } from '../../components/portal/usePortalAccess';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { api, type Contact } from '../../services/generated/api';

function ContactPortal({ contact }: { contact: Contact }) {
  const { id } = contact;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [section, setSection] = useState<'files' | 'contracts'>('files');
  const { query, isInviting, inviteClient, revokeAccess } = usePortalAccess(contact);
  const [getThread] = api.useContactsPortalThreadCreateMutation();
  const { runAction } = useOnlineAction();
  const { copyLink } = useLinkActions();
  const menu = useDisclosure();
  const access = query.data;
  const List = section === 'files' ? ContactPortalFiles : ContactContracts;

  async function openThread(): Promise<void> {
    const { threadId } = await getThread({ id }).unwrap();
    navigation.navigate('Thread', { id: threadId });
  }

  const header = (
    <>
      {access ? (
        <AccessCard {...{ contact, access, isInviting }} onInvite={inviteClient} />
      ) : query.error ? (
        <ErrorNotice error={query.error} onRetry={query.refresh} />
      ) : (
        <SkeletonList rowCount={1} />
      )}
      <Card>
        <ListRow
          title={t('portal.messages')}
          subtitle={t('portal.hub.messagesHelp')}
          leading={<IconTile icon="message-text" />}
          hasChevron
          onPress={() => void runAction(openThread)}
        />
      </Card>
      <TabStrip
        options={[
          { value: 'files', label: t('portal.files') },
          { value: 'contracts', label: t('portal.contracts') },
        ]}
        value={section}
        onChange={setSection}
      />
    </>
  );
  return (
    <Screen
      title={contact.displayName}
      subtitle={t('portal.title')}
      actions={[{ icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open }]}
    >
      <List contactId={id} header={header} />
      <MenuSheet {...menu.props} title={t('portal.title')}>
        <MenuRow
          icon="account-outline"
          title={t('portal.hub.openContact')}
          onPress={() => navigation.navigate('Contact', { id })}
        />
        {access && access.status !== 'none' && (
          <>
            <MenuRow
              icon="link-variant"
              title={t('portal.hub.copyLink')}
              onPress={() => void copyLink(access.webUrl)}
            />
            <MenuRow
              icon="email-fast-outline"
              title={t('portal.access.resend')}
              onPress={inviteClient}
            />
            <MenuRow
              icon="account-cancel-outline"
              title={t('portal.access.revoke')}
              isDestructive
              onPress={revokeAccess}
            />
          </>
        )}
      </MenuSheet>
    </Screen>
  );
}

export default function ContactPortalScreen() {
  const { t } = useTranslation();
  const query = useRecord(contactsResource, useRouteParams<'ContactPortal'>().id);
  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={2} rowCounts={[3]} />}
      query={query}
      title={t('portal.title')}
    >
      {(contact) => <ContactPortal contact={contact} />}
    </QueryScreen>
  );
}
