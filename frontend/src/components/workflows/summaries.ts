import type { TFunction } from 'i18next';

import type { WorkflowStep, WorkflowTrigger } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import { formatDateTime } from '../../utils/dates';
import { formatNumber, formatShortMoney, isCurrencyCode } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { type ActionParams, getCurrencyParam, getParam } from '../actions/params';
import type { IconName } from '../common/Icon';
import { labelMergeFields } from '../mergeFields/template';
import { findCurrencySource } from './currency';
import { formatOption, listOptions } from './options';
import type { Catalog } from './useCatalog';

const STEP_TONES: Partial<Record<string, Tone>> = {
  condition: 'warning',
  branch: 'warning',
  wait: 'teal',
};

export interface Summary {
  icon: IconName;
  tone: Tone;
  label: string;
  title: string;
  description?: string;
}

export function getStepTone(type: string): Tone {
  return STEP_TONES[type] ?? 'info';
}

function listOptionTexts(
  catalog: Catalog,
  { type, params }: WorkflowTrigger,
  t: TFunction,
): string[] {
  return listOptions(catalog, type, params).map((option) => {
    const text = formatOption(option, params);
    return text && option.kind === 'number'
      ? t('workflows.labeledValue', { label: option.label, value: text })
      : text;
  });
}

export function summarizeTrigger(catalog: Catalog, trigger: WorkflowTrigger, t: TFunction) {
  const definition = catalog.triggers.find(({ type }) => type === trigger.type);
  return {
    icon: (definition?.icon ?? 'lightning-bolt') as IconName,
    tone: 'violet',
    label: t('workflows.when'),
    title: definition?.label ?? t('workflows.chooseTrigger'),
    description: joinDetails(...listOptionTexts(catalog, trigger, t)),
  } satisfies Summary;
}

function describeWait(params: ActionParams, t: TFunction): string {
  const unit = (['minutes', 'hours'] as const).find((each) => each === params.unit) ?? 'days';
  const period = params.until
    ? t('workflows.until', { time: formatDateTime(getParam(params, 'until')) })
    : t(`workflows.units.${unit}`, { count: Number(params.amount) || 1 });
  return params.stopOnReply ? t('workflows.stopOnReply', { period }) : period;
}

function describeCondition(catalog: Catalog, { type, params }: WorkflowStep, t: TFunction): string {
  const { field, key, operator, value } = Object.fromEntries(
    listOptions(catalog, type, params).map((option) => [option.name, formatOption(option, params)]),
  );
  const subject = [field, key].filter(Boolean).join(' ');
  return t(value ? 'workflows.comparison' : 'workflows.predicate', { subject, operator, value });
}

function describeAction(catalog: Catalog, step: WorkflowStep): string {
  const parameters = catalog.actions.find(({ type }) => type === step.type)?.parameters ?? [];
  const texts = parameters
    .filter(({ kind }) => kind === 'text' || kind === 'longText')
    .map(({ name }) => getParam(step.params, name));
  const mergeFields = [...catalog.commonMergeFields, ...catalog.mergeFields];
  return joinDetails(...texts.map((text) => labelMergeFields(text, mergeFields)));
}

/** Returns an action's fixed amount with its currency, or '' when it has none. */
export function describeAmount(
  catalog: Catalog,
  { type, params }: WorkflowStep,
  recordKinds: string[],
  organizationCurrency: string,
  t: TFunction,
): string {
  const definition = catalog.actions.find((each) => each.type === type);
  const parameter = definition?.parameters.find(({ kind }) => kind === 'money');
  const amount = parameter ? getParam(params, parameter.name) : '';
  if (!definition || !amount || !Number.isFinite(Number(amount))) return '';
  const ownCurrency = getCurrencyParam(params);
  if (isCurrencyCode(ownCurrency)) return formatShortMoney(amount, ownCurrency);
  const source = findCurrencySource(definition, recordKinds);
  return source
    ? joinDetails(formatNumber(amount), t(`workflows.currencyOf.${source}`))
    : formatShortMoney(amount, organizationCurrency);
}

export function summarizeStep(catalog: Catalog, step: WorkflowStep, t: TFunction): Summary {
  const definition = [...catalog.steps, ...catalog.actions].find(({ type }) => type === step.type);
  const label = definition?.label ?? step.type;
  const style = { icon: (definition?.icon ?? 'help') as IconName, tone: getStepTone(step.type) };
  if (step.type === 'wait') return { ...style, label, title: describeWait(step.params, t) };
  if (step.type === 'condition' || step.type === 'branch') {
    return { ...style, label, title: describeCondition(catalog, step, t) };
  }
  const description = joinDetails(
    ...listOptionTexts(catalog, step, t),
    describeAction(catalog, step),
  );
  return { ...style, label: t('workflows.then'), title: label, description };
}
