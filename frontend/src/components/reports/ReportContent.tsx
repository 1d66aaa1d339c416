import type { ReactNode } from 'react';

import type { QueryState } from '../../hooks/useCachedQuery';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonList } from '../common/SkeletonList';

interface ReportContentProps<Data> {
  query: QueryState<Data>;
  isEmpty(data: Data): boolean;
  empty: EmptyStateProps;
  children(data: Data): ReactNode;
}

/** The scrolling body of a report, with its loading, error and empty states. */
export function ReportContent<Data>({ query, isEmpty, empty, children }: ReportContentProps<Data>) {
  const { data, error, refresh } = query;

  function renderBody(): ReactNode {
    if (data !== undefined) return isEmpty(data) ? <EmptyState {...empty} /> : children(data);
    return error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonList rowCount={5} />;
  }

  return <ScrollContent onRefresh={refresh}>{renderBody()}</ScrollContent>;
}
