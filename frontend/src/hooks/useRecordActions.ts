import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import type { EditDraft } from '../store/editor';
import { mergeValues, pickBaseValues, pickChanges } from '../store/keyedValues';
import type { AnyResource, BaseRecord, Resource, Values } from '../store/resource';

/** Drafts an update of the fields of `values` that differ from `record`, if there are any. */
function draftUpdate(
  resource: AnyResource,
  record: BaseRecord,
  values: object,
  preview: object = {},
): EditDraft | undefined {
  const body = pickChanges(values, record);
  if (Object.keys(body).length === 0) return undefined;
  return {
    resourceName: resource.name,
    action: 'update',
    record,
    body,
    baseValues: pickBaseValues(record, body),
    preview: { ...pickChanges(preview, record), updatedAt: new Date().toISOString() },
  };
}

/**
 * Returns the function with which a form creates a record, or updates `record`. It resolves with
 * the id, and rejects with an ApiError. `preview` holds read-only fields to show meanwhile.
 */
export function useSaveRecord<Item extends BaseRecord, Params, Body extends object>(
  resource: Resource<Item, Params, Body>,
  record?: Item,
): (body: Body, preview?: Partial<Item>) => Promise<string> {
  const { editor, organization } = useWorkspace();
  // Conflict detection compares with the values that the form opened with.
  const [initialRecord] = useState(record);
  const [newId] = useState(randomUUID);

  return async (body, preview = {}) => {
    if (initialRecord) {
      const draft = draftUpdate(resource, initialRecord, body, preview);
      if (draft) await editor.submitEdit(draft);
      return initialRecord.id;
    }
    const now = new Date().toISOString();
    const identity = { id: newId, orgId: organization.id, createdAt: now, updatedAt: now };
    const definedBody = JSON.parse(JSON.stringify(body)) as Values;
    await editor.submitEdit({
      resourceName: resource.name,
      action: 'create',
      record: { ...resource.defaults, ...definedBody, ...preview, ...identity },
      body: definedBody,
    });
    return newId;
  };
}

export interface RecordActions<Item, Body> {
  /** Queues a change. With `undoMessage`, a snackbar offers to take it back. */
  updateRecord(
    record: Item,
    values: Partial<Body>,
    options?: { preview?: Partial<Item>; undoMessage?: string },
  ): Promise<boolean>;
  /** Deletes with Undo where the resource is restorable, and after a confirmation otherwise. */
  deleteRecord(record: Item, message: string): Promise<boolean>;
}

/** Edits made outside a form. Each resolves with whether it was queued, and shows its own error. */
export function useRecordActions<Item extends BaseRecord, Params, Body extends object>(
  resource: Resource<Item, Params, Body>,
): RecordActions<Item, Body> {
  const { t } = useTranslation();
  const { editor } = useWorkspace();
  const { showMessage, showError, confirm } = useFeedback();

  return useMemo(() => {
    async function enqueueDraft(draft: EditDraft | undefined): Promise<boolean> {
      try {
        return draft !== undefined && Boolean(await editor.enqueueEdit(draft));
      } catch (error) {
        showError(error);
        return false;
      }
    }

    return {
      async updateRecord(record, values, { preview, undoMessage } = {}) {
        const draft = draftUpdate(resource, record, values, preview);
        const isQueued = await enqueueDraft(draft);
        if (draft && isQueued && undoMessage) {
          const edited = { ...mergeValues(record, values), ...preview };
          const inverse = draftUpdate(resource, edited, draft.baseValues ?? {}, record);
          showMessage(undoMessage, () => void enqueueDraft(inverse));
        }
        return isQueued;
      },
      async deleteRecord(record, message) {
        const isConfirmed =
          resource.isRestorable ||
          (await confirm({
            title: t('common.deleteTitle', { name: resource.getLabel(record) }),
            message: t('common.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
          }));
        const target = { resourceName: resource.name, record };
        if (!isConfirmed || !(await enqueueDraft({ ...target, action: 'delete' }))) return false;
        const restoreRecord = () => void enqueueDraft({ ...target, action: 'restore' });
        showMessage(message, resource.isRestorable ? restoreRecord : undefined);
        return true;
      },
    };
  }, [resource, editor, showMessage, showError, confirm, t]);
}
