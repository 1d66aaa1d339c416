import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppNavigation } from '../../navigation/routes';
import { toApiError } from '../../services/apiError';
import { api } from '../../services/generated/api';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { IconTile } from '../common/IconTile';
import { Section } from '../common/Section';
import { SkeletonList } from '../common/SkeletonList';
import { ResultGroup } from './ResultGroup';
import { ResultRow } from './ResultRow';
import type { ResultType } from './resultTypes';

const SINGLE_TYPE_LIMIT = 50;

interface ServerResultsProps {
  query: string;
  type: ResultType | undefined;
  onOpen(): void;
  onTypeChange(type: ResultType | undefined): void;
}

/** The previous results stay on screen while those of a new `query` load. */
export function ServerResults({ query, type, onOpen, onTypeChange }: ServerResultsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sentQuery = useDebouncedValue(query);
  const { data, error, isFetching, refetch } = api.endpoints.searchRetrieve.useQuery(
    { query: sentQuery, type, limit: type && SINGLE_TYPE_LIMIT },
    { refetchOnMountOrArgChange: true },
  );
  const isPending = isFetching || sentQuery !== query;

  function openCompany(name: string): void {
    onOpen();
    navigation.navigate('Company', { name });
  }

  if (error) return <ErrorState error={toApiError(error)} onRetry={async () => refetch()} />;
  if (!data || (isPending && data.groups.length === 0)) return <SkeletonList rowCount={5} />;
  if (data.groups.length === 0) {
    const searchAll = () => onTypeChange(undefined);
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.noMatches')}
        message={t('home.search.noMatches', { query })}
        action={type && { label: t('common.clearFilters'), variant: 'tonal', onPress: searchAll }}
      />
    );
  }
  return (
    <>
      {data.companies.length > 0 && (
        <Section title={t('home.search.companies')}>
          <Card>
            {data.companies.map((name) => (
              <ResultRow
                key={name}
                query={query}
                leading={<IconTile icon="domain" tone="violet" />}
                title={name}
                onPress={() => openCompany(name)}
              />
            ))}
          </Card>
        </Section>
      )}
      {data.groups.map((group) => (
        <ResultGroup
          key={group.type}
          {...{ group, query, onOpen }}
          onShowMore={type ? undefined : () => onTypeChange(group.type)}
        />
      ))}
    </>
  );
}
