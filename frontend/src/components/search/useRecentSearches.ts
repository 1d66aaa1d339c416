import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { foldText } from '../../utils/text';

const MAX_QUERY_COUNT = 8;

interface RecentSearches {
  queries: string[];
  addQuery(query: string): void;
  clearQueries(): void;
}

/** Keeps the latest queries on the phone, as a JSON array, until the user signs out. */
export function useRecentSearches(): RecentSearches {
  const key = `${useWorkspace().storagePrefix}recentSearches`;
  const [queries, setQueries] = useState<string[]>([]);

  useEffect(() => {
    void AsyncStorage.getItem(key).then((text) => setQueries(JSON.parse(text ?? '[]')));
  }, [key]);

  function saveQueries(next: string[]): void {
    setQueries(next);
    void AsyncStorage.setItem(key, JSON.stringify(next));
  }

  return {
    queries,
    addQuery(query) {
      const others = queries.filter((each) => foldText(each) !== foldText(query));
      saveQueries([query, ...others].slice(0, MAX_QUERY_COUNT));
    },
    clearQueries: () => saveQueries([]),
  };
}
