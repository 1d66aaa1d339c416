import { randomUUID } from 'expo-crypto';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Card } from '../common/Card';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { ListRow } from '../common/ListRow';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import type { BookingPageValues } from './bookingPageSchema';

const MAX_QUESTION_COUNT = 10;

export function QuestionsField({ control }: { control: Control<BookingPageValues> }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });
  return (
    <Card>
      {fields.map(({ id }, index) => {
        const label = t('scheduling.page.question', { number: index + 1 });
        return (
          <View key={id} style={layout.content}>
            <View style={layout.row}>
              <TextField
                control={control}
                name={`questions.${index}.label`}
                label={label}
                wrapsText
                style={layout.fill}
              />
              <ItemMenuButton
                title={label}
                index={index}
                count={fields.length}
                onMove={move}
                onRemove={remove}
              />
            </View>
            <SwitchField
              control={control}
              name={`questions.${index}.required`}
              label={t('common.required')}
            />
          </View>
        );
      })}
      {fields.length < MAX_QUESTION_COUNT && (
        <ListRow
          icon="plus"
          title={t('scheduling.page.addQuestion')}
          titleColor="primary"
          subtitle={t('scheduling.page.questionsHelp')}
          subtitleLines={0}
          onPress={() => append({ key: randomUUID(), label: '', required: false })}
        />
      )}
    </Card>
  );
}
