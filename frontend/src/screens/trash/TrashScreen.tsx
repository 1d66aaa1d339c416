import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { type TrashKind, TrashRow } from '../../components/trash/TrashRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import type { TrashEntry } from '../../services/generated/api';

const KINDS: TrashKind[] = ['contacts', 'deals', 'tasks'];

export default function TrashScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<TrashKind>('contacts');
  const [search, setSearch] = useState('');
  const params = { search: useDebouncedValue(search.trim()) || undefined };
  const list = usePagedList<TrashEntry>(`/trash/${kind}`, params);
  const renderEntry = useCallback(
    (entry: TrashEntry) => <TrashRow key={entry.id} kind={kind} entry={entry} />,
    [kind],
  );
  return (
    <Screen
      title={t('trash.title')}
      subtitle={t('trash.subtitle')}
      headerContent={
        <SearchField value={search} placeholder={t('trash.search')} onChange={setSearch} />
      }
    >
      <ChipRow
        options={KINDS.map((value) => ({ value, label: t(`trash.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <PagedList
        list={list}
        renderRow={renderEntry}
        empty={{
          icon: 'delete-empty-outline',
          title: t(`trash.empty.${kind}`),
          message: t('trash.emptyMessage'),
        }}
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
    </Screen>
  );
}
