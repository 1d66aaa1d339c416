import { useEffect } from 'react';

import { useAlerts, useAlertState } from '../../contexts/AlertsContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecordList } from '../../hooks/useRecordList';
import { meetingsResource } from '../../resources/meetings';
import { tasksResource } from '../../resources/tasks';
import { areAlertsOn } from '../../store/alerts/alertManager';
import { getMeetingParams, getTaskParams, listReminders } from '../../store/alerts/reminders';

/** Reschedules the workspace's reminders whenever a task or a meeting changes, offline too. */
export function useReminderSync(): void {
  const alerts = useAlerts();
  const { user, storagePrefix } = useWorkspace();
  const skip = !areAlertsOn(useAlertState());
  const tasks = useRecordList(tasksResource, getTaskParams(user.id), { skip });
  const meetings = useRecordList(meetingsResource, getMeetingParams(user.id), { skip });
  const isReady = !skip && !tasks.isLoading && !meetings.isLoading;

  useEffect(() => {
    if (!isReady) return;
    const reminders = listReminders(tasks.items, meetings.items);
    // After a failure, the next change or background refresh saves them.
    alerts.saveReminders(storagePrefix, reminders).catch(() => undefined);
  }, [alerts, storagePrefix, isReady, tasks.items, meetings.items]);
}
