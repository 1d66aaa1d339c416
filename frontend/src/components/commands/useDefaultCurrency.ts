import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { ActionDefinition } from '../../services/generated/api';
import { getParam, getRecordKind } from '../actions/params';
import { useRecordOption } from '../actions/useRecordOption';
import type { ActionDraft } from './drafts';

/** Returns the currency of the draft's deal or invoice, or the organization's if it takes none. */
export function useDefaultCurrency(definition: ActionDefinition, draft: ActionDraft) {
  const { organization } = useWorkspace();
  const record = definition.parameters.find(({ kind }) => kind === 'deal' || kind === 'invoice');
  const recordId = record ? getParam(draft.params, record.name) : '';
  const { option } = useRecordOption(record && getRecordKind(record), recordId, draft.options);
  return recordId || record?.required ? option?.currency : organization.currency;
}
