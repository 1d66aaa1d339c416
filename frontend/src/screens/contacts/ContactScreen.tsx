import { createElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { TabStrip } from '../../components/common/TabStrip';
import { ContactHeader } from '../../components/contacts/ContactHeader';
import { ScoreCard } from '../../components/contacts/ScoreCard';
import { SkeletonContact, SkeletonContactHeader } from '../../components/contacts/SkeletonContact';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { listContributions } from '../../features/registry';
import { Slot } from '../../features/Slot';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import type { Contact } from '../../services/generated/api';

function ContactDetail({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteRecord } = useRecordActions(contactsResource);
  const menu = useDisclosure();
  const tabs = listContributions('contactTabs', useWorkspace().role);
  const [tabKey, setTabKey] = useState<string>('contacts.timeline');
  const tab = tabs.find(({ labelKey }) => labelKey === tabKey);
  const tabOptions = tabs.map(({ labelKey }) => ({ value: labelKey, label: t(labelKey) }));
  const header = (
    <>
      <ScoreCard contact={contact} />
      <TabStrip options={tabOptions} value={tabKey} onChange={setTabKey} />
    </>
  );

  async function deleteContact(): Promise<void> {
    if (await deleteRecord(contact, t('contacts.deleted'))) navigation.goBack();
  }

  return (
    <Screen
      actions={[
        {
          icon: 'pencil-outline',
          label: t('contacts.edit'),
          onPress: () => navigation.navigate('ContactForm', { id: contact.id }),
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      headerContent={<ContactHeader contact={contact} />}
    >
      {tab && createElement(tab.getComponent(), { contact, header })}
      <MenuSheet {...menu.props} title={contact.displayName}>
        <MenuRow
          icon="view-column-outline"
          title={t('deals.add')}
          onPress={() => navigation.navigate('DealForm', { contactId: contact.id })}
        />
        <Slot name="contactMenu" props={{ contact }} />
        <MenuRow
          icon="delete-outline"
          title={t('contacts.delete')}
          isDestructive
          onPress={deleteContact}
        />
      </MenuSheet>
    </Screen>
  );
}

export default function ContactScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useRouteParams<'Contact'>();
  const query = useRecord(contactsResource, id);
  const currentId = query.data?.id;

  // A merged contact's link opens the survivor, whose local edits are stored under its own id.
  useEffect(() => {
    if (currentId && currentId !== id) navigation.setParams({ id: currentId });
  }, [navigation, id, currentId]);

  return (
    <QueryScreen
      headerSkeleton={<SkeletonContactHeader />}
      skeleton={<SkeletonContact />}
      query={query}
      title={t('contacts.contact')}
    >
      {(contact) => <ContactDetail contact={contact} />}
    </QueryScreen>
  );
}
