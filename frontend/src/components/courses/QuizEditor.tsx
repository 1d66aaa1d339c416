import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { Section } from '../common/Section';
import { TextField } from '../form/TextField';
import { AddRow } from './AddRow';
import { type LessonValues, MAX_QUESTION_COUNT, NO_OPTION } from './lessonSchema';
import { QuestionEditor } from './QuestionEditor';

export function QuizEditor({ form }: { form: UseFormReturn<LessonValues> }) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });
  return (
    <>
      <Section title={t('courses.quiz')} />
      {fields.map(({ id }, index) => (
        <QuestionEditor
          key={`${id}:${index}`}
          form={form}
          index={index}
          menu={
            <ItemMenuButton
              title={t('courses.questionNumber', { number: index + 1 })}
              index={index}
              count={fields.length}
              onMove={move}
              onRemove={remove}
            />
          }
        />
      ))}
      {fields.length < MAX_QUESTION_COUNT && (
        <Card>
          <AddRow
            title={t('courses.addQuestion')}
            onPress={() => append({ prompt: '', options: ['', ''], correctIndex: NO_OPTION })}
          />
        </Card>
      )}
      {fields.length > 0 && (
        <Card variant="padded">
          <TextField
            control={control}
            name="passMark"
            kind="integer"
            label={t('courses.fields.passMark')}
            help={t('courses.passMarkHelp')}
          />
        </Card>
      )}
    </>
  );
}
