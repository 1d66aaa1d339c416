import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ConfirmDialog, type Confirmation } from '../components/common/ConfirmDialog';
import { toApiError } from '../services/apiError';
import { radius, spacing } from '../styles/tokens';
import { createRequiredContext } from './createRequiredContext';

const MESSAGE_DURATION_MS = 5000;
/** Clears the tab bar or a form's buttons. */
const SNACKBAR_OFFSET = 72;

interface Message {
  id: number;
  text: string;
  onUndo?: () => void;
}

export interface Feedback {
  showMessage(text: string, onUndo?: () => void): void;
  /** Shows the message of anything that a request or the queue threw. */
  showError(error: unknown): void;
  confirm(confirmation: Confirmation): Promise<boolean>;
}

const [Provider, useFeedback] = createRequiredContext<Feedback>('feedback');

export { useFeedback };

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [message, setMessage] = useState<Message>();
  const [question, setQuestion] = useState<Confirmation & { resolve(answer: boolean): void }>();
  const [isAsking, setIsAsking] = useState(false);

  const feedback = useMemo<Feedback>(() => {
    const showMessage: Feedback['showMessage'] = (text, onUndo) =>
      setMessage({ id: Date.now(), text, onUndo });
    return {
      showMessage,
      showError: (error) => showMessage(toApiError(error).message),
      confirm: (confirmation) =>
        new Promise((resolve) => {
          setQuestion({ ...confirmation, resolve });
          setIsAsking(true);
        }),
    };
  }, []);

  function answerQuestion(answer: boolean): void {
    setIsAsking(false);
    question?.resolve(answer);
  }

  return (
    <Provider value={feedback}>
      {children}
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={MESSAGE_DURATION_MS}
          onDismiss={() => setMessage((current) => (current === message ? undefined : current))}
          action={message.onUndo && { label: t('common.undo'), onPress: message.onUndo }}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
      {question && <ConfirmDialog {...question} isVisible={isAsking} onAnswer={answerQuestion} />}
    </Provider>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: SNACKBAR_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.chip },
});
