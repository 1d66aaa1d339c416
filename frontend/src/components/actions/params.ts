import type { ActionParameter, ActionsOptionsListApiArg } from '../../services/generated/api';

export type ActionParams = Record<string, unknown>;
export type RecordKind = ActionsOptionsListApiArg['kind'];

const VALUES_PREFIX = 'values.';
const RECORD_KINDS = ['contact', 'deal', 'task', 'invoice', 'stage', 'member', 'course', 'webhook'];

export function getRecordKind({ kind }: ActionParameter): RecordKind | undefined {
  return RECORD_KINDS.includes(kind) ? (kind as RecordKind) : undefined;
}

function getValues(params: ActionParams): ActionParams {
  return (params.values ?? {}) as ActionParams;
}

/** Reads parameter `name`, which is a key of `params` or `values.<key>`. A missing one is ''. */
export function getParam(params: ActionParams, name: string): string {
  const source = name.startsWith(VALUES_PREFIX) ? getValues(params) : params;
  return String(source[name.replace(VALUES_PREFIX, '')] ?? '');
}

/** Returns the currency that `params` names for its amounts, or ''. */
export function getCurrencyParam(params: ActionParams): string {
  return getParam(params, 'currency') || getParam(params, 'values.currency');
}

/** Returns a copy of `params` with parameter `name` set, or removed when `value` is ''. */
export function setParam(params: ActionParams, name: string, value: string): ActionParams {
  if (name.startsWith(VALUES_PREFIX)) {
    const values = setParam(getValues(params), name.replace(VALUES_PREFIX, ''), value);
    return { ...params, values };
  }
  const entries = Object.entries(params).filter(([key]) => key !== name);
  return Object.fromEntries(value === '' ? entries : [...entries, [name, value]]);
}
