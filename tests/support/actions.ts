import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

const FRAME_MS = 20;
const IDLE_FRAME_COUNT = 6;

let tapCount = 0;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets chained queries, effects and the store's batched notifications finish. */
export async function waitUntilIdle() {
  for (let frameIndex = 0; frameIndex < IDLE_FRAME_COUNT; frameIndex++) await advanceTime(FRAME_MS);
}

async function tapElement(element) {
  tapCount += 1;
  fireEvent.press(element);
  await waitUntilIdle();
}

export async function tap(name, role = 'button') {
  await tapElement(await screen.findByRole(role, { name }));
}

/** Taps a button of the open dialog. */
export async function answerDialog(name) {
  await tapElement(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilIdle();
}

/** Sets a DateField to `YYYY-MM-DD` or a TimeField to `HH:mm`. */
export async function pickDateTime(label, text) {
  await tap(new RegExp(`^${label}, `));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), text);
  await waitUntilIdle();
  if (Platform.OS === 'ios') await tap('Done');
}

/** Returns the number of taps that `flow` makes. */
export async function countTaps(flow) {
  const initialTapCount = tapCount;
  await flow();
  return tapCount - initialTapCount;
}
