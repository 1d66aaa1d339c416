import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAlertEnvironment } from '../../testing/alerts';
import { createEnvironment, createMembership } from '../../testing/environment';
import { advanceTime, openLink, pressButton, renderApp, typeText } from '../../testing/renderApp';

const memberships = [createMembership(), createMembership('admin', 'org-2', 'Fern Coaching')];
const target = { userId: 'user-1', organizationId: 'org-2', resource: 'tasks', recordId: 'Call' };

async function saveTaskForm(title, path = 'task-form') {
  await openLink(path);
  await typeText('Title', title);
  await pressButton('Save');
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
afterEach(() => jest.clearAllTimers());

describe('permission', () => {
  it('is not requested at launch', async () => {
    const environment = await createEnvironment();
    await renderApp(environment);
    expect(environment.services.alerts.requestCount).toBe(0);
  });

  it('is requested on saving a task with a due time, which is then scheduled', async () => {
    const environment = await createEnvironment();
    environment.services.alerts.promptAnswer = 'granted';
    await renderApp(environment);
    await act(async () => environment.setConnected(false));
    await saveTaskForm('Call Ana');
    expect(await environment.services.alerts.listPendingAlerts()).toMatchObject([
      { title: 'Call Ana' },
    ]);
  });

  it('is not requested again after a denial', async () => {
    const environment = await createEnvironment();
    await renderApp(environment);
    await act(async () => environment.setConnected(false));
    await saveTaskForm('Call Ana');
    await act(async () => environment.setConnected(true));
    await advanceTime();
    await act(async () => environment.setConnected(false));
    await saveTaskForm('Call Kenji');
    expect(environment.services.alerts.requestCount).toBe(1);
  });

  it('offers the system settings once denied', async () => {
    const environment = await createEnvironment();
    environment.services.alerts.permission = 'denied';
    await renderApp(environment);
    await openLink('settings/notifications');
    fireEvent.press(screen.getByText('Open Settings'));
    await advanceTime();
    expect(environment.services.openSystemSettings).toHaveBeenCalled();
  });
});

it('reschedules a task that is edited offline', async () => {
  const environment = await createAlertEnvironment();
  environment.saveTask('Call');
  await renderApp(environment);
  await act(async () => environment.setConnected(false));
  await saveTaskForm('Email Ana', 'task-form/Call');
  expect(environment.listPendingTitles()).toEqual(['Email Ana']);
});

describe('a tap', () => {
  async function createPhoneWithTask() {
    const environment = await createAlertEnvironment({ memberships });
    environment.saveTask('Call');
    return environment;
  }

  function expectOpenTask({ server }) {
    expect(screen.getByDisplayValue('Call')).toBeTruthy();
    expect(server.user.lastOrgId).toBe('org-2');
  }

  it('opens the record in its organization from a cold start', async () => {
    const environment = await createPhoneWithTask();
    environment.device.launchTarget = target;
    await renderApp(environment);
    expectOpenTask(environment);
  });

  it('switches organization while the app is running', async () => {
    const environment = await createPhoneWithTask();
    await renderApp(environment);
    await act(async () => environment.device.tapAlert(target));
    for (let step = 0; step < 4; step += 1) await advanceTime();
    expectOpenTask(environment);
  });

  it('marks its notification as read', async () => {
    const environment = await createPhoneWithTask();
    environment.device.launchTarget = { ...target, notificationId: 'n1' };
    await renderApp(environment);
    expect(environment.server.requests.map(({ url }) => url)).toContain('/notifications/n1/read');
  });
});
