import { z } from 'zod';

import { i18n } from '../../i18n';
import { integerText, optionalWebAddress, requiredText } from '../../utils/validation';

export const MAX_QUESTION_COUNT = 50;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const NO_OPTION = -1;

const questionSchema = z.object({
  prompt: requiredText(500),
  options: z.array(requiredText(200)),
  correctIndex: z.number().min(0, { error: () => i18n.t('courses.chooseCorrectAnswer') }),
});

export const lessonSchema = z.object({
  title: requiredText(200),
  content: z.string(),
  videoUrl: optionalWebAddress,
  fileIds: z.array(z.string()),
  questions: z.array(questionSchema),
  passMark: integerText(1, 100),
});

export type LessonValues = z.infer<typeof lessonSchema>;
