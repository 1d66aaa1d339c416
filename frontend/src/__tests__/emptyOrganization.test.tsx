import { fireEvent, screen } from '@testing-library/react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, openLink, renderApp } from '../../testing/renderApp';

const MAILBOX = { emailAddress: '', smsNumber: '', error: '', oauthServerNames: [] };

beforeEach(async () => {
  jest.useFakeTimers();
  const environment = await createEnvironment();
  environment.server.documents.set('/mailbox', MAILBOX).set('/providers', { results: [] });
  await renderApp(environment);
});
afterEach(() => jest.clearAllTimers());

it('opens the provider form from an unconnected channel', async () => {
  await openLink('mailbox');
  await advanceTime();
  fireEvent.press(screen.getByText('Email'));
  await advanceTime();
  expect(screen.getByLabelText('SMTP server')).toBeTruthy();
});

it('explains a picker that has no options', async () => {
  await openLink('campaign-form');
  fireEvent.press(screen.getByRole('button', { name: /^Audience tag/ }));
  await advanceTime();
  expect(screen.getByText('Nothing to choose yet')).toBeTruthy();
});
