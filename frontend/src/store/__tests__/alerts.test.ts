import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { createAlertEnvironment, getTimeAfter } from '../../../testing/alerts';
import { createMembership, SERVER_URL } from '../../../testing/environment';
import { createAlertManager } from '../alerts/alertManager';
import { MAX_PENDING_COUNT } from '../alerts/alertSchedule';
import { loadSession } from '../session';
import { getQueueKey, getWorkspacePrefix } from '../storageKeys';

const TWO_MEMBERSHIPS = [createMembership(), createMembership('member', 'org-2', 'Fern')];

async function startManager(environment) {
  const session = await loadSession(environment.services);
  return { session, manager: createAlertManager(environment.services, session) };
}

async function createPhone(options) {
  const environment = await createAlertEnvironment(options);
  return { ...environment, ...(await startManager(environment)) };
}

async function createPhoneWithReminder(options) {
  const phone = await createPhone(options);
  phone.saveTask('Call Ana');
  await phone.manager.refreshInBackground();
  expect(phone.listPendingTitles()).toContain('Call Ana');
  return phone;
}

function publishNotification({ server }, createdAt = getTimeAfter(0)) {
  const notification = { id: 'n1', title: 'New lead', body: '', resource: 'contacts', createdAt };
  server.documents.set('/notifications/alerts', { results: [{ ...notification, recordId: 'c1' }] });
}

const flushOperations = () => jest.advanceTimersByTimeAsync(1);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
afterEach(() => jest.clearAllTimers());

describe('reminders', () => {
  it('schedules only open, future tasks of the user', async () => {
    const phone = await createPhone();
    phone.saveTask('Open');
    phone.saveTask('Done', { done: true });
    phone.saveTask('Past', { dueAt: getTimeAfter(-5) });
    phone.saveTask('Undated', { dueAt: null });
    phone.saveTask('Not mine', { assigneeId: 'user-2' });
    await phone.manager.refreshInBackground();
    expect(phone.listPendingTitles()).toEqual(['Open']);
  });

  it('schedules a meeting 10 minutes before its start', async () => {
    const { server, manager, device } = await createPhone();
    const period = { startAt: getTimeAfter(60), endAt: getTimeAfter(90) };
    server.saveRecord('meetings', { id: 'm1', hostId: 'user-1', ...period });
    await manager.refreshInBackground();
    const expected = [{ time: Date.parse(getTimeAfter(50)) }];
    expect([...device.pending.values()]).toMatchObject(expected);
  });

  it('replaces the alert of a task that was moved', async () => {
    const { saveTask, manager, device } = await createPhoneWithReminder();
    saveTask('Call Ana', { dueAt: getTimeAfter(120) });
    await manager.refreshInBackground();
    const expected = [{ time: Date.parse(getTimeAfter(120)) }];
    expect([...device.pending.values()]).toMatchObject(expected);
  });

  it('updates the alert of a task that was renamed', async () => {
    const phone = await createPhoneWithReminder();
    phone.saveTask('Call Ana', { title: 'Email Ana' });
    await phone.manager.refreshInBackground();
    expect(phone.listPendingTitles()).toEqual(['Email Ana']);
  });

  it('applies queued edits to the records of a background refresh', async () => {
    const phone = await createPhone();
    const record = phone.saveTask('Call Ana');
    const edit = { resourceName: 'tasks', action: 'update', record, body: { done: true } };
    const key = getQueueKey(getWorkspacePrefix(SERVER_URL, 'user-1', 'org-1'), 1);
    await AsyncStorage.setItem(key, JSON.stringify(edit));
    await phone.manager.refreshInBackground();
    expect(phone.listPendingTitles()).toEqual([]);
  });

  it('keeps the soonest alerts of all organizations within the limit of iOS', async () => {
    const phone = await createPhone({ memberships: TWO_MEMBERSHIPS });
    for (let minutes = 50; minutes > 0; minutes -= 1) {
      phone.saveTask(`Task ${minutes}`, { dueAt: getTimeAfter(minutes) });
    }
    await phone.manager.refreshInBackground();
    const times = [...phone.device.pending.values()].map(({ time }) => time);
    expect(times).toHaveLength(MAX_PENDING_COUNT);
    expect(Math.max(...times)).toBe(Date.parse(getTimeAfter(MAX_PENDING_COUNT / 2)));
  });

  it('keeps an alert that the system has not delivered on time', async () => {
    const phone = await createPhoneWithReminder();
    jest.setSystemTime(Date.parse(getTimeAfter(61)));
    await phone.manager.refreshInBackground();
    expect(phone.listPendingTitles()).toEqual(['Call Ana']);
  });

  it('keeps reminders when a refresh fails', async () => {
    const phone = await createPhoneWithReminder();
    phone.setConnected(false);
    await expect(phone.manager.refreshInBackground()).rejects.toMatchObject({ code: 'offline' });
    expect(phone.listPendingTitles()).toEqual(['Call Ana']);
  });

  it('cancels the alerts of a resource whose lead time is null', async () => {
    const phone = await createPhoneWithReminder();
    await phone.manager.updateSettings({ leadMinutes: { tasks: null, meetings: 10 } });
    expect(phone.listPendingTitles()).toEqual([]);
  });
});

describe('new notifications', () => {
  it('shows each once, across restarts', async () => {
    const phone = await createPhone();
    publishNotification(phone);
    await phone.manager.refreshInBackground();
    await (await startManager(phone)).manager.refreshInBackground();
    expect(phone.device.delivered).toMatchObject([{ target: { recordId: 'c1' } }]);
  });

  it('skips those from before alerts were turned on', async () => {
    const phone = await createPhone();
    publishNotification(phone, getTimeAfter(-1));
    await phone.manager.refreshInBackground();
    expect(phone.device.delivered).toEqual([]);
  });
});

describe('end of access', () => {
  it('cancels pending alerts and the background refresh on sign-out', async () => {
    const { session, device } = await createPhoneWithReminder();
    await session.signOut();
    await flushOperations();
    expect([device.pending.size, device.isBackgroundRefreshEnabled]).toEqual([0, false]);
  });

  it('dismisses delivered alerts on sign-out', async () => {
    const phone = await createPhone();
    publishNotification(phone);
    await phone.manager.refreshInBackground();
    await phone.session.signOut();
    await flushOperations();
    expect(phone.device.delivered).toEqual([]);
  });

  it('discards a response that arrives after sign-out', async () => {
    const phone = await createPhone();
    phone.saveTask('Call Ana');
    publishNotification(phone);
    phone.services.httpAdapter = async (config) => {
      if (config.url === '/tasks') await phone.session.signOut();
      return phone.server.adapter(config);
    };
    await phone.manager.refreshInBackground();
    expect([phone.listPendingTitles(), phone.device.delivered]).toEqual([[], []]);
  });

  it('cancels pending alerts when a background refresh gets a 401', async () => {
    const phone = await createPhoneWithReminder();
    phone.services.httpAdapter = async (config) => {
      throw new AxiosError('Refused', undefined, config, null, { status: 401, data: {} });
    };
    await phone.manager.refreshInBackground();
    expect(phone.listPendingTitles()).toEqual([]);
  });

  it('cancels only the alerts of a membership that was lost', async () => {
    const { server, manager, device } = await createPhoneWithReminder({
      memberships: TWO_MEMBERSHIPS,
    });
    server.documents.set('/me/memberships', { results: [TWO_MEMBERSHIPS[1]] });
    await manager.refreshInBackground();
    expect([...device.pending.values()]).toMatchObject([{ target: { organizationId: 'org-2' } }]);
  });

  it('ignores a tap on the alert of another user', async () => {
    const { device, manager } = await createPhone();
    device.tapAlert({ userId: 'user-2', organizationId: 'org-1', resource: 'tasks' });
    expect(manager.getState().tappedTarget).toBeNull();
  });
});
