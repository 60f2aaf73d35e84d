import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { waitUntilIdle } from './actions';

/** Calls the listeners that are subscribed to React Native's AppState mock. */
export async function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
  await waitUntilIdle();
}

/** Moves the clock by `durationMs` while the app is suspended, so that no timer runs meanwhile. */
export async function suspendApp(durationMs = 0) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}
