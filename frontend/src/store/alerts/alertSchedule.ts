/** Brings the system's pending and delivered alerts in line with the expected ones. */
import type { AlertService } from '../../services/alerts';
import type { Notification } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { shownIdsEntry } from './alertStorage';
import { type AlertScope, getAlertIdPrefix, type TimedAlert } from './reminders';

/** iOS keeps 64 pending notifications. The remainder leaves room for immediate ones. */
export const MAX_PENDING_COUNT = 60;
const MAX_SHOWN_ID_COUNT = 500;

export async function applySchedule(device: AlertService, expected: TimedAlert[]): Promise<void> {
  const now = Date.now();
  const upcoming = expected
    .filter(({ time }) => time > now)
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_PENDING_COUNT);
  // Android can deliver an alarm late, so an alert whose time has passed stays pending.
  const due = expected.filter(({ time }) => time <= now);
  const keptIds = new Set([...due, ...upcoming].map(({ alert }) => alert.id));
  const pending = await device.listPendingAlerts();
  await Promise.all(
    pending.filter(({ id }) => !keptIds.has(id)).map(({ id }) => device.cancelAlert(id)),
  );
  for (const { alert, time } of upcoming) {
    const current = pending.find(({ id }) => id === alert.id);
    if (current?.title !== alert.title || current.body !== alert.body) {
      await device.scheduleAlert(alert, time);
    }
  }
}

/** Removes from the notification center every alert that belongs to none of `scopes`. */
export async function dismissOtherAlerts(device: AlertService, scopes: AlertScope[]) {
  const isInScope = (id: string) => scopes.some((scope) => id.startsWith(getAlertIdPrefix(scope)));
  const ids = await device.listDeliveredIds();
  await Promise.all(ids.filter((id) => !isInScope(id)).map((id) => device.dismissAlert(id)));
}

/** Shows each of `notifications`, which are newest first, unless it was shown before. */
export async function showNewNotifications(
  device: AlertService,
  scope: AlertScope,
  storagePrefix: string,
  notifications: Notification[],
): Promise<void> {
  let shownIds = await shownIdsEntry.loadValue(storagePrefix);
  const newNotifications = notifications.filter(({ id }) => !shownIds.includes(id)).reverse();
  for (const { id, title, body, actorName, resource, recordId } of newNotifications) {
    await device.showAlert({
      id: getAlertIdPrefix(scope) + id,
      title,
      body: joinDetails(actorName, body),
      target: { ...scope, resource, recordId, notificationId: id },
    });
    shownIds = [id, ...shownIds].slice(0, MAX_SHOWN_ID_COUNT);
    await shownIdsEntry.saveValue(storagePrefix, shownIds);
  }
}
