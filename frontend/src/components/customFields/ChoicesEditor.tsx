import { type Control, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { FieldMessage } from '../form/FieldMessage';
import { TextField } from '../form/TextField';
import type { DefinitionValues } from './definitionSchema';

const MAX_CHOICE_COUNT = 200;

export function ChoicesEditor({ control }: { control: Control<DefinitionValues> }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'choices' });
  const error = useFormState({ control }).errors.choices;
  return (
    <Section title={t('customFields.fields.choices')}>
      <Card variant="padded" style={styles.card}>
        {fields.map(({ id }, index) => {
          const label = t('customFields.choiceNumber', { number: index + 1 });
          return (
            <View key={id} style={styles.choice}>
              <TextField
                {...{ control, label }}
                name={`choices.${index}.label`}
                style={layout.fill}
              />
              <ItemMenuButton
                title={label}
                index={index}
                count={fields.length}
                onMove={move}
                onRemove={fields.length > 1 ? remove : undefined}
              />
            </View>
          );
        })}
        <FieldMessage error={error?.root?.message ?? error?.message} />
        <Button
          variant="text"
          icon="plus"
          label={t('customFields.addChoice')}
          disabled={fields.length >= MAX_CHOICE_COUNT}
          style={styles.addButton}
          onPress={() => append({ label: '' })}
        />
      </Card>
      <Text variant="secondary">{t('customFields.choicesHelp')}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingEnd: 0, paddingBottom: spacing.sm },
  choice: { flexDirection: 'row', alignItems: 'center' },
  addButton: { alignSelf: 'flex-start', marginStart: -spacing.sm },
});
