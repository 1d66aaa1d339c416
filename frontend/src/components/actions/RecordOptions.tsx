import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { toApiError } from '../../services/apiError';
import { useActionsOptionsListQuery } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { formatPhone } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { SkeletonList } from '../common/SkeletonList';
import type { RecordKind } from './params';

interface RecordOptionsProps {
  kind: RecordKind;
  value: string;
  isClearable: boolean;
  onSelect(id: string, label: string): void;
}

export function RecordOptions({ kind, value, isClearable, onSelect }: RecordOptionsProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useActionsOptionsListQuery(
    { kind, search: useDebouncedValue(search.trim()) },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <>
      <SearchField isOnSurface value={search} onChange={setSearch} />
      <View style={styles.rows}>
        {isClearable && value !== '' && (
          <ListRow icon="close" title={t('common.remove')} onPress={() => onSelect('', '')} />
        )}
        {error ? <ErrorState isCompact error={toApiError(error)} onRetry={refetch} /> : null}
        {!data && !error && <SkeletonList rowCount={3} />}
        {data?.results.length === 0 && (
          <EmptyState isCompact icon="magnify" tone="neutral" title={t('common.noMatches')} />
        )}
        {data?.results.map(({ id, label, detail }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={formatPhone(detail)}
            leading={(kind === 'contact' || kind === 'member') && <Avatar name={label} />}
            isSelected={id === value}
            onPress={() => onSelect(id, label)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
