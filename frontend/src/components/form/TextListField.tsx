import { type FieldPath, type FieldValues, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { FieldMessage } from './FieldMessage';
import { TextField, type TextFieldProps } from './TextField';

interface TextListFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  addLabel: string;
}

/** The value is an array of strings, with one text field for each. */
export function TextListField<Values extends FieldValues>(props: TextListFieldProps<Values>) {
  const { addLabel, name, label, ...fieldProps } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: props.control, name });
  const values: string[] = useWatch({ control: props.control, name });
  return (
    <>
      {values.map((_value, index) => (
        <View key={index} style={styles.row}>
          <TextField
            {...fieldProps}
            name={`${name}.${index}` as FieldPath<Values>}
            label={label}
            style={layout.fill}
          />
          <IconButton
            icon="close"
            label={t('common.removeItem', { label })}
            onPress={() => field.onChange(values.filter((_, position) => position !== index))}
          />
        </View>
      ))}
      <FieldMessage error={fieldState.error?.message} />
      <Button
        variant="text"
        icon="plus"
        label={addLabel}
        style={styles.addButton}
        onPress={() => field.onChange([...values, ''])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -8, marginStart: -8 },
});
