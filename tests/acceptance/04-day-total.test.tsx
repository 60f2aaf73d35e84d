import { screen } from '@testing-library/react-native';

import { enterText, tap } from '@tests/support/actions';
import { addProduct, addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

it('shows ¥4,500 in the Day view for a completed ¥5,000 service with a ¥500 discount', async () => {
  await renderApp({
    arrange: async ({ database }) => {
      const service = await addProduct(database, { price: 5000 });
      await addReservation(database, { itemIds: [service.id] });
    },
  });

  await tap(/Sato Hana/);
  await tap('Mark completed');
  await enterText('Discount', '500');
  await tap(/^Save/);
  await tap('Sales', 'tab');

  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'Total, ¥4,500' })).toBeOnTheScreen();
});
