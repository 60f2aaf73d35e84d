import { screen } from '@testing-library/react-native';

import { pickDateTime, tap } from '@tests/support/actions';
import { pickNewCustomer } from '@tests/support/customerPicker';
import { addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

it('warns when an overlapping reservation is saved and shows both side by side', async () => {
  await renderApp({
    arrange: ({ database }) => addReservation(database, { start: 600, end: 660 }),
  });

  await tap('New reservation');
  await pickNewCustomer('Suzuki Ken');
  await pickDateTime('Start', '10:30');
  await pickDateTime('End', '11:30');
  await tap('Save');
  expect(screen.getByText(/Saved\sOverlaps Sato Hana, 10:00–11:00/)).toBeOnTheScreen();

  await tap(/^Thu, Jan 14/);
  const [firstBlock, secondBlock] = screen.getAllByTestId('timetable-block');
  expect(firstBlock).toHaveStyle({ left: '0%', width: '50%' });
  expect(secondBlock).toHaveStyle({ left: '50%', width: '50%' });
});
