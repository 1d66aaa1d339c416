import * as v from 'valibot';

import { i18n } from '../../i18n';
import { integerText, optionalWebAddress, requiredText } from '../../utils/validation';

export const MAX_QUESTION_COUNT = 50;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const NO_OPTION = -1;

const questionSchema = v.object({
  prompt: requiredText(500),
  options: v.array(requiredText(200)),
  correctIndex: v.pipe(
    v.number(),
    v.minValue(0, () => i18n.t('courses.chooseCorrectAnswer')),
  ),
});

export const lessonSchema = v.object({
  title: requiredText(200),
  content: v.string(),
  videoUrl: optionalWebAddress,
  fileIds: v.array(v.string()),
  questions: v.array(questionSchema),
  passMark: integerText(1, 100),
});

export type LessonValues = v.InferOutput<typeof lessonSchema>;
