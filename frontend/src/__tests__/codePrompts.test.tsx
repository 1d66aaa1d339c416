import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply } from '../../../dev/testing/memoryServer';
import { createEnvironment, createMembership } from '../../testing/environment';
import { advanceTime, openLink, pressButton, renderApp, typeText } from '../../testing/renderApp';

const submitCode = (code) => typeText('6-digit code', code);

const listBodies = ({ requests }, url) =>
  requests.filter((request) => request.url === url).map(({ body }) => body);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the second factor of a sign-in', () => {
  async function openSignInLink() {
    const environment = await createEnvironment({ isSignedIn: false });
    environment.server.writeFaults.push(createErrorReply(403, 'two_step_required'));
    await renderApp(environment);
    await openLink('sign-in?token=link-token');
    return environment;
  }

  it('repeats the link with the code, in Latin digits', async () => {
    const { server, services } = await openSignInLink();
    await submitCode('١٢٣ ٤٥٦');
    expect(listBodies(server, '/auth/magic/verify').at(-1)).toMatchObject({
      token: 'link-token',
      twoStepCode: '123456',
    });
    expect(await services.tokenStorage.getToken()).toBe('token');
  });

  it('accepts a recovery code', async () => {
    const { server } = await openSignInLink();
    await pressButton('Use a recovery code');
    await typeText('Recovery code', 'abcd-efgh');
    await pressButton('Verify');
    expect(listBodies(server, '/auth/magic/verify').at(-1).twoStepCode).toBe('abcd-efgh');
  });

  it('sends no incomplete code', async () => {
    const { server } = await openSignInLink();
    await submitCode('12345');
    expect(listBodies(server, '/auth/magic/verify')).toHaveLength(1);
  });

  it('does not resend a wrong code when only whitespace changes', async () => {
    const { server } = await openSignInLink();
    server.writeFaults.push(createErrorReply(400, 'invalid_code'));
    await submitCode('123456');
    await submitCode('123456 ');
    expect(listBodies(server, '/auth/magic/verify')).toHaveLength(2);
  });

  it('stays open after a wrong code', async () => {
    const { server } = await openSignInLink();
    server.writeFaults.push(createErrorReply(400, 'invalid_code'));
    await submitCode('123456');
    expect(screen.queryByText('invalid_code')).not.toBeNull();
    expect(screen.queryByLabelText('Verify')).not.toBeNull();
  });
});

describe('reauthentication', () => {
  async function requestApiKey() {
    const environment = await createEnvironment();
    const { server } = environment;
    await renderApp(environment);
    await openLink('settings/api-keys/new');
    server.documents.set('/auth/reauthentication', { method: 'email' });
    server.documents.set('/api-keys', { name: 'Sync', key: 'onefold_secret' });
    server.writeFaults.push(createErrorReply(403, 'reauthentication_required'));
    await typeText('Name', 'Sync');
    await pressButton('Create key');
    return environment;
  }

  it('repeats the refused request after the code', async () => {
    const { server } = await requestApiKey();
    await submitCode('123456');
    const [refusedBody, repeatedBody] = listBodies(server, '/api-keys');
    expect(repeatedBody).toEqual(refusedBody);
    expect(screen.queryByText('onefold_secret')).not.toBeNull();
  });

  it('keeps the session and the form when it is closed', async () => {
    const { server, services } = await requestApiKey();
    await pressButton('Close');
    expect(listBodies(server, '/api-keys')).toHaveLength(1);
    expect(screen.queryByDisplayValue('Sync')).not.toBeNull();
    expect(await services.tokenStorage.getToken()).toBe('token');
  });

  it('closes when the session ends', async () => {
    const { server } = await requestApiKey();
    server.writeFaults.push(createErrorReply(401, 'authentication_failed'));
    await submitCode('123456');
    await advanceTime();
    expect(screen.queryByLabelText('Verify')).toBeNull();
  });
});

it('keeps an edit that a new requirement refuses, and sends it after the setup', async () => {
  const membership = createMembership('member');
  const environment = await createEnvironment({ memberships: [membership] });
  const { server } = environment;
  const setNeedsTwoStep = (needsTwoStep) =>
    server.documents.set('/me/memberships', { results: [{ ...membership, needsTwoStep }] });
  await renderApp(environment);
  await openLink('contact-form');
  setNeedsTwoStep(true);
  server.writeFaults.push(createErrorReply(403, 'two_step_setup_required'));
  await typeText('First name', 'Ana');
  fireEvent.press(screen.getByLabelText('Save'));
  await advanceTime(10);
  expect(server.listRecords('contacts')).toEqual([]);
  setNeedsTwoStep(false);
  await pressButton('Check again');
  await advanceTime();
  expect(server.listRecords('contacts')).toMatchObject([{ firstName: 'Ana' }]);
});
