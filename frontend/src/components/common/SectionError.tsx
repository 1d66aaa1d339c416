import type { ListState } from '../../hooks/usePagedList';
import { ErrorNotice } from './ErrorNotice';

/** Keeps a section whose lists failed from looking empty. Offline, the banner gives the cause. */
export function SectionError({ lists }: { lists: ListState<unknown>[] }) {
  const error = lists.find((list) => list.error)?.error;
  if (!error || error.code === 'offline') return null;
  return <ErrorNotice error={error} onRetry={() => lists.forEach((list) => void list.refresh())} />;
}
