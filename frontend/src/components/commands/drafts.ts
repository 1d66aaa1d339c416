import type { CommandActionPreview } from '../../services/generated/api';
import { type ActionParams, getParam, setParam } from '../actions/params';

/** One previewed action, with the user's edits. */
export interface ActionDraft extends CommandActionPreview {
  /** The option picked for each ambiguous parameter, by name. '' is none of the options. */
  selections: Record<string, string>;
}

export function createDraft(preview: CommandActionPreview): ActionDraft {
  return { ...preview, selections: {} };
}

export function hasOpenChoice({ choices, selections }: ActionDraft): boolean {
  return choices.some(({ name, options }) => options.length > 0 && !(name in selections));
}

/** Applies `params`, and drops the errors of the parameters that changed. */
export function editDraft(draft: ActionDraft, params: ActionParams): ActionDraft {
  const errors = Object.entries(draft.errors).filter(
    ([name]) =>
      name !== 'nonFieldErrors' && getParam(params, name) === getParam(draft.params, name),
  );
  return { ...draft, params, errors: Object.fromEntries(errors) };
}

export function selectOption(draft: ActionDraft, name: string, id: string): ActionDraft {
  const selections = { ...draft.selections, [name]: id };
  return { ...editDraft(draft, setParam(draft.params, name, id)), selections };
}

/** Gives each draft its errors from `fields`, whose keys are like `actions.0.title`. */
export function applyErrors(drafts: ActionDraft[], fields: ActionDraft['errors']): ActionDraft[] {
  return drafts.map((draft, index) => {
    const prefix = `actions.${index}.`;
    const entries = Object.entries(fields).filter(([key]) => key.startsWith(prefix));
    const errors = entries.map(([key, messages]) => [key.slice(prefix.length), messages] as const);
    return { ...draft, errors: Object.fromEntries(errors) };
  });
}
