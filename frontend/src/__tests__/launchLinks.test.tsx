import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { createEnvironment, SERVER_URL } from '../../testing/environment';
import { advanceTime, renderApp } from '../../testing/renderApp';

async function launchApp(environment, url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await renderApp(environment);
  for (let step = 0; step < 3; step += 1) await advanceTime();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

// The navigator takes the launch link once per process, so this test comes first.
it('opens the record of the link that launched the app', async () => {
  const environment = await createEnvironment();
  environment.server.saveRecord('contacts', { id: 'ana', firstName: 'Ana' });
  await launchApp(environment, 'onefold://contacts/ana');
  expect(screen.getByText('Ana')).toBeTruthy();
});

it('ignores a used sign-in link when the launch repeats it', async () => {
  const environment = await createEnvironment({ isSignedIn: false });
  const url = `onefold://sign-in?token=abc&server=${encodeURIComponent(SERVER_URL)}`;
  await launchApp(environment, url);
  screen.unmount();
  await launchApp(environment, url);
  expect(screen.getByText('Harbor Realty')).toBeTruthy();
});

it('refuses a sign-in link to an unencrypted server on the internet', async () => {
  const environment = await createEnvironment({ isSignedIn: false });
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('onefold://sign-in?token=abc&server=http://example.com');
  await renderApp(environment);
  expect(screen.getByText(/^Use an https/)).toBeTruthy();
});
