import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { EmptyState } from '../common/EmptyState';
import { type Option, OptionSheet } from '../common/OptionSheet';
import { Sheet } from '../common/Sheet';
import { PickerInput, type PickerInputProps } from './PickerInput';

interface SelectInputProps<Value> extends Omit<PickerInputProps, 'text' | 'onPress'> {
  options: Option<Value>[];
  value: NoInfer<Value> | null;
  onChange(value: Value): void;
}

export function SelectInput<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectInputProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <PickerInput
        {...props}
        text={options.find((option) => option.value === value)?.label ?? ''}
        onPress={sheet.open}
      />
      {options.length === 0 ? (
        <Sheet {...sheet.props} title={props.label}>
          <EmptyState
            isCompact
            icon="format-list-bulleted"
            tone="neutral"
            title={t('common.nothingToChoose')}
            message={props.help}
          />
        </Sheet>
      ) : (
        <OptionSheet
          {...sheet.props}
          title={props.label}
          options={options}
          value={value as Value}
          onSelect={onChange}
        />
      )}
    </>
  );
}
