import type { WorkflowTrigger } from '../../services/generated/api';
import type { ActionParams } from '../actions/params';
import { OptionInput } from './OptionInput';
import { findConditionField, listOptions } from './options';
import type { Catalog } from './useCatalog';

interface OptionFieldsProps extends WorkflowTrigger {
  catalog: Catalog;
  onChange(params: ActionParams): void;
}

export function OptionFields({ catalog, type, params, onChange }: OptionFieldsProps) {
  function changeParam(name: string, value: unknown): void {
    const isConditionField = name === 'field' && (type === 'condition' || type === 'branch');
    if (!isConditionField) return onChange({ ...params, [name]: value });
    if (value === params.field) return;
    const operator = findConditionField(catalog, { field: value })?.operators[0];
    onChange({ field: value, operator });
  }

  return listOptions(catalog, type, params).map((option) => (
    <OptionInput
      key={option.name}
      {...{ option, params }}
      onChange={(value) => changeParam(option.name, value)}
    />
  ));
}
