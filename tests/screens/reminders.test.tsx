import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { deleteReservations } from '@/db/reservationRepository';
import { answerDialog, enterText, pickDateTime, tap, waitUntilIdle } from '@tests/support/actions';
import { suspendApp } from '@tests/support/appState';
import { enterPasscode } from '@tests/support/passcode';
import { addCustomer, addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { renderBackupApp } from '@tests/support/renderBackupApp';
import { listStoredReservations } from '@tests/support/reservations';
import { addPasscode } from '@tests/support/secureItems';

const RESERVATION_ID = 'reservation-1';
const CUSTOMER_ID = 'customer-1';

/** Starts with Sato Hana booked tomorrow from 10:00 to 11:00. */
async function renderWithReservation({
  url = `/reservation?id=${RESERVATION_ID}`,
  billingState = 'subscribed',
  permission = 'granted',
  reminderMinutes = 60,
  arrange,
} = {}) {
  const app = await renderApp({
    url,
    arrange: async ({ adapters, database }) => {
      await adapters.billing.setState(billingState);
      adapters.notifier.permission = permission;
      await addCustomer(database, { id: CUSTOMER_ID });
      const values = { id: RESERVATION_ID, customerId: CUSTOMER_ID, date: '2027-01-15' };
      await addReservation(database, { ...values, reminderMinutes });
      await arrange?.(adapters);
    },
  });
  await waitUntilIdle();
  return { ...app, notifier: app.adapters.notifier };
}

async function chooseReminder(label) {
  await tap('Reminder');
  await tap(label, 'radio');
}

async function tapNotification(notifier, reservationId = RESERVATION_ID) {
  act(() => notifier.tapNotification(reservationId));
  await waitUntilIdle();
}

const getReminderRow = () => screen.getByRole('button', { name: 'Reminder' });

describe('choosing a reminder', () => {
  it('leaves a free user without one after closing the paywall', async () => {
    await renderWithReservation({ billingState: 'free', reminderMinutes: null });

    await chooseReminder('1 day before');
    await tap('Close');

    expect(getReminderRow()).toHaveTextContent(/None/);
  });

  it('keeps the choice and the draft through a purchase', async () => {
    const { database } = await renderWithReservation({
      billingState: 'free',
      reminderMinutes: null,
    });
    await enterText('Memo', 'Unscented oil');

    await chooseReminder('1 day before');
    await tap('Subscribe');
    await tap('Continue');
    await tap('Save');

    expect(await listStoredReservations(database)).toMatchObject([
      { memo: 'Unscented oil', reminderMinutes: 1440 },
    ]);
  });

  it('says when its time has already passed', async () => {
    await renderWithReservation();

    await chooseReminder('1 day before');

    expect(screen.getByText('This reminder’s time has already passed')).toBeOnTheScreen();
  });

  it('schedules it once the owner allows notifications', async () => {
    const { notifier } = await renderWithReservation({
      permission: 'requestable',
      reminderMinutes: null,
    });

    await chooseReminder('At start');
    await tap('Save');

    expect(notifier.getPending()).toMatchObject([{ triggerAt: new Date(2027, 0, 15, 10) }]);
  });

  it('saves and shows a hint when permission is denied', async () => {
    const { database } = await renderWithReservation({
      permission: 'denied',
      reminderMinutes: null,
    });

    await chooseReminder('1 h before');
    await tap('Save');

    expect(screen.getByText(/Saved\s+Notifications are off in system settings/)).toBeOnTheScreen();
    expect(await listStoredReservations(database)).toMatchObject([{ reminderMinutes: 60 }]);
  });

  if (Platform.OS === 'android') {
    it('links to the setting for exact alarms on Android 14', async () => {
      const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
      const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
      await renderWithReservation();

      await tap('Open settings');
      versionSpy.mockRestore();

      expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    });
  }
});

describe('reminders after a lapse', () => {
  it('moves an existing reminder with its reservation', async () => {
    const { notifier } = await renderWithReservation({ billingState: 'lapsed' });

    await pickDateTime('Start', '15:00');
    await tap('Save');

    expect(notifier.getPending()).toMatchObject([{ triggerAt: new Date(2027, 0, 15, 14) }]);
  });

  it('lets the owner remove an existing reminder', async () => {
    const { notifier } = await renderWithReservation({ billingState: 'lapsed' });

    await chooseReminder('None');
    await tap('Save');

    expect(notifier.cancelledIds).toEqual([RESERVATION_ID]);
  });

  it('opens the paywall for another offset', async () => {
    await renderWithReservation({ billingState: 'lapsed' });

    await chooseReminder('At start');

    expect(screen.getByText('Never miss a reservation, and more')).toBeOnTheScreen();
  });
});

describe('the schedule on the device', () => {
  it('follows the rename of a customer', async () => {
    const { notifier } = await renderWithReservation({ url: `/customer/edit?id=${CUSTOMER_ID}` });

    await enterText('Name', 'Suzuki Hana');
    await tap('Save');

    expect(notifier.getPending()).toMatchObject([{ title: 'Suzuki Hana' }]);
  });

  it('follows the deletion of a customer', async () => {
    const { notifier } = await renderWithReservation({ url: `/customer/edit?id=${CUSTOMER_ID}` });

    await tap('Delete');
    await answerDialog('Delete');

    expect(notifier.cancelledIds).toEqual([RESERVATION_ID]);
  });

  it('follows a restore', async () => {
    const { adapters } = await renderBackupApp({
      async arrange({ database, backUp }) {
        await addReservation(database, {
          id: RESERVATION_ID,
          date: '2027-01-15',
          reminderMinutes: 60,
        });
        await backUp();
        await deleteReservations(database, [RESERVATION_ID]);
        await addReservation(database, { date: '2027-01-16', reminderMinutes: 60 });
      },
    });

    await tap(/^Restore, /);
    await answerDialog('Restore');
    await screen.findByText('Restore complete');
    await waitUntilIdle();

    expect(await adapters.notifier.listScheduledIds()).toEqual([RESERVATION_ID]);
  });

  it('follows the language', async () => {
    const { notifier } = await renderWithReservation({ url: '/other' });

    await tap('Language');
    await tap('日本語', 'radio');

    expect(notifier.getPending()).toMatchObject([{ title: 'Sato Hana 様のご予約' }]);
  });

  it('loses the customer name when a passcode is set', async () => {
    const { notifier } = await renderWithReservation({ url: '/passcode' });

    await tap('Set passcode');
    await enterPasscode('1234');
    await enterPasscode('1234');

    expect(notifier.getPending()).toMatchObject([{ title: 'Upcoming reservation' }]);
  });

  it('is filled on return from allowing notifications in the system settings', async () => {
    const { notifier } = await renderWithReservation({ url: '/', permission: 'denied' });
    notifier.permission = 'granted';

    await suspendApp();

    expect(await notifier.listScheduledIds()).toEqual([RESERVATION_ID]);
  });

  it('is filled after permission is given on the Other tab', async () => {
    const { notifier } = await renderWithReservation({
      url: '/other',
      permission: 'requestable',
    });

    await tap('Allow');

    expect(await notifier.listScheduledIds()).toEqual([RESERVATION_ID]);
  });

  describe('when scheduling fails at launch', () => {
    const renderWithFailure = () =>
      renderWithReservation({
        url: '/',
        arrange: ({ notifier }) =>
          jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Alarm')),
      });

    it('shows a warning', async () => {
      await renderWithFailure();

      expect(screen.getByText(/^Reminders could not be updated/)).toBeOnTheScreen();
    });

    it('is retried on foreground', async () => {
      const { notifier } = await renderWithFailure();
      notifier.schedule.mockRestore();

      await suspendApp();

      expect(await notifier.listScheduledIds()).toEqual([RESERVATION_ID]);
    });
  });
});

describe('tapping a notification', () => {
  it('opens its reservation', async () => {
    const { notifier } = await renderWithReservation({ url: '/' });

    await tapNotification(notifier);

    expect(getReminderRow()).toHaveTextContent(/1 h before/);
  });

  it('opens its reservation when the tap launches the app', async () => {
    const arrange = ({ notifier }) => notifier.tapNotification(RESERVATION_ID);

    await renderWithReservation({ url: '/', arrange });

    expect(getReminderRow()).toHaveTextContent(/1 h before/);
  });

  it('stays on the form when that reservation is already open', async () => {
    const { notifier } = await renderWithReservation();
    await chooseReminder('At start');

    await tapNotification(notifier);

    expect(getReminderRow()).toHaveTextContent(/At start/);
  });

  it('returns to the sheet that was open on the previous screen', async () => {
    const { notifier } = await renderWithReservation({ url: '/other' });
    await tap(/Theme/);

    await tapNotification(notifier);
    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();

    await tap('Close');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
  });

  it('says so when the reservation no longer exists', async () => {
    const { notifier } = await renderWithReservation({ url: '/' });

    await tapNotification(notifier, 'deleted-reservation');

    expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();
  });

  it('waits for the passcode while the app is locked', async () => {
    const { notifier, getPathname } = await renderWithReservation({
      url: '/',
      arrange: addPasscode,
    });
    await enterPasscode('1234');
    await suspendApp(60_000);

    await tapNotification(notifier);
    expect(getPathname()).toBe('/');

    await enterPasscode('1234');
    expect(getPathname()).toBe('/reservation');
  });
});
