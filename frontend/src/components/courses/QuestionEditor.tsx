import type { ReactNode } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { FieldMessage } from '../form/FieldMessage';
import { TextField } from '../form/TextField';
import { type LessonValues, MAX_OPTION_COUNT, MIN_OPTION_COUNT, NO_OPTION } from './lessonSchema';

interface QuestionEditorProps {
  form: UseFormReturn<LessonValues>;
  index: number;
  menu: ReactNode;
}

export function QuestionEditor({ form, index, menu }: QuestionEditorProps) {
  const { t } = useTranslation();
  const { control } = form;
  const path = `questions.${index}` as const;
  const options = useWatch({ control, name: `${path}.options` });
  const { field: correct, fieldState } = useController({ control, name: `${path}.correctIndex` });

  const isRemovable = options.length > MIN_OPTION_COUNT;
  const setOptions = (values: string[]) =>
    form.setValue(`${path}.options`, values, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });

  function removeOption(removedIndex: number): void {
    setOptions(options.filter((_option, optionIndex) => optionIndex !== removedIndex));
    if (correct.value === removedIndex) correct.onChange(NO_OPTION);
    else if (correct.value > removedIndex) correct.onChange(correct.value - 1);
  }

  return (
    <Card variant="padded">
      <View style={[styles.row, styles.endButton]}>
        <TextField
          control={control}
          name={`${path}.prompt`}
          label={t('courses.questionNumber', { number: index + 1 })}
          wrapsText
          style={layout.fill}
        />
        {menu}
      </View>
      <FieldMessage error={fieldState.error?.message} help={t('courses.correctAnswerHelp')} />
      {options.map((_option, optionIndex) => {
        const label = t('courses.answerNumber', { number: optionIndex + 1 });
        const isCorrect = correct.value === optionIndex;
        return (
          <View
            key={optionIndex}
            style={[styles.row, styles.startButton, isRemovable && styles.endButton]}
          >
            <IconButton
              icon={isCorrect ? 'check-circle' : 'circle-outline'}
              color={isCorrect ? 'success' : 'secondary'}
              label={t(isCorrect ? 'courses.isCorrect' : 'courses.markCorrect', { label })}
              onPress={() => correct.onChange(optionIndex)}
            />
            <TextField
              control={control}
              name={`${path}.options.${optionIndex}`}
              label={label}
              wrapsText
              style={layout.fill}
            />
            {isRemovable && (
              <IconButton
                icon="close"
                label={t('common.removeItem', { label })}
                onPress={() => removeOption(optionIndex)}
              />
            )}
          </View>
        );
      })}
      {options.length < MAX_OPTION_COUNT && (
        <Button
          variant="text"
          icon="plus"
          label={t('courses.addAnswer')}
          style={styles.addButton}
          onPress={() => setOptions([...options, ''])}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // An icon button's own padding overlaps the card's, which leaves more width for the text.
  startButton: { marginStart: -spacing.md },
  endButton: { marginEnd: -spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm, marginStart: -spacing.sm },
});
