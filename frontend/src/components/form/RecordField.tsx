import { type FieldValues, useController } from 'react-hook-form';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import type { BaseRecord } from '../../store/resource';
import { RecordSheet, type RecordSheetProps } from '../common/RecordSheet';
import { PickerInput } from './PickerInput';
import type { FieldProps } from './types';

export interface RecordFieldProps<Values extends FieldValues, Item extends BaseRecord, Params, Body>
  extends
    FieldProps<Values>,
    Pick<
      RecordSheetProps<Item, Params, Body>,
      'resource' | 'params' | 'describeRecord' | 'creation'
    > {
  /** Shown for a value whose record is not on the phone. */
  fallbackText?: string | null;
  isClearable?: boolean;
  onSelect?(record: Item): void;
}

/** Chooses a record of `resource`. The value is its id, or null. */
export function RecordField<
  Values extends FieldValues,
  Item extends BaseRecord,
  Params extends object,
  Body,
>(props: RecordFieldProps<Values, Item, Params, Body>) {
  const { control, name, label, help, resource, params, describeRecord, creation } = props;
  const { field, fieldState } = useController({ control, name });
  const { data: record } = useRecord(resource, field.value);
  const sheet = useDisclosure();
  const fallbackText = field.value ? (props.fallbackText ?? '…') : '';
  return (
    <>
      <PickerInput
        {...{ label, help }}
        text={record ? resource.getLabel(record) : fallbackText}
        error={fieldState.error?.message}
        onPress={sheet.open}
        onClear={props.isClearable && (() => field.onChange(null))}
      />
      <RecordSheet
        {...sheet.props}
        {...{ resource, params, describeRecord, creation }}
        title={label}
        onSelect={(selected) => {
          field.onChange(selected.id);
          props.onSelect?.(selected);
        }}
      />
    </>
  );
}
