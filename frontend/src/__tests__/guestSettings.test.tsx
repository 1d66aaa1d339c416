import { screen } from '@testing-library/react-native';

import { createEnvironment, createMembership } from '../../testing/environment';
import { openLink, renderApp } from '../../testing/renderApp';

const STAFF_ROW_TITLES = /^(Members|Providers|Subscription|API keys|Audit log|Export)/;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each(['client', 'learner'])('shows a %s no staff row in Settings', async (role) => {
  await renderApp(await createEnvironment({ memberships: [createMembership(role)] }));
  await openLink('settings');
  expect(screen.queryByText('Theme')).not.toBeNull();
  expect(screen.queryAllByText(STAFF_ROW_TITLES)).toEqual([]);
});
