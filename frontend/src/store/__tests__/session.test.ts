import { createEnvironment, SERVER_URL } from '../../../testing/environment';
import { loadSession } from '../session';

it.each([
  ['another account', 'user-2', 1],
  ['the same account', 'user-1', 0],
])('signing in to %s as %s revokes %i previous tokens', async (_name, userId, expectedCount) => {
  const { server, services } = await createEnvironment();
  const session = await loadSession(services);
  server.user.id = userId;
  await session.signIn(SERVER_URL, { token: 'link-token' });
  expect(server.requests.filter(({ url }) => url === '/auth/logout')).toHaveLength(expectedCount);
});
