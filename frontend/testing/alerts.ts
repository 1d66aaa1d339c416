import { settingsEntry, DEFAULT_SETTINGS } from '../src/store/alerts/alertStorage';
import { getUserPrefix } from '../src/store/storageKeys';
import { createEnvironment, SERVER_URL } from './environment';

export const getTimeAfter = (minuteCount) =>
  new Date(Date.now() + minuteCount * 60_000).toISOString();

/** Builds a phone on which the user has turned alerts on. */
export async function createAlertEnvironment(options) {
  const environment = await createEnvironment(options);
  const { server, services } = environment;
  services.alerts.permission = 'granted';
  server.documents.set('/notifications/alerts', { results: [] });
  const settings = { ...DEFAULT_SETTINGS, isEnabled: true, enabledAt: Date.now() };
  await settingsEntry.saveValue(getUserPrefix(SERVER_URL, server.user.id), settings);
  return {
    ...environment,
    device: services.alerts,
    saveTask: (id, values) =>
      server.saveRecord('tasks', {
        id,
        title: id,
        assigneeId: server.user.id,
        dueAt: getTimeAfter(60),
        ...values,
      }),
    listPendingTitles: () => [...services.alerts.pending.values()].map(({ title }) => title),
  };
}
