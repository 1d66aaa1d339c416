/** Local notifications and the system's background refresh. No push service is involved. */
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { i18n } from '../i18n';

const REFRESH_TASK_NAME = 'refresh-alerts';
const REFRESH_INTERVAL_MINUTES = 15;
const CHANNELS = ['reminders', 'activity'] as const;

/** `denied` means that only the system settings can grant it. */
export type AlertPermission = 'granted' | 'undetermined' | 'denied';

/** What a tap opens. It is a stored format, since a pending alert outlives an app update. */
export type AlertTarget = {
  userId: string;
  organizationId: string;
  resource: string;
  recordId: string | null;
  notificationId?: string;
};

interface AlertText {
  id: string;
  title: string;
  body: string;
}

export interface Alert extends AlertText {
  target: AlertTarget;
}

export interface AlertService {
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  showAlert(alert: Alert): Promise<unknown>;
  /** Replaces the pending alert with the same id. `time` is in epoch milliseconds. */
  scheduleAlert(alert: Alert, time: number): Promise<unknown>;
  listPendingAlerts(): Promise<AlertText[]>;
  cancelAlert(id: string): Promise<void>;
  listDeliveredIds(): Promise<string[]>;
  dismissAlert(id: string): Promise<void>;
  /** Reports each tap, starting with the one that launched the app. */
  addTapListener(listener: (target: AlertTarget) => void): void;
  /** Call it while the bundle is evaluated: a background launch may mount no component. */
  defineBackgroundRefresh(refresh: () => Promise<void>): void;
  setBackgroundRefresh(isEnabled: boolean): Promise<void>;
}

/** Android reports `status: 'denied'` before the first request, so `status` is not used. */
function toPermission(status: Notifications.NotificationPermissionsStatus): AlertPermission {
  return status.granted ? 'granted' : status.canAskAgain ? 'undetermined' : 'denied';
}

async function createChannels(): Promise<void> {
  for (const channel of CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: i18n.t(`notifications.channels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function postAlert(alert: Alert, trigger: Notifications.NotificationTriggerInput) {
  const { id, title, body, target } = alert;
  const content = { title, body, data: target, sound: true };
  return Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

// Without a handler, the system drops an alert that falls due while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceAlerts: AlertService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === 'android') await createChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  showAlert: (alert) => postAlert(alert, { channelId: 'activity' }),
  scheduleAlert: (alert, date) =>
    postAlert(alert, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: 'reminders',
      date,
    }),
  async listPendingAlerts() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },
  cancelAlert: Notifications.cancelScheduledNotificationAsync,
  async listDeliveredIds() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => request.identifier);
  },
  dismissAlert: Notifications.dismissNotificationAsync,
  addTapListener(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as AlertTarget);
    }
    Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
  },
  defineBackgroundRefresh(refresh) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(REFRESH_TASK_NAME, () =>
      refresh().then(
        () => Success,
        () => Failed,
      ),
    );
  },
  async setBackgroundRefresh(isEnabled) {
    // Expo Go and the iOS simulator report Restricted.
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    if (isEnabled) {
      const options = { minimumInterval: REFRESH_INTERVAL_MINUTES };
      await BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, options);
    } else {
      await BackgroundTask.unregisterTaskAsync(REFRESH_TASK_NAME);
    }
  },
};
