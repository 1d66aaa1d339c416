import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '../src/createApp';

/** Runs the timers and promises that are due within `milliseconds`. Needs fake timers. */
export async function advanceTime(milliseconds = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function renderApp({ services }) {
  const App = createApp(services);
  const view = render(<App />);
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
