import { advanceTime, answerDialog, tap } from '@tests/support/actions';
import { addReservation, toMinutes } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

it('fires no notification for a deleted reservation that had a 1-hour reminder', async () => {
  const { adapters } = await renderApp({
    now: new Date(2027, 0, 14, 12, 59),
    arrange: async ({ adapters, database }) => {
      await adapters.billing.setState('subscribed');
      await addReservation(database, { start: toMinutes('14:00'), end: toMinutes('15:00') });
    },
  });
  await tap(/Sato Hana/);
  await tap('Reminder');
  await tap('1 h before', 'radio');
  await tap('Save');
  expect(adapters.notifier.getPending()).toMatchObject([{ triggerAt: new Date(2027, 0, 14, 13) }]);

  await tap(/Sato Hana/);
  await tap('Delete');
  await answerDialog('Delete');
  await advanceTime(60_000);

  expect(adapters.notifier.getDelivered()).toEqual([]);
  expect(adapters.notifier.getPending()).toEqual([]);
});
