import { screen } from '@testing-library/react-native';

import { tap } from '@tests/support/actions';
import { swipePager } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

const ROKUYO_LABEL = /^(Sensho|Tomobiki|Senbu|Butsumetsu|Taian|Shakko)$/;
const DAY_COUNTS_OF_2026 = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

it('shows one of the six rokuyo labels on every date of 2026', async () => {
  await renderApp();
  await tap('January 2027');
  await tap('Previous year');
  await tap('January 2026', 'radio');

  const labelCounts = [];
  while (labelCounts.length < DAY_COUNTS_OF_2026.length) {
    labelCounts.push(screen.getAllByText(ROKUYO_LABEL).length);
    await swipePager('month-swipe', 1);
  }

  expect(labelCounts).toEqual(DAY_COUNTS_OF_2026);
});
