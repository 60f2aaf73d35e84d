import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { waitUntilIdle } from './actions';

export async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await waitUntilIdle();
}

/** Swipes a pager by `pageRatio` of its width. A positive ratio moves towards the next page. */
export function swipePager(testId, pageRatio) {
  const translationX = -pageRatio * Dimensions.get('window').width;
  return fireGesture(testId, [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}

/** Holds a timetable block at `y` from its top, moves it by `translationY` and releases it. */
export function dragBlock(entryId, { y, translationY, endState = State.END }) {
  return fireGesture(`block-drag-${entryId}`, [
    { state: State.BEGAN, y, translationY: 0 },
    { state: State.ACTIVE, y, translationY: 0 },
    { translationY },
    { state: endState, translationY },
  ]);
}
