import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
import { Section } from '../../components/common/Section';
import { CachedResults } from '../../components/search/CachedResults';
import { listResultTypes, type ResultType } from '../../components/search/resultTypes';
import { ServerResults } from '../../components/search/ServerResults';
import { useRecentSearches } from '../../components/search/useRecentSearches';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppSelector } from '../../store/workspaceStore';

export default function SearchScreen() {
  const { t } = useTranslation();
  const types = listResultTypes(useWorkspace().role);
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const recent = useRecentSearches();
  const [text, setText] = useState('');
  const [type, setType] = useState<ResultType>();
  const query = text.trim();

  function recordQuery(): void {
    Keyboard.dismiss();
    recent.addQuery(query);
  }

  function renderContent(): ReactNode {
    if (query && isOnline) {
      return (
        <ServerResults query={query} type={type} onOpen={recordQuery} onTypeChange={setType} />
      );
    }
    if (query && types.includes('contacts')) {
      return <CachedResults query={query} onOpen={recordQuery} />;
    }
    if (query) {
      return (
        <EmptyState icon="cloud-off-outline" tone="neutral" title={t('common.offlineError')} />
      );
    }
    if (recent.queries.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t('home.search.emptyTitle')}
          message={t('home.search.emptyMessage')}
        />
      );
    }
    return (
      <Section
        title={t('home.search.recent')}
        action={{ label: t('contacts.filters.clear'), onPress: recent.clearQueries }}
      >
        <Card>
          {recent.queries.map((each) => (
            <ListRow key={each} icon="history" title={each} onPress={() => setText(each)} />
          ))}
        </Card>
      </Section>
    );
  }

  return (
    <Screen
      title={t('common.search')}
      headerContent={
        <SearchField
          autoFocus
          value={text}
          placeholder={t('home.search.placeholder')}
          onChange={setText}
        />
      }
    >
      {query !== '' && isOnline && (
        <ChipRow<ResultType | 'all'>
          options={[
            { value: 'all', label: t('common.all') },
            ...types.map((value) => ({ value, label: t(`home.search.types.${value}`) })),
          ]}
          value={type ?? 'all'}
          onChange={(value) => setType(value === 'all' ? undefined : value)}
        />
      )}
      <ScrollContent key={type}>{renderContent()}</ScrollContent>
    </Screen>
  );
}
