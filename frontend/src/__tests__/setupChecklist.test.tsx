import { fireEvent, screen } from '@testing-library/react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, renderApp } from '../../testing/renderApp';

const setupChecklist = {
  hasContacts: true,
  hasEmail: false,
  hasBookingPage: false,
  hasTeam: false,
};

async function renderChecklist() {
  const environment = await createEnvironment();
  const { documents } = environment.server;
  documents.set('/home', { ...documents.get('/home'), setupChecklist });
  await renderApp(environment);
  return environment;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('counts the completed steps', async () => {
  await renderChecklist();
  expect(screen.getByText('1 of 4 done')).toBeTruthy();
});

it('stays on Home when the dismissal cannot be sent', async () => {
  const environment = await renderChecklist();
  environment.server.isReachable = false;
  fireEvent.press(screen.getByText('Dismiss'));
  await advanceTime();
  expect(screen.getByText('Get started')).toBeTruthy();
});
