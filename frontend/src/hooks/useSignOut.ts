import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { useSession } from '../contexts/SessionContext';

/** Returns a function that signs out, after asking if that would discard unsent edits. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const { confirm } = useFeedback();
  return async () => {
    const count = await session.countUnsentEdits();
    const question = {
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage', { count }),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    };
    if (count === 0 || (await confirm(question))) await session.signOut();
  };
}
