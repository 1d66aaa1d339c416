import { FakeSocket } from '../../../../dev/testing/fakeSocket';
import { openEventSocket } from '../eventSocket';

const CREDENTIALS = { token: 'token', organizationId: 'org-1' };

async function connectSocket(isReachable = true) {
  jest.useFakeTimers();
  const sockets = [];
  const handlers = { onReady: jest.fn(), onEvent: jest.fn(), onAccessEnded: jest.fn() };
  const connection = openEventSocket({
    ...handlers,
    getCredentials: () => CREDENTIALS,
    createSocket: () => sockets[sockets.push(new FakeSocket(() => isReachable)) - 1],
  });
  await jest.advanceTimersByTimeAsync(1);
  return { sockets, connection, ...handlers };
}

afterEach(() => jest.clearAllTimers());

it('sends the credentials in the first frame', async () => {
  const { sockets } = await connectSocket();
  expect(sockets[0].sentFrames).toEqual([JSON.stringify(CREDENTIALS)]);
});

it('reports readiness again after a drop', async () => {
  const { sockets, onReady } = await connectSocket();
  sockets[0].close(1006);
  await jest.advanceTimersByTimeAsync(1100);
  expect(onReady).toHaveBeenCalledTimes(2);
});

it('backs off while the server is unreachable', async () => {
  const { sockets } = await connectSocket(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets.length).toBeGreaterThan(4);
  expect(sockets.length).toBeLessThan(10);
});

it('stays closed after close()', async () => {
  const { sockets, connection } = await connectSocket();
  connection.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});
