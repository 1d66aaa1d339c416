import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionDefinition, ActionOption } from '../../services/generated/api';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import type { MergeField } from '../mergeFields/template';
import { ParameterRow } from './ParameterRow';
import { type ActionParams, getCurrencyParam, getParam, setParam } from './params';

interface ActionFieldsProps {
  definition: ActionDefinition;
  params: ActionParams;
  /** The messages of each parameter, by name. */
  errors?: Record<string, string[]>;
  /** Parameters that the caller shows itself. */
  hiddenNames?: readonly string[];
  /** Merge fields to offer in text. */
  mergeFields?: MergeField[];
  /** Records whose labels need no request. */
  knownOptions?: ActionOption[];
  /** The currency of amounts when `params` names none. */
  defaultCurrency?: string;
  /** Shown with an amount whose currency is not known yet. */
  currencyHelp?: string;
  /** Puts empty optional parameters behind a "More fields" row. */
  isCollapsed?: boolean;
  isOutlined?: boolean;
  onChange(params: ActionParams): void;
}

/** Edits the parameters of any action in the catalog. */
export function ActionFields(props: ActionFieldsProps) {
  const { definition, params, errors, hiddenNames = [], knownOptions, onChange } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!props.isCollapsed);
  const parameters = definition.parameters.filter(({ name }) => !hiddenNames.includes(name));
  const visibleParameters = parameters.filter(
    ({ name, required }) => isExpanded || required || getParam(params, name) || errors?.[name],
  );
  if (parameters.length === 0) return null;
  return (
    <Card isOutlined={props.isOutlined}>
      {visibleParameters.map((parameter) => (
        <ParameterRow
          key={parameter.name}
          parameter={parameter}
          value={getParam(params, parameter.name)}
          currency={getCurrencyParam(params) || (props.defaultCurrency ?? '')}
          currencyHelp={props.currencyHelp}
          error={errors?.[parameter.name]?.join(' ')}
          mergeFields={props.mergeFields}
          knownOptions={knownOptions}
          onChange={(value) => onChange(setParam(params, parameter.name, value))}
        />
      ))}
      {visibleParameters.length < parameters.length && (
        <ListRow
          icon="plus"
          title={t('commands.fields.more')}
          titleColor="primary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
