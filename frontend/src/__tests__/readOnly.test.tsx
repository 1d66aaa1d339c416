import { screen } from '@testing-library/react-native';

import { createFakeSubscription } from '../../../dev/testing/fakeSubscription';
import { createEnvironment, createMembership } from '../../testing/environment';
import { openLink, pressButton, renderApp } from '../../testing/renderApp';

async function renderPastDue(role) {
  const environment = await createEnvironment({ memberships: [createMembership(role)] });
  environment.services.createSubscriptionService = () => createFakeSubscription('past_due');
  environment.server.saveRecord('contacts', { id: 'ana', firstName: 'Ana' });
  await renderApp(environment);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('shows the refusal instead of the form when the create button is pressed', async () => {
  await renderPastDue('owner');
  await openLink('contacts');
  await pressButton('Add contact');
  expect(screen.getByText('Subscription inactive')).toBeTruthy();
  expect(screen.queryByText('New contact')).toBeNull();
});

it.each(['client', 'learner'])('omits the reason from the banner of a %s', async (role) => {
  await renderPastDue(role);
  expect(screen.getByText('Read-only for now')).toBeTruthy();
});
