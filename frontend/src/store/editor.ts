/** The one path for record edits, online too: apply locally, persist, then send in order. */
import { randomUUID } from 'expo-crypto';

import { i18n } from '../i18n';
import { createApiError, createUnexpectedError } from '../services/apiError';
import { mergeValues, omitValues } from './keyedValues';
import { editsDiscarded, editStored, type QueuedEdit } from './queue';
import type { QueueRunner } from './queueRunner';
import type { QueueWriter } from './queueStorage';
import { selectEditsById, type WorkspaceStore } from './workspaceStore';

/** How long a form stays open for the server's answer before it leaves the edit to the queue. */
const RESPONSE_TIMEOUT_MS = 3000;

export type EditDraft = Pick<QueuedEdit, 'resourceName' | 'action' | 'record'> &
  Partial<Pick<QueuedEdit, 'body' | 'baseValues' | 'preview'>>;

export type Editor = ReturnType<typeof createEditor>;

/** Folds a later update into an edit. The earlier base values are the ones the server has. */
function combineEdits(first: QueuedEdit, second: QueuedEdit): QueuedEdit {
  return {
    ...first,
    body: mergeValues(first.body, second.body),
    baseValues: mergeValues(second.baseValues, first.baseValues),
    preview: { ...first.preview, ...second.preview },
  };
}

export function createEditor(store: WorkspaceStore, writer: QueueWriter, runner: QueueRunner) {
  let lastSequence = store.getState().queue.at(-1)?.sequence ?? 0;

  const listRecordEdits = (id: string) => selectEditsById(store.getState()).get(id) ?? [];
  const getSequences = (edits: QueuedEdit[]) => edits.map((edit) => edit.sequence);

  function resendEdit(edit: QueuedEdit, supersededSequences: number[] = []): QueuedEdit {
    const renewed = { ...edit, error: undefined, idempotencyKey: randomUUID() };
    store.dispatch(editStored({ edit: renewed, supersededSequences }));
    runner.run();
    return renewed;
  }

  /** Queues `edit`. If the record's earlier edit was refused, `edit` corrects or replaces it. */
  function storeEdit(edit: QueuedEdit): QueuedEdit {
    const earlierEdits = listRecordEdits(edit.record.id);
    const [refused] = earlierEdits;
    if (refused?.error && edit.action === 'update' && refused.action !== 'restore') {
      const writes = earlierEdits.filter(({ action }) => /create|update/.test(action));
      return resendEdit([...writes, edit].reduce(combineEdits), getSequences(earlierEdits));
    }
    const isSuperseding = refused?.error && edit.action === 'delete';
    const supersededSequences = isSuperseding ? getSequences(earlierEdits) : [];
    store.dispatch(editStored({ edit, supersededSequences }));
    runner.run();
    return edit;
  }

  /** Resolves once the edit is in storage. Rejects with an ApiError if it cannot be accepted. */
  async function enqueueEdit(draft: EditDraft): Promise<QueuedEdit> {
    // A snackbar's Undo and a dialog outlive the workspace that opened them.
    if (runner.isStopped()) throw createUnexpectedError();
    if (store.getState().connection.subscriptionStatus !== 'active') {
      throw createApiError('subscription_inactive', i18n.t('common.subscriptionInactive'), 403);
    }
    const identity = { sequence: ++lastSequence, idempotencyKey: randomUUID() };
    const edit = storeEdit({ body: {}, baseValues: {}, preview: {}, ...draft, ...identity });
    try {
      await writer.saveQueue(store.getState().queue);
    } catch {
      if (edit.sequence === identity.sequence) store.dispatch(editsDiscarded([edit.sequence]));
      throw createApiError('storage_failed', i18n.t('sync.storageFailed'));
    }
    return edit;
  }

  /** Resolves with the edit if it is refused, and with nothing if it is confirmed or delayed. */
  function waitForRefusal(sequence: number): Promise<QueuedEdit | undefined> {
    return new Promise((resolve) => {
      const stopWaiting = (refused?: QueuedEdit) => {
        unsubscribe();
        clearTimeout(timer);
        resolve(refused);
      };
      const checkEdit = () => {
        const { queue, connection } = store.getState();
        const edit = queue.find((item) => item.sequence === sequence);
        if (edit?.error) stopWaiting(edit);
        else if (!edit || !connection.isOnline) stopWaiting();
      };
      const unsubscribe = store.subscribe(checkEdit);
      const timer = setTimeout(stopWaiting, RESPONSE_TIMEOUT_MS);
      checkEdit();
    });
  }

  /** As enqueueEdit, for a form: a prompt refusal rejects, so the form can show it in place. */
  async function submitEdit(draft: EditDraft): Promise<void> {
    const isCorrection = listRecordEdits(draft.record.id).some((edit) => edit.error);
    const refused = await waitForRefusal((await enqueueEdit(draft)).sequence);
    if (!refused?.error || refused.error.code === 'edit_conflict') return;
    // The form still holds the values. A correction stays queued, since it holds earlier edits.
    if (!isCorrection) store.dispatch(editsDiscarded([refused.sequence]));
    throw refused.error;
  }

  function discardEdit(edit: QueuedEdit): void {
    const edits = edit.action === 'create' ? listRecordEdits(edit.record.id) : [edit];
    store.dispatch(editsDiscarded(getSequences(edits)));
    runner.run();
  }

  /** Settles the conflicting fields in favor of one side. The edit's other fields are sent. */
  function resolveConflict(edit: QueuedEdit, winner: 'mine' | 'theirs'): void {
    const currentValues = edit.error?.currentValues ?? {};
    const body = winner === 'mine' ? edit.body : omitValues(edit.body, currentValues);
    if (Object.keys(body).length === 0) return discardEdit(edit);
    const preview = winner === 'mine' ? edit.preview : {};
    resendEdit({ ...edit, body, preview, baseValues: mergeValues(edit.baseValues, currentValues) });
  }

  return { enqueueEdit, submitEdit, resendEdit, discardEdit, resolveConflict };
}
