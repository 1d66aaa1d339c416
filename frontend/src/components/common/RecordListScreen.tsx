import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasRowsOrError } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';
import type { BaseRecord, Resource } from '../../store/resource';
import type { EmptyStateProps } from './EmptyState';
import type { FabProps } from './Fab';
import { PagedList } from './PagedList';
import { Screen, type ScreenProps } from './Screen';
import { SearchField } from './SearchField';

interface RecordListScreenProps<Item extends BaseRecord, Params, Body> {
  resource: Resource<Item, Params, Body>;
  title: string;
  actions?: ScreenProps['actions'];
  /** The create button, which floats over the rows or sits in the empty state. */
  fab: FabProps;
  empty: Omit<EmptyStateProps, 'action'>;
  renderRow(record: Item): ReactNode;
}

/** A screen that lists a whole resource, with a search field and no other filter. */
export function RecordListScreen<Item extends BaseRecord, Params extends { search?: string }, Body>(
  props: RecordListScreenProps<Item, Params, Body>,
) {
  const { resource, title, actions, fab, empty, renderRow } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const list = useRecordList(resource, { search: search.trim() } as Params);
  const hasControls = search !== '' || list.isLoading || hasRowsOrError(list);
  return (
    <Screen
      title={title}
      actions={actions}
      headerContent={
        hasControls && (
          <SearchField value={search} placeholder={t('common.search')} onChange={setSearch} />
        )
      }
      fab={hasControls && fab}
    >
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          ...empty,
          action: { label: fab.accessibilityLabel, icon: 'plus', onPress: fab.onPress },
        }}
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
    </Screen>
  );
}
