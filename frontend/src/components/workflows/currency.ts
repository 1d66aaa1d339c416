import type { ActionDefinition } from '../../services/generated/api';

/**
 * Returns the kind of record whose currency an action's amount takes at run time, given the
 * `recordKinds` that the run has at that step. Without one, the organization's currency applies.
 */
export function findCurrencySource(definition: ActionDefinition, recordKinds: string[]) {
  return (['deal', 'invoice'] as const).find((source) =>
    definition.parameters.some(
      ({ kind, required }) => kind === source && (required || recordKinds.includes(kind)),
    ),
  );
}

/** The record kind of each condition field that holds an amount. */
export const AMOUNT_FIELD_SOURCES: Partial<Record<string, 'deal' | 'invoice'>> = {
  'deal.value': 'deal',
  'invoice.total': 'invoice',
};
