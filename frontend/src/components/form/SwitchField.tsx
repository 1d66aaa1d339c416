import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './types';

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { control, name, label, help } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text>{label}</Text>
          {help && <Text variant="secondary">{help}</Text>}
        </View>
        <Switch label={label} value={field.value} onChange={field.onChange} />
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
