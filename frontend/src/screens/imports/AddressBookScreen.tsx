import { getCountOptions } from '../../utils/plurals';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { PermissionDenied } from '../../components/common/PermissionDenied';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
import { UploadSheet } from '../../components/files/UploadSheet';
import { DeviceContactRow } from '../../components/imports/DeviceContactRow';
import { createCompleteList } from '../../components/imports/importData';
import { useDeviceContacts } from '../../components/imports/useDeviceContacts';
import { useImportUpload } from '../../components/imports/useImportUpload';
import { formatVcards, getDeviceContactName } from '../../components/imports/vcard';
import { useServices } from '../../contexts/ServicesContext';
import type { DeviceContact } from '../../services/addressBook';
import { layout } from '../../styles/layout';
import { includesText } from '../../utils/text';

function getSearchText(contact: DeviceContact): string {
  return [
    getDeviceContactName(contact),
    contact.company,
    ...contact.emails,
    ...contact.phones,
  ].join(' ');
}

export default function AddressBookScreen() {
  const { t } = useTranslation();
  const { addressBook } = useServices();
  const { contacts, isDenied, error, refresh } = useDeviceContacts();
  const { uploads, uploadFile } = useImportUpload('contact');
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const matches = useMemo(
    () => contacts?.filter((contact) => includesText(getSearchText(contact), search)) ?? [],
    [contacts, search],
  );
  const rows = matches.map((contact) => ({ ...contact, isSelected: selectedIds.has(contact.id) }));
  const selectedContacts = contacts?.filter((contact) => selectedIds.has(contact.id)) ?? [];
  const isAllSelected = rows.length > 0 && rows.every((row) => row.isSelected);
  const hasContacts = Boolean(contacts?.length);

  const setSelected = useCallback((ids: string[], isSelected: boolean) => {
    setSelectedIds((currentIds) => {
      const newIds = new Set(currentIds);
      ids.forEach((id) => (isSelected ? newIds.add(id) : newIds.delete(id)));
      return newIds;
    });
  }, []);
  const renderRow = useCallback(
    (row: DeviceContact & { isSelected: boolean }) => (
      <DeviceContactRow
        contact={row}
        isSelected={row.isSelected}
        onToggle={(id) => setSelected([id], !row.isSelected)}
      />
    ),
    [setSelected],
  );
  const createFile = async () =>
    addressBook.createFile(`${t('imports.addressBook')}.vcf`, formatVcards(selectedContacts));

  return (
    <Screen
      title={t('imports.addressBook')}
      subtitle={
        hasContacts ? t('imports.selected', getCountOptions(selectedContacts.length)) : undefined
      }
      headerContent={
        hasContacts && (
          <SearchField value={search} placeholder={t('common.search')} onChange={setSearch} />
        )
      }
      footer={
        hasContacts && (
          <>
            <Button
              variant="outlined"
              label={t(isAllSelected ? 'imports.selectNone' : 'imports.selectAll')}
              disabled={rows.length === 0}
              style={layout.fill}
              onPress={() =>
                setSelected(
                  rows.map((row) => row.id),
                  !isAllSelected,
                )
              }
            />
            <Button
              label={t('imports.continue')}
              disabled={selectedContacts.length === 0}
              style={layout.fill}
              onPress={() => void uploadFile(createFile)}
            />
          </>
        )
      }
    >
      {isDenied ? (
        <ScrollContent>
          <PermissionDenied
            icon="contacts-outline"
            title={t('imports.deniedTitle')}
            message={t('imports.deniedMessage')}
          />
        </ScrollContent>
      ) : (
        <PagedList
          list={{ ...createCompleteList(rows, refresh), isLoading: !contacts && !error, error }}
          renderRow={renderRow}
          onClearFilters={search !== '' && (() => setSearch(''))}
          empty={{
            icon: 'contacts-outline',
            title: t('imports.noDeviceContacts'),
            message: t('imports.noDeviceContactsMessage'),
          }}
        />
      )}
      <UploadSheet uploads={uploads} />
    </Screen>
  );
}
