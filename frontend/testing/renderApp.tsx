import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '../src/createApp';
import { assertAccessible, watchView } from './accessibility';

/** Runs the timers and promises that are due within `milliseconds`. Needs fake timers. */
export async function advanceTime(milliseconds = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function renderApp({ services }) {
  const App = createApp(services);
  const view = render(<App />);
  watchView(view);
  // Loading the session, opening the workspace and mounting the navigator each take a render.
  for (let step = 0; step < 4; step += 1) await advanceTime();
  return view;
}

/** Delivers a deep link such as `contacts/1` to the running app. */
export async function openLink(path) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.at(-1)({ url: `onefold://${path}` }));
  await advanceTime();
}

/** Presses the topmost control named `name`, and checks the sheet or dialog that this opens. */
export async function pressButton(name) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await advanceTime();
  assertAccessible();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime();
}
