import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, openLink, pressButton, renderApp } from '../../testing/renderApp';

let backListeners = [];

/** Calls the listeners from the newest, as Android does, until one handles the press. */
async function pressBack() {
  await act(async () => void [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((each) => each !== listener)) };
  });
});
afterEach(() => jest.clearAllTimers());

describe('the back button', () => {
  it('closes a sheet and keeps the screen under it', async () => {
    await renderApp(await createEnvironment());
    await openLink('contact-form');
    await pressButton(/^Owner/);
    await pressBack();
    expect(screen.queryByLabelText('Close')).toBeNull();
    expect(screen.getByLabelText('First name')).toBeTruthy();
  });

  it('asks before it leaves an edited form', async () => {
    await renderApp(await createEnvironment());
    await openLink('contact-form');
    fireEvent.changeText(screen.getByLabelText('First name'), 'Ana');
    await pressBack();
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Ana')).toBeTruthy();
  });

  it('returns from the sign-in code to the email address', async () => {
    await renderApp(await createEnvironment({ isSignedIn: false }));
    fireEvent.changeText(screen.getByLabelText('Email'), 'maya@example.com');
    await pressButton('Email me a link');
    await pressBack();
    expect(screen.getByDisplayValue('maya@example.com')).toBeTruthy();
  });
});
