import { useRecordActions } from '../../hooks/useRecordActions';
import { pagesResource } from '../../resources/pages';
import type { Page, PageRequestWrite } from '../../services/generated/api';

/** Returns the function that queues a change to the draft of `page`. */
export function useUpdateDraft(
  page: Page,
): (values: Partial<PageRequestWrite>) => Promise<boolean> {
  const { updateRecord } = useRecordActions(pagesResource);
  return (values) =>
    updateRecord(page, values, { preview: { hasUnpublishedChanges: page.published } });
}
