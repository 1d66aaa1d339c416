import type { ReactNode } from 'react';

import type { QueryState } from '../../hooks/useCachedQuery';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonChart } from '../common/SkeletonChart';

interface ReportContentProps<Data> {
  query: QueryState<Data>;
  isEmpty(data: Data): boolean;
  empty: EmptyStateProps;
  /** Gives the skeleton vertical bars, not horizontal ones. */
  hasBarChart?: boolean;
  children(data: Data): ReactNode;
}

/** The scrolling body of a report, with its loading, error and empty states. */
export function ReportContent<Data>(props: ReportContentProps<Data>) {
  const { query, isEmpty, empty, hasBarChart, children } = props;
  const { data, error, refresh } = query;

  function renderBody(): ReactNode {
    if (data !== undefined) return isEmpty(data) ? <EmptyState {...empty} /> : children(data);
    if (error) return <ErrorState error={error} onRetry={refresh} />;
    return <SkeletonChart isHorizontal={!hasBarChart} />;
  }

  return <ScrollContent onRefresh={refresh}>{renderBody()}</ScrollContent>;
}
