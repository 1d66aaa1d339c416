import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { createApiError } from '../../services/apiError';
import {
  useInvoicesPartialUpdateMutation,
  useProposalsPartialUpdateMutation,
} from '../../services/generated/api';
import { recordsReceived } from '../../store/records';
import { selectEditsById } from '../../store/workspaceStore';
import { type FinanceDocument, isInvoice } from './documents';

interface DocumentRequests {
  /** Throws an ApiError while the document has edits that the server has not stored. */
  assertSynced(): void;
  /** Caches a document from a response, so that screens show it before they refetch. */
  storeDocument(stored: FinanceDocument): void;
  markAsSent(): Promise<FinanceDocument>;
}

/** The common parts of a document's actions, all of which need a connection. */
export function useDocumentRequests(document: FinanceDocument): DocumentRequests {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const [updateInvoice] = useInvoicesPartialUpdateMutation();
  const [updateProposal] = useProposalsPartialUpdateMutation();

  function assertSynced(): void {
    const state = store.getState();
    if (!selectEditsById(state).has(document.id)) return;
    const message = t(state.connection.isOnline ? 'finance.notSynced' : 'common.offlineError');
    throw createApiError('not_synced', message);
  }

  function storeDocument(stored: FinanceDocument): void {
    const name = isInvoice(stored) ? 'invoices' : 'proposals';
    store.dispatch(recordsReceived({ name, records: [stored], requestedAt: Date.now() }));
  }

  async function markAsSent(): Promise<FinanceDocument> {
    assertSynced();
    const { id } = document;
    const request = isInvoice(document)
      ? updateInvoice({ id, patchedInvoiceRequest: { status: 'sent' } })
      : updateProposal({ id, patchedProposalRequest: { status: 'sent' } });
    const stored = await request.unwrap();
    storeDocument(stored);
    return stored;
  }

  return { assertSynced, storeDocument, markAsSent };
}
