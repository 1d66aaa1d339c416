import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { type Disclosure, useDisclosure } from '../../hooks/useDisclosure';
import { useRecordActions } from '../../hooks/useRecordActions';
import { savedFiltersResource } from '../../resources/savedFilters';
import type { SavedFilter } from '../../services/generated/api';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { Sheet } from '../common/Sheet';
import { FilterNameSheet } from './FilterNameSheet';
import { type ContactFilterValues, hasFilterValues } from './filterValues';

interface SavedFilterRowProps {
  savedFilter: SavedFilter;
  /** The values that the list has now. */
  values: ContactFilterValues;
  onApply(values: ContactFilterValues): void;
}

function SavedFilterRow({ savedFilter, values, onApply }: SavedFilterRowProps) {
  const { name, filters } = savedFilter;
  const { t } = useTranslation();
  const { updateRecord, deleteRecord } = useRecordActions(savedFiltersResource);
  const menu = useDisclosure();
  const nameSheet = useDisclosure();
  const isActive = isEqual(filters, values);
  const replaceValues = () =>
    updateRecord(savedFilter, { filters: values }, { undoMessage: t('contacts.filters.replaced') });
  return (
    <>
      <ListRow
        title={name}
        leading={<IconTile icon="bookmark-outline" />}
        isSelected={isActive}
        trailingControl={
          <IconButton
            icon="dots-vertical"
            label={t('common.actionsFor', { name })}
            onPress={menu.open}
          />
        }
        onPress={() => onApply(filters)}
      />
      <MenuSheet {...menu.props} title={name}>
        <MenuRow
          icon="pencil-outline"
          title={t('contacts.filters.rename')}
          onPress={nameSheet.open}
        />
        {!isActive && hasFilterValues(values) && (
          <MenuRow
            icon="filter-variant"
            title={t('contacts.filters.replace')}
            onPress={replaceValues}
          />
        )}
        <MenuRow
          icon="delete-outline"
          title={t('common.delete')}
          isDestructive
          onPress={() => deleteRecord(savedFilter, t('contacts.filters.deleted'))}
        />
      </MenuSheet>
      <FilterNameSheet {...nameSheet.props} values={filters} savedFilter={savedFilter} />
    </>
  );
}

type SavedFiltersSheetProps = Disclosure['props'] &
  Omit<SavedFilterRowProps, 'savedFilter'> & { savedFilters: SavedFilter[]; onCreate(): void };

export function SavedFiltersSheet(props: SavedFiltersSheetProps) {
  const { savedFilters, values, onApply, onCreate, ...sheetProps } = props;
  const { t } = useTranslation();

  function applyValues(filters: ContactFilterValues): void {
    sheetProps.onClose();
    onApply(filters);
  }

  function createFilter(): void {
    sheetProps.onClose();
    onCreate();
  }

  return (
    <Sheet {...sheetProps} title={t('contacts.filters.saved')}>
      {savedFilters.map((savedFilter) => (
        <SavedFilterRow key={savedFilter.id} {...{ savedFilter, values }} onApply={applyValues} />
      ))}
      {savedFilters.length === 0 && (
        <EmptyState
          isCompact
          icon="bookmark-outline"
          title={t('contacts.filters.emptyTitle')}
          message={t('contacts.filters.emptyMessage')}
          action={{
            label: t('contacts.filters.title'),
            icon: 'filter-variant',
            onPress: createFilter,
          }}
        />
      )}
    </Sheet>
  );
}
