import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { deviceAlerts } from '../alerts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const target = { userId: 'u1', organizationId: 'o1', resource: 'tasks', recordId: 't1' };

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await deviceAlerts.getPermission()).toBe(expected);
});

it('creates the Android channels before it requests the permission', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  await deviceAlerts.requestPermission();
  platform.restore();
  expect(channelIds).toEqual(['reminders', 'activity']);
});

it('schedules a reminder under its id with a date trigger', async () => {
  await deviceAlerts.scheduleAlert({ id: 'a1', title: 'Call', body: 'Due', target }, 1000);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a1',
    content: { title: 'Call', body: 'Due', data: target, sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

it('reports and clears the tap that launched the app', () => {
  const notification = { request: { content: { data: target } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const listener = jest.fn();
  deviceAlerts.addTapListener(listener);
  expect(listener.mock.calls).toEqual([[target]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a rejected refresh as a failed task', async () => {
  deviceAlerts.defineBackgroundRefresh(() => Promise.reject(new Error('offline')));
  const [[, runTask]] = TaskManager.defineTask.mock.calls;
  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

it('registers the task that it defined', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Available);
  deviceAlerts.defineBackgroundRefresh(jest.fn());
  await deviceAlerts.setBackgroundRefresh(true);
  const [[taskName]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('registers no task where background tasks are restricted, as in Expo Go', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Restricted);
  await deviceAlerts.setBackgroundRefresh(true);
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});
