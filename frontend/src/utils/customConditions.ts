/** The `custom` list parameter: a JSON list of conditions, evaluated here as on the server. */
import type { CustomValues } from '../services/generated/api';
import { type CustomValue, getCustomValue, isMoney, type ValueType } from './customValues';
import { foldText } from './text';

const PRESENCE = ['is_set', 'is_empty'] as const;
const RANGE = ['gte', 'lte', 'equals', 'not_equals', ...PRESENCE] as const;

export const MAX_CONDITION_COUNT = 10;
export const OPERATORS = {
  text: ['contains', 'not_contains', 'equals', 'not_equals', ...PRESENCE],
  link: ['contains', 'not_contains', ...PRESENCE],
  number: RANGE,
  money: RANGE,
  date: RANGE,
  choice: ['equals', 'not_equals', ...PRESENCE],
  checkbox: PRESENCE,
} as const satisfies Record<ValueType, readonly string[]>;

export type Operator = (typeof OPERATORS)[ValueType][number];

export interface CustomCondition {
  key: string;
  operator: Operator;
  value: CustomValue;
}

export function hasOperand(operator: Operator): boolean {
  return operator !== 'is_set' && operator !== 'is_empty';
}

export function parseConditions(parameter: string | undefined): CustomCondition[] {
  return parameter ? (JSON.parse(parameter) as CustomCondition[]) : [];
}

export function serializeConditions(conditions: CustomCondition[]): string | undefined {
  return conditions.length > 0 ? JSON.stringify(conditions) : undefined;
}

/** Returns the sign of `actual` minus `expected`, or NaN where they cannot be compared. */
function compareValues(actual: CustomValue, expected: CustomValue): number {
  if (isMoney(actual) && isMoney(expected)) {
    const isComparable = actual.currency === expected.currency;
    return isComparable ? Math.sign(Number(actual.amount) - Number(expected.amount)) : NaN;
  }
  if (typeof actual === 'number') return Math.sign(actual - Number(expected));
  if (typeof actual !== 'string') return NaN;
  const [first, second] = [foldText(actual), foldText(String(expected).trim())];
  return Number(first > second) - Number(first < second);
}

function meetsCondition(actual: CustomValue, { operator, value }: CustomCondition): boolean {
  const isContained = () =>
    typeof actual === 'string' && foldText(actual).includes(foldText(String(value).trim()));
  const checks: Record<Operator, () => boolean> = {
    is_set: () => actual !== null,
    is_empty: () => actual === null,
    contains: isContained,
    not_contains: () => !isContained(),
    equals: () => compareValues(actual, value) === 0,
    not_equals: () => compareValues(actual, value) !== 0,
    gte: () => compareValues(actual, value) >= 0,
    lte: () => compareValues(actual, value) <= 0,
  };
  return checks[operator]();
}

export function matchesConditions(record: { customValues?: CustomValues }, parameter: string) {
  return parseConditions(parameter).every((condition) =>
    meetsCondition(getCustomValue(record, condition.key), condition),
  );
}
