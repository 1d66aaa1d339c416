import type { ReactNode } from 'react';

import type { QueryState } from '../../hooks/useCachedQuery';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { SkeletonDetail } from './SkeletonDetail';
import { SkeletonForm } from './SkeletonForm';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  /** The title while there is no data. */
  title: string;
  /** Gives the skeleton the shape of fields, not of one record. */
  isForm?: boolean;
  /** The skeleton of content that is neither one record nor a form. */
  skeleton?: ReactNode;
  /** The skeleton of the screen's `headerContent`. It replaces the title while loading. */
  headerSkeleton?: ReactNode;
  /** Renders the whole screen from the data. */
  children(data: Data): ReactNode;
}

/** Shows the loading, error, offline and deleted states of a screen that needs one response. */
export function QueryScreen<Data>(props: QueryScreenProps<Data>) {
  const { query, title, isForm, skeleton, headerSkeleton, children } = props;
  if (query.data !== undefined) return children(query.data);
  const headerContent = !query.error && headerSkeleton;
  return (
    <Screen title={headerContent ? undefined : title} headerContent={headerContent}>
      <ScrollContent>
        {query.error ? (
          <ErrorState error={query.error} onRetry={() => void query.refresh()} />
        ) : (
          (skeleton ?? (isForm ? <SkeletonForm /> : <SkeletonDetail />))
        )}
      </ScrollContent>
    </Screen>
  );
}
