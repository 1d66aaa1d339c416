import { SkeletonForm } from './SkeletonForm';
import type { ReactNode } from 'react';

import type { QueryState } from '../../hooks/useCachedQuery';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { SkeletonList } from './SkeletonList';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The title while there is no data. */
  title: string;
  /** Gives the skeleton the shape of fields, not of rows. */
  isForm?: boolean;
  /** Renders the whole screen from the data. */
  children(data: Data): ReactNode;
}

/** Shows the loading, error, offline and deleted states of a screen that needs one response. */
export function QueryScreen<Data>({ query, title, isForm, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <ScrollContent>
        {query.error ? (
          <ErrorState error={query.error} onRetry={() => void query.refresh()} />
        ) : isForm ? (
          <SkeletonForm />
        ) : (
          <SkeletonList rowCount={4} />
        )}
      </ScrollContent>
    </Screen>
  );
}
