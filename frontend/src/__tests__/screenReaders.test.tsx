import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, openLink, pressButton, renderApp } from '../../testing/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  jest.useFakeTimers();
  announce.mockClear();
});
afterEach(() => jest.clearAllTimers());

it('announces the errors of a form together', async () => {
  await renderApp(await createEnvironment({ isSignedIn: false }));
  await pressButton(/onefold\.test/);
  fireEvent.changeText(screen.getByLabelText('Server address'), 'http://example.com');
  await pressButton('Email me a link');
  await advanceTime();
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/\nUse an https.*\nRequired$/)]]);
});

it('announces a snackbar', async () => {
  await renderApp(await createEnvironment({ isSignedIn: false }));
  fireEvent.changeText(screen.getByLabelText('Email'), 'maya@example.com');
  await pressButton('Email me a link');
  await pressButton('Send it again');
  await advanceTime();
  expect(announce).toHaveBeenCalledWith('We sent a new link');
});

it('hides the screen under an open sheet', async () => {
  await renderApp(await createEnvironment());
  await openLink('contact-form');
  await pressButton(/^Owner/);
  expect(screen.queryByLabelText('First name')).toBeNull();
});

it('reads a tab with the count of its badge', async () => {
  const environment = await createEnvironment();
  environment.server.documents.set('/threads/unread-count', { count: 3 });
  await renderApp(environment);
  await advanceTime();
  expect(screen.getByRole('tab', { name: 'Inbox' })).toHaveAccessibilityValue({ text: /3 unread/ });
});
