import { type ReactNode, useMemo, useState } from 'react';

import { ConfirmDialog, type Confirmation } from '../components/common/ConfirmDialog';
import { MessageBar } from '../components/common/MessageBar';
import { useIsScreenReaderEnabled } from '../hooks/useIsScreenReaderEnabled';
import { toApiError } from '../services/apiError';
import { createRequiredContext } from './createRequiredContext';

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
  const [message, setMessage] = useState<Message>();
  const [question, setQuestion] = useState<Confirmation & { resolve(answer: boolean): void }>();
  const [isAsking, setIsAsking] = useState(false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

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
        <MessageBar
          key={message.id}
          text={message.text}
          isScreenReaderEnabled={isScreenReaderEnabled}
          onUndo={message.onUndo}
          onDismiss={() => setMessage((current) => (current === message ? undefined : current))}
        />
      )}
      {question && <ConfirmDialog {...question} isVisible={isAsking} onAnswer={answerQuestion} />}
    </Provider>
  );
}
