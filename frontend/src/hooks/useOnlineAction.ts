import { useState } from 'react';

import { useFeedback } from '../contexts/FeedbackContext';

interface OnlineAction {
  isRunning: boolean;
  /** Resolves with whether `action` succeeded. A failure, such as being offline, is shown. */
  runAction(action: () => Promise<unknown>, successMessage?: string): Promise<boolean>;
}

/** Runs something that needs a connection and never queues, such as a send or a payment. */
export function useOnlineAction(): OnlineAction {
  const { showMessage, showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  return {
    isRunning,
    async runAction(action, successMessage) {
      setIsRunning(true);
      try {
        await action();
        if (successMessage) showMessage(successMessage);
        return true;
      } catch (error) {
        showError(error);
        return false;
      } finally {
        setIsRunning(false);
      }
    },
  };
}
