import { screen } from '@testing-library/react-native';

import { tap } from '@tests/support/actions';
import { readPhoneData } from '@tests/support/backup';
import { addChart } from '@tests/support/records';
import { renderBackupApp } from '@tests/support/renderBackupApp';

it('shows the offline message and leaves local data unchanged', async () => {
  const app = await renderBackupApp({
    billingState: 'free',
    isSignedIn: false,
    async arrange({ adapters, database }) {
      await addChart(database);
      adapters.network.isConnected = false;
    },
  });
  const initialData = await readPhoneData(app);

  await tap('Back up now');

  expect(screen.getByText('Offline – try again later')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/backup');
  expect(await readPhoneData(app)).toEqual(initialData);
});
