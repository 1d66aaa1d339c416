import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonText } from '../../components/common/SkeletonText';
import { QuestionCard } from '../../components/learning/QuestionCard';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { api, type LearningLesson, type QuizResult } from '../../services/generated/api';
import { layout } from '../../styles/layout';

function Quiz({ lesson }: { lesson: LearningLesson }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { enrollmentId } = useRouteParams<'Quiz'>();
  const { haptics } = useServices();
  const { showMessage } = useFeedback();
  const { isRunning, runAction } = useOnlineAction();
  const [createAttempt] = api.endpoints.learningLessonsAttemptsCreate.useMutation();
  const [answersByIndex, setAnswersByIndex] = useState<Record<number, number>>({});
  const [result, setResult] = useState<QuizResult>();
  const { id, questions, passMark } = lesson;

  function submitAnswers(): void {
    const answers = questions.map((_question, index) => answersByIndex[index] ?? -1);
    const missingIndex = answers.indexOf(-1);
    if (missingIndex >= 0) {
      return showMessage(t('courses.answerMissing', { number: missingIndex + 1 }));
    }
    void runAction(async () => {
      const attempt = await createAttempt({ id, quizAttemptRequest: { answers } }).unwrap();
      if (attempt.passed) haptics.playSuccess();
      setResult(attempt);
    });
  }

  const titles = { title: t('courses.quiz'), subtitle: lesson.title };
  if (result) {
    const { passed, score, correctCount } = result;
    const openCourse = () => navigation.popTo('LearningCourse', { id: enrollmentId });
    return (
      <Screen {...titles}>
        <ScrollContent>
          <EmptyState
            icon={passed ? 'trophy-outline' : 'refresh'}
            tone={passed ? 'success' : 'warning'}
            title={t(passed ? 'courses.quizPassed' : 'courses.quizFailed', { score })}
            message={t('courses.quizResult', { correctCount, total: questions.length, passMark })}
            action={
              passed
                ? { label: t('courses.continue'), onPress: openCourse }
                : { label: t('courses.tryAgain'), onPress: () => setResult(undefined) }
            }
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      {...titles}
      footer={
        <Button
          label={t('courses.submitAnswers')}
          isLoading={isRunning}
          style={layout.fill}
          onPress={submitAnswers}
        />
      }
    >
      <ScrollContent>
        <Notice message={t('courses.quizIntro', { passMark })} />
        {questions.map((question, index) => (
          <QuestionCard
            key={index}
            question={question}
            index={index}
            answer={answersByIndex[index]}
            onAnswer={(answer) => setAnswersByIndex({ ...answersByIndex, [index]: answer })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export default function QuizScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Quiz'>();
  const query = useCachedQuery(api.endpoints.learningLessonsRetrieve, { id });
  return (
    <QueryScreen
      skeleton={
        <Skeleton>
          <SkeletonText paragraphCount={1} />
          <SkeletonText paragraphCount={1} />
        </Skeleton>
      }
      query={query}
      title={t('courses.quiz')}
    >
      {/* Answers are option indexes, so edited questions start the quiz again. */}
      {(lesson) => <Quiz key={JSON.stringify(lesson.questions)} lesson={lesson} />}
    </QueryScreen>
  );
}
