import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { PickerInput } from '../form/PickerInput';
import type { FieldProps } from '../form/types';
import { getEventName } from './eventNames';
import { EventPicker } from './EventPicker';

export function EventTypesField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { control, name, label, help } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const types: string[] = field.value;
  const toggleType = (type: string) =>
    field.onChange(types.includes(type) ? types.filter((each) => each !== type) : [...types, type]);
  return (
    <>
      <PickerInput
        label={label}
        help={types.length === 0 ? help : undefined}
        text={types.length === 0 ? '' : t('webhooks.eventCount', { count: types.length })}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <View style={layout.wrap}>
        {types.map((type) => (
          <Chip
            key={type}
            label={getEventName(type)}
            accessibilityLabel={t('common.removeItem', { label: getEventName(type) })}
            trailingIcon="close"
            onPress={() => toggleType(type)}
          />
        ))}
      </View>
      <Sheet {...sheet.props} title={label} variant="list">
        <EventPicker selectedTypes={types} onToggle={toggleType} />
        <View style={layout.content}>
          <Button label={t('common.done')} onPress={sheet.props.onClose} />
        </View>
      </Sheet>
    </>
  );
}
