import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/common/MenuSheet';
import { ContactBrowser } from '../../components/contacts/ContactBrowser';
import { FilterChips } from '../../components/filters/FilterChips';
import { FilterSheet } from '../../components/filters/FilterSheet';
import { type ContactFilterValues, hasFilterValues } from '../../components/filters/filterValues';
import { SavedFiltersSheet } from '../../components/filters/SavedFiltersSheet';
import { Slot } from '../../features/Slot';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { savedFiltersResource } from '../../resources/savedFilters';

export default function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [values, setValues] = useState<ContactFilterValues>({});
  const savedFilters = useRecordList(savedFiltersResource, { limit: 200 }).items;
  const filterSheet = useDisclosure();
  const savedFiltersSheet = useDisclosure();
  const isFiltered = hasFilterValues(values);
  const addContact = () => navigation.navigate('ContactForm');

  return (
    <>
      <ContactBrowser
        title={t('contacts.title')}
        filters={values}
        filterAction={{
          icon: isFiltered ? 'filter-check' : 'filter-variant',
          label: t('contacts.filters.title'),
          onPress: filterSheet.open,
        }}
        chips={
          <FilterChips
            {...{ values, savedFilters }}
            onChange={setValues}
            onEdit={filterSheet.open}
          />
        }
        menuRows={
          <>
            <MenuRow
              icon="bookmark-outline"
              title={t('contacts.filters.saved')}
              onPress={savedFiltersSheet.open}
            />
            <Slot name="contactsMenu" props={{}} />
          </>
        }
        fab={{
          label: t('contacts.contact'),
          accessibilityLabel: t('contacts.add'),
          onPress: addContact,
        }}
        empty={{
          icon: 'account-multiple-plus-outline',
          title: t('contacts.emptyTitle'),
          message: t('contacts.emptyMessage'),
          action: { label: t('contacts.add'), icon: 'plus', onPress: addContact },
          children: <Slot name="contactsEmptyAction" props={{}} />,
        }}
        onClearFilters={isFiltered && (() => setValues({}))}
      />
      <FilterSheet {...filterSheet.props} values={values} onApply={setValues} />
      <SavedFiltersSheet
        {...savedFiltersSheet.props}
        {...{ values, savedFilters }}
        onApply={setValues}
        onCreate={filterSheet.open}
      />
    </>
  );
}
