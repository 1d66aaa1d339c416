import { hasRowsOrError } from '../../hooks/usePagedList';
import { getCountOptions } from '../../utils/plurals';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordList } from '../../hooks/useRecordList';
import { contactsResource } from '../../resources/contacts';
import { api, type Contact } from '../../services/generated/api';
import { BulkActionBar } from '../bulkActions/BulkActionBar';
import { BulkProgress } from '../bulkActions/BulkProgress';
import { SelectableContactRow, SelectionProvider } from '../bulkActions/SelectableContactRow';
import { SelectAllChip } from '../bulkActions/SelectAllChip';
import {
  buildSelectionBody,
  countSelected,
  EMPTY_SELECTION,
  FULL_SELECTION,
} from '../bulkActions/selection';
import { useSelection } from '../bulkActions/useSelection';
import type { EmptyStateProps } from '../common/EmptyState';
import type { FabProps } from '../common/Fab';
import type { IconButtonProps } from '../common/IconButton';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { OptionSheet } from '../common/OptionSheet';
import { PagedList } from '../common/PagedList';
import { Screen, type ScreenProps } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { type ContactFilterValues, mergeFilterValues } from '../filters/filterValues';

const ORDERINGS = [
  { value: '-score', labelKey: 'contacts.sort.score', icon: 'fire' },
  { value: 'name', labelKey: 'contacts.sort.name', icon: 'sort-alphabetical-variant' },
  { value: '-updatedAt', labelKey: 'contacts.sort.recent', icon: 'history' },
] as const;

const renderRow = (contact: Contact) => <SelectableContactRow contact={contact} />;

interface ContactBrowserProps {
  title: string;
  filters: ContactFilterValues;
  empty: EmptyStateProps;
  filterAction?: IconButtonProps;
  chips?: ReactNode;
  /** Further MenuRows. */
  menuRows?: ReactNode;
  fab?: FabProps;
  /** Pass it while the user's own filter is active. */
  onClearFilters?: (() => void) | false;
}

/** A screen that lists the contacts that match `filters`, with search, sorting and selection. */
export function ContactBrowser(props: ContactBrowserProps) {
  const { title, filters, onClearFilters } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [ordering, setOrdering] = useState<(typeof ORDERINGS)[number]['value']>('-score');
  const sortSheet = useDisclosure();
  const menu = useDisclosure();
  const selectionState = useSelection();
  const { selection, setSelection } = selectionState;
  const query = search.trim() || filters.search;
  const list = useRecordList(contactsResource, { ...filters, ordering, search: query ?? '' });
  const count = useCachedQuery(api.endpoints.contactsCountRetrieve, filters).data?.count;
  const matchFilters = mergeFilterValues(filters, { search: query });
  const isQuerySettled = useDebouncedValue(query) === query;
  const matchCount = api.endpoints.contactsCountRetrieve.useQuery(
    selection && isQuerySettled ? matchFilters : skipToken,
  ).currentData?.count;
  const selectedCount = selection ? countSelected(selection, matchCount ?? 0) : 0;
  const isFiltered = search !== '' || Boolean(onClearFilters);
  const hasControls = isFiltered || list.isLoading || hasRowsOrError(list);
  const endSelection = () => setSelection(undefined);

  function changeSearch(text: string): void {
    setSearch(text);
    if (selection?.isAll) setSelection(EMPTY_SELECTION);
  }

  function clearFilters(): void {
    changeSearch('');
    if (onClearFilters) onClearFilters();
  }

  const modeProps: ScreenProps = selection
    ? {
        title: t('contacts.bulk.selected', getCountOptions(selectedCount)),
        actions: [{ icon: 'close', label: t('contacts.bulk.stop'), onPress: endSelection }],
        footer: (
          <BulkActionBar
            body={buildSelectionBody(selection, matchFilters)}
            count={selectedCount}
            onDone={endSelection}
          />
        ),
      }
    : {
        title,
        actions: [
          hasControls && props.filterAction,
          hasControls && { icon: 'sort', label: t('contacts.sort.title'), onPress: sortSheet.open },
          (hasControls || Boolean(props.menuRows)) && {
            icon: 'dots-vertical',
            label: t('common.moreActions'),
            onPress: menu.open,
          },
        ],
        // A contact can be added while the list is unavailable.
        fab: hasControls && props.fab,
      };

  return (
    <Screen
      {...modeProps}
      subtitle={count ? t('contacts.count', getCountOptions(count)) : undefined}
      headerContent={
        hasControls && (
          <SearchField value={search} placeholder={t('contacts.search')} onChange={changeSearch} />
        )
      }
    >
      <BulkProgress />
      {selection ? (
        <SelectAllChip
          matchCount={matchCount}
          isSelected={selection.isAll && selection.ids.length === 0}
          onChange={(isAll) => setSelection(isAll ? FULL_SELECTION : EMPTY_SELECTION)}
        />
      ) : (
        hasControls && props.chips
      )}
      <SelectionProvider value={selectionState}>
        <PagedList
          key={JSON.stringify([filters, ordering])}
          list={list}
          renderRow={renderRow}
          onClearFilters={isFiltered && clearFilters}
          empty={props.empty}
        />
      </SelectionProvider>
      <OptionSheet
        {...sortSheet.props}
        title={t('contacts.sort.title')}
        options={ORDERINGS.map((option) => ({ ...option, label: t(option.labelKey) }))}
        value={ordering}
        onSelect={setOrdering}
      />
      <MenuSheet {...menu.props} title={title}>
        {list.items.length > 0 && (
          <MenuRow
            icon="checkbox-multiple-marked-outline"
            title={t('contacts.bulk.select')}
            onPress={() => setSelection(EMPTY_SELECTION)}
          />
        )}
        {props.menuRows}
      </MenuSheet>
    </Screen>
  );
}
