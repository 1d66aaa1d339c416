import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { ContactSummaryRow } from '../../components/duplicates/ContactSummaryRow';
import { useRecord } from '../../hooks/useRecord';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';

export default function MergeSourceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useRouteParams<'MergeSource'>();
  const [search, setSearch] = useState('');
  const list = useRecordList(contactsResource, { ordering: '-updatedAt', search: search.trim() });
  return (
    <Screen
      title={t('duplicates.chooseSource')}
      subtitle={useRecord(contactsResource, id).data?.displayName}
      headerContent={
        <SearchField value={search} placeholder={t('contacts.search')} onChange={setSearch} />
      }
    >
      <PagedList
        list={{ ...list, items: list.items.filter((contact) => contact.id !== id) }}
        renderRow={(contact) => (
          <ContactSummaryRow
            contact={contact}
            hasChevron
            onPress={() => navigation.replace('Merge', { id, sourceId: contact.id })}
          />
        )}
        empty={{
          icon: 'account-multiple-outline',
          title: t('duplicates.noOtherContacts'),
          message: t('duplicates.noOtherContactsMessage'),
        }}
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
    </Screen>
  );
}
