import { screen } from '@testing-library/react-native';

import { answerDialog, tap } from '@tests/support/actions';
import { addCustomer } from '@tests/support/records';
import { renderBackupApp } from '@tests/support/renderBackupApp';

const NAMES = ['Sato Hana', 'Ito Ken'];

async function deleteCustomer(name) {
  await tap(new RegExp(name));
  await tap('Edit');
  await tap('Delete');
  await answerDialog('Delete');
}

it('returns deleted customers when a backup is restored', async () => {
  await renderBackupApp({
    url: '/customers',
    async arrange({ database, backUp }) {
      for (const name of NAMES) await addCustomer(database, { name });
      await backUp();
    },
  });
  for (const name of NAMES) await deleteCustomer(name);
  expect(screen.getByText('No customers yet')).toBeOnTheScreen();

  await tap('Other', 'tab');
  await tap(/Backup\/Restore/);
  await tap(/^Restore, /);
  await answerDialog('Restore');
  await tap('Back');
  await tap('Customers', 'tab');

  for (const name of NAMES) expect(screen.getByText(name)).toBeOnTheScreen();
});
