import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { ActionDefinition } from '../../services/generated/api';
import { ActionFields } from '../actions/ActionFields';
import { type ActionParams, setParam } from '../actions/params';
import { Text } from '../common/Text';
import { findCurrencySource } from './currency';
import { OptionInput } from './OptionInput';
import type { Catalog } from './useCatalog';

const RUN_RECORD_KINDS = ['contact', 'deal', 'task', 'invoice'];
const OWNER_DEFAULT_TYPES = ['create_task', 'create_deal', 'notify_member'];
const HOUR_COUNTS = [1, 4];
const DAY_COUNTS = [1, 2, 3, 5, 7, 14, 30, 90];

interface ActionStepFieldsProps {
  catalog: Catalog;
  definition: ActionDefinition;
  params: ActionParams;
  /** The kinds of record that the run has at this step. */
  recordKinds: string[];
  onChange(params: ActionParams): void;
}

/** An action's fields, without the records that the run supplies, and with relative dates. */
export function ActionStepFields(props: ActionStepFieldsProps) {
  const { catalog, definition, params, recordKinds, onChange } = props;
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const currencySource = findCurrencySource(definition, recordKinds);
  const mergeFields = [
    ...catalog.commonMergeFields,
    ...catalog.mergeFields.filter(({ record }) => recordKinds.includes(record)),
  ];
  const dates = definition.parameters.filter(({ kind }) => kind === 'date' || kind === 'dateTime');
  const records = definition.parameters.filter(({ kind }) => RUN_RECORD_KINDS.includes(kind));
  const hasOwnerDefault = OWNER_DEFAULT_TYPES.includes(definition.type);
  const parameters = definition.parameters.map((parameter) =>
    hasOwnerDefault && parameter.kind === 'member' ? { ...parameter, required: false } : parameter,
  );
  const listDelays = (unit: 'hours' | 'days', counts: number[]) =>
    counts.map((count) => ({
      value: `+${count}${unit[0]}`,
      label: t('workflows.later', { period: t(`workflows.units.${unit}`, { count }) }),
    }));

  return (
    <>
      <ActionFields
        isOutlined
        {...{ params, mergeFields, onChange }}
        definition={{ ...definition, parameters }}
        defaultCurrency={currencySource ? undefined : organization.currency}
        currencyHelp={currencySource && t(`workflows.currencyOf.${currencySource}`)}
        hiddenNames={[...dates, ...records].map(({ name }) => name)}
      />
      {hasOwnerDefault && <Text variant="secondary">{t('workflows.ownerDefault')}</Text>}
      {dates.map(({ name, label, kind, required }) => (
        <OptionInput
          key={name}
          option={{
            ...{ name, label, required: true, kind: 'choice', defaultValue: null },
            choices: [
              ...(required ? [] : [{ value: '', label: t('common.notSet') }]),
              ...(kind === 'dateTime' ? listDelays('hours', HOUR_COUNTS) : []),
              ...listDelays('days', DAY_COUNTS),
            ],
          }}
          params={params}
          onChange={(value) => onChange(setParam(params, name, String(value)))}
        />
      ))}
      {records.length === parameters.length && (
        <Text variant="secondary">{t('workflows.noSettings')}</Text>
      )}
    </>
  );
}
