import type { Confirmation } from '../components/common/ConfirmDialog';
import { useFeedback } from '../contexts/FeedbackContext';
import { useOnlineAction } from './useOnlineAction';

/** Runs an action that cannot be undone, after the user confirms it. */
export function useConfirmedAction() {
  const { confirm } = useFeedback();
  const { runAction, isRunning } = useOnlineAction();
  return {
    isRunning,
    runAction,
    async runConfirmed(
      question: Confirmation,
      action: () => Promise<unknown>,
      successMessage?: string,
    ): Promise<boolean> {
      const isConfirmed = await confirm({ isDestructive: true, ...question });
      return isConfirmed && runAction(action, successMessage);
    },
  };
}
