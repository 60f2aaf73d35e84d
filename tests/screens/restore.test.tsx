import { screen } from '@testing-library/react-native';

import { reservations } from '@/db/schema/reservations';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { storedPreferences } from '@/services/storedPreferences';
import { answerDialog, tap } from '@tests/support/actions';
import { backUpPhone, createPhone, getOwnerAccount } from '@tests/support/backup';
import { addCustomer, addReservation } from '@tests/support/records';
import { renderBackupApp } from '@tests/support/renderBackupApp';

/** The backup has Sato Hana; the phone also has Ito Ken. */
async function arrangeOlderBackup({ database, backUp }) {
  await addCustomer(database, { name: 'Sato Hana' });
  await backUp();
  await addCustomer(database, { name: 'Ito Ken' });
}

async function restoreBackup() {
  await tap(/^Restore, /);
  await answerDialog('Restore');
}

describe('Restore', () => {
  it('warns with the number of customers and the date of the backup', async () => {
    await renderBackupApp({ arrange: arrangeOlderBackup });

    await tap(/^Restore, /);

    expect(screen.getByText(/This phone has 2 customers.*Jan 14, 2027, 12:00/)).toBeOnTheScreen();
  });

  it('downloads nothing when the warning is cancelled', async () => {
    const { server } = await renderBackupApp({ arrange: arrangeOlderBackup });
    server.requests.length = 0;

    await tap(/^Restore, /);
    await answerDialog('Cancel');

    expect(server.requests).toEqual([]);
  });

  it('opens the paywall after a lapse', async () => {
    const { getPathname } = await renderBackupApp({
      billingState: 'lapsed',
      arrange: arrangeOlderBackup,
    });

    await tap(/^Restore, /);

    expect(getPathname()).toBe('/paywall');
  });

  it('rejects a backup from a newer version before the warning', async () => {
    await renderBackupApp({
      arrange: ({ migrations, backUp }) => backUp({ schemaVersion: migrations.length + 1 }),
    });

    await tap(/^Restore, /);

    expect(screen.getByText(/made by a newer version of Najimi/)).toBeOnTheScreen();
  });

  it('explains a damaged backup', async () => {
    const { server } = await renderBackupApp({ arrange: arrangeOlderBackup });
    getOwnerAccount(server).blobs.clear();

    await restoreBackup();

    expect(
      screen.getByText(/damaged or incomplete.*Nothing on this phone was changed/s),
    ).toBeOnTheScreen();
  });

  it('keeps the owner on the screen while it runs', async () => {
    const { server, getPathname } = await renderBackupApp({
      url: '/other',
      arrange: arrangeOlderBackup,
    });
    await tap(/Backup\/Restore/);
    server.mode = 'slow';
    await restoreBackup();

    await tap('Back');

    expect(getPathname()).toBe('/backup');
  });

  it('applies the restored preferences at once', async () => {
    await renderBackupApp({
      async arrange({ adapters: { keyValueStorage }, backUp }) {
        await storedPreferences.write(keyValueStorage, { ...DEFAULT_PREFERENCES, language: 'ja' });
        await backUp();
        await storedPreferences.remove(keyValueStorage);
      },
    });

    await restoreBackup();

    expect(screen.getByRole('heading', { name: 'バックアップ/復元' })).toBeOnTheScreen();
  });

  it('schedules the restored reminders and cancels the others', async () => {
    const values = { date: '2027-01-20', reminderMinutes: 60 };
    const { adapters } = await renderBackupApp({
      async arrange({ database, backUp }) {
        await addReservation(database, { ...values, id: 'backed-up' });
        await backUp();
        await database.delete(reservations);
        await addReservation(database, { ...values, id: 'local' });
      },
    });

    await restoreBackup();

    expect(await adapters.notifier.listScheduledIds()).toEqual(['backed-up']);
  });
});

describe('the offer to restore the latest backup', () => {
  it("brings the old phone's customers to a new phone", async () => {
    await renderBackupApp({
      url: '/other',
      async arrange({ server }) {
        const oldPhone = await createPhone(server);
        await backUpPhone(server, oldPhone);
        await addCustomer(oldPhone.database, { name: 'Sato Hana' });
        await backUpPhone(server, oldPhone);
      },
    });
    await tap(/Backup\/Restore/);

    await tap('Restore latest backup');
    await answerDialog('Restore');

    await tap('Back');
    await tap('Customers', 'tab');
    expect(screen.getByText('Sato Hana')).toBeOnTheScreen();
  });

  it('stays for a retry when the connection is lost', async () => {
    const { server } = await renderBackupApp({ arrange: ({ backUp }) => backUp() });
    server.mode = 'unreachable';

    await tap('Restore latest backup');
    await answerDialog('Restore');

    expect(screen.getByText(/Nothing on this phone was changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore latest backup' })).toBeOnTheScreen();
  });

  it('is absent on a phone with records', async () => {
    await renderBackupApp({ arrange: arrangeOlderBackup });

    expect(screen.queryByRole('button', { name: 'Restore latest backup' })).toBeNull();
  });
});

describe('undoing a restore', () => {
  it('brings back the replaced customers after a restart, even offline', async () => {
    const { adapters, restartApp } = await renderBackupApp({ arrange: arrangeOlderBackup });
    await restoreBackup();
    adapters.network.isConnected = false;
    await restartApp('/other');
    await tap(/Backup\/Restore/);

    await tap(/^Undo, /);
    await answerDialog('Undo');

    await tap('Back');
    await tap('Customers', 'tab');
    expect(screen.getByText('Ito Ken')).toBeOnTheScreen();
  });

  it('keeps the restored data in place of the replaced data', async () => {
    await renderBackupApp({ arrange: arrangeOlderBackup });
    await restoreBackup();

    await tap(/^Undo, /);
    await answerDialog('Undo');

    expect(screen.getByText('1 customer\nKept until Jan 21')).toBeOnTheScreen();
  });

  it('drops the notice of a later restore that failed', async () => {
    const { server } = await renderBackupApp({ arrange: arrangeOlderBackup });
    await restoreBackup();
    getOwnerAccount(server).blobs.clear();
    await restoreBackup();

    await tap(/^Undo, /);
    await answerDialog('Undo');

    expect(screen.queryByText(/Nothing on this phone was changed/)).toBeNull();
  });

  it('is no longer offered once the replaced data is deleted', async () => {
    await renderBackupApp({ arrange: arrangeOlderBackup });
    await restoreBackup();

    await tap(/^Delete replaced data, /);
    await answerDialog('Delete');

    expect(screen.queryByRole('button', { name: /^Undo, / })).toBeNull();
  });
});
