import type { WorkflowOption } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatList } from '../../utils/lists';
import { formatNumber } from '../../utils/money';
import { type ActionParams, getParam } from '../actions/params';
import { AMOUNT_FIELD_SOURCES } from './currency';
import type { Catalog } from './useCatalog';

/** The catalog has no date option. A condition on a date field turns its value into one. */
export type EditorOption = Omit<WorkflowOption, 'kind'> & { kind: WorkflowOption['kind'] | 'date' };

const OPERATORS_WITHOUT_VALUE = ['is_set', 'is_empty'];

export function getDefaultParams(options: WorkflowOption[]): ActionParams {
  const defaults = options.filter(({ defaultValue }) => defaultValue !== null);
  return Object.fromEntries(defaults.map(({ name, defaultValue }) => [name, defaultValue]));
}

/** Returns the kind of record whose amount `option` is compared with, if it is such a value. */
export function findAmountSource(option: EditorOption, params: ActionParams) {
  return option.name === 'value' ? AMOUNT_FIELD_SOURCES[getParam(params, 'field')] : undefined;
}

/** Returns the value of `option` in the user's words, or '' when it has none. */
export function formatOption(option: EditorOption, params: ActionParams): string {
  const text = getParam(params, option.name) || (option.defaultValue ?? '');
  if (option.kind === 'boolean') return params[option.name] === true ? option.label : '';
  if (option.kind === 'date') return text && formatDate(text);
  if (findAmountSource(option, params) && Number(text)) return formatNumber(text);
  if (option.kind !== 'choice' && option.kind !== 'choices') return text;
  const choices = option.choices.filter(({ value }) => text.split(',').includes(value));
  return formatList(choices.map(({ label }) => label));
}

export function findConditionField(catalog: Catalog, params: ActionParams) {
  const name = getParam(params, 'field');
  return catalog.conditionFields.find((field) => !name || field.name === name);
}

function narrowConditionOption(catalog: Catalog, params: ActionParams, option: WorkflowOption) {
  const field = findConditionField(catalog, params);
  if (option.name === 'key') return field?.name === 'data' ? [option] : [];
  if (option.name === 'operator') {
    const choices = option.choices.filter(({ value }) => field?.operators.includes(value));
    return [{ ...option, choices }];
  }
  if (option.name !== 'value') return [option];
  if (OPERATORS_WITHOUT_VALUE.includes(getParam(params, 'operator'))) return [];
  if (field?.isDate) return [{ ...option, kind: 'date' as const }];
  if (!field?.choices.length) return [option];
  return [{ ...option, kind: 'choice' as const, required: true, choices: field.choices }];
}

/** Lists the options of a trigger or built-in step that apply, given its other `params`. */
export function listOptions(catalog: Catalog, type: string, params: ActionParams): EditorOption[] {
  const definition = [...catalog.triggers, ...catalog.steps].find((each) => each.type === type);
  const frequency = getParam(params, 'frequency') || 'weekly';
  const isHidden: Partial<Record<string, boolean>> = {
    weekday: frequency !== 'weekly',
    day: frequency !== 'monthly',
    amount: Boolean(params.until),
    unit: Boolean(params.until),
  };
  const options = (definition?.options ?? []).filter(({ name }) => !isHidden[name]);
  if (type !== 'condition' && type !== 'branch') return options;
  return options.flatMap((option): EditorOption[] =>
    narrowConditionOption(catalog, params, option),
  );
}
