import { getCountOptions } from '../../utils/plurals';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { api, type BulkAction } from '../../services/generated/api';
import { useAppDispatch } from '../../store/workspaceStore';
import { joinDetails } from '../../utils/text';

interface BulkResult {
  /** Refreshes the contacts and says what changed, if `action` has ended. */
  showResult(action: BulkAction): void;
  undoDeletion(action: BulkAction): Promise<void>;
}

export function useBulkResult(): BulkResult {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showMessage, showError } = useFeedback();

  async function undoDeletion({ id }: BulkAction): Promise<void> {
    const request = dispatch(api.endpoints.bulkActionsUndoCreate.initiate({ id }));
    await request.unwrap().then(showResult, showError);
  }

  function showResult(action: BulkAction): void {
    const { type, status, changedCount: count, skippedCount } = action;
    if (status === 'running' || type === 'export') return;
    dispatch(api.util.invalidateTags(['contacts', 'tags']));
    const message = joinDetails(
      status === 'failed' && t('contacts.bulk.failed'),
      t(`contacts.bulk.results.${type}`, getCountOptions(count)),
      skippedCount > 0 && t('contacts.bulk.skipped', getCountOptions(skippedCount)),
    );
    showMessage(message, type === 'delete' ? () => void undoDeletion(action) : undefined);
  }

  return { showResult, undoDeletion };
}
