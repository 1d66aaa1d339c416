import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlerts } from '../../contexts/AlertsContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { setsReminderTime } from '../../store/alerts/reminders';
import { useAppSelector } from '../../store/workspaceStore';

/** Asks for the permission once: when the user first saves something that it would remind of. */
export function useAlertOffer(): void {
  const { t } = useTranslation();
  const { showMessage, showError } = useFeedback();
  const alerts = useAlerts();
  const { user } = useWorkspace();
  const hasTimedEdit = useAppSelector((state) =>
    state.queue.some((edit) => setsReminderTime(edit, user.id)),
  );

  const offerAlerts = useEffectEvent(() => {
    alerts
      .offerAlerts()
      .then((isTurnedOn) => isTurnedOn && showMessage(t('notifications.phone.turnedOn')))
      .catch(showError);
  });
  useEffect(() => {
    if (hasTimedEdit) offerAlerts();
  }, [hasTimedEdit]);
}
