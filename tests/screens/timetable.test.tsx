import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';

import { HOUR_HEIGHT } from '@/components/timetable/geometry';
import { tap } from '@tests/support/actions';
import { failWrites } from '@tests/support/failWrites';
import { dragBlock, fireGesture, swipePager } from '@tests/support/gestures';
import { addBlockedTime, addReservation, TODAY } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { toRange } from '@tests/support/scheduleEntries';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
}));

const DRAG_ONE_HOUR_DOWN = { y: HOUR_HEIGHT / 2, translationY: HOUR_HEIGHT };

function renderDay(arrangeDatabase, date = TODAY) {
  return renderApp({
    url: `/day?date=${date}`,
    arrange: ({ database }) => arrangeDatabase?.(database),
  });
}

function addVisit(database, values) {
  return addReservation(database, { id: 'visit', ...values });
}

function getVisitBlock() {
  return screen.getByLabelText(/^Sato Hana/);
}

describe('the day timetable', () => {
  it('shows today for a link with an invalid date', async () => {
    await renderDay(undefined, '2027-02-30');

    expect(screen.getByRole('heading', { name: 'Thu, Jan 14' })).toBeOnTheScreen();
  });

  it('marks the current time today', async () => {
    await renderDay();

    expect(screen.getByLabelText('Now, 12:00')).toBeOnTheScreen();
  });

  it('marks no current time on another day', async () => {
    await renderDay(undefined, '2027-01-15');

    expect(screen.queryByLabelText(/^Now,/)).not.toBeOnTheScreen();
  });

  it('marks a first visit', async () => {
    await renderDay(addVisit);

    expect(getVisitBlock()).toHaveTextContent(/First visit/);
  });

  it('extends the axis above 06:00 for an early reservation', async () => {
    await renderDay((database) => addVisit(database, toRange('04:30-05:30')));

    expect(screen.getByText('04:00')).toBeOnTheScreen();
  });

  it('shows an all-day blocked time without extending the axis', async () => {
    await renderDay((database) =>
      addBlockedTime(database, { title: 'Day off', ...toRange('00:00-24:00') }),
    );

    expect(screen.getByLabelText(/^Day off, All day/)).toBeOnTheScreen();
    expect(screen.queryByText('05:00')).not.toBeOnTheScreen();
  });

  it('opens a tapped block', async () => {
    await renderDay(addVisit);

    await tap(/^Sato Hana/);

    expect(screen.getByLabelText('Start, 10:00')).toBeOnTheScreen();
  });

  it('starts a new reservation at a tapped slot', async () => {
    await renderDay();
    const y = 4.3 * HOUR_HEIGHT;

    await fireGesture('slot-tap', [
      { state: State.BEGAN, y },
      { state: State.END, y },
    ]);
    await tap('Close');

    expect(screen.getByLabelText('Start, 10:15')).toBeOnTheScreen();
  });

  it('blocks time on the shown day', async () => {
    await renderDay(undefined, '2027-01-15');

    await tap('Block time');

    expect(screen.getByLabelText('Date, Fri, Jan 15')).toBeOnTheScreen();
  });

  it.each([
    ['day-swipe', 1, 'Fri, Jan 15'],
    ['day-swipe', -1, 'Wed, Jan 13'],
    ['week-swipe', 1, 'Thu, Jan 21'],
  ])('moves with a %s of %i to %s', async (gestureId, pageRatio, expectedTitle) => {
    await renderDay();

    await swipePager(gestureId, pageRatio);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('dragging a block', () => {
  it('moves a reservation', async () => {
    await renderDay(addVisit);

    await dragBlock('visit', DRAG_ONE_HOUR_DOWN);

    expect(getVisitBlock()).toHaveAccessibleName(/11:00–12:00/);
  });

  it('resizes a blocked time by its bottom edge', async () => {
    await renderDay((database) => addBlockedTime(database, { id: 'lunch' }));

    await dragBlock('lunch', { y: HOUR_HEIGHT - 4, translationY: HOUR_HEIGHT / 2 });

    expect(screen.getByLabelText(/^Lunch, 12:00–13:30/)).toBeOnTheScreen();
  });

  it('plays a haptic when the block snaps to a new time', async () => {
    await renderDay(addVisit);

    await dragBlock('visit', DRAG_ONE_HOUR_DOWN);

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('restores the time with Undo', async () => {
    await renderDay(addVisit);
    await dragBlock('visit', DRAG_ONE_HOUR_DOWN);

    await tap('Undo');

    expect(getVisitBlock()).toHaveAccessibleName(/10:00–11:00/);
  });

  it('names what the new time overlaps', async () => {
    await renderDay(async (database) => {
      await addVisit(database, toRange('11:00-12:00'));
      await addBlockedTime(database);
    });

    await dragBlock('visit', DRAG_ONE_HOUR_DOWN);

    expect(screen.getByText(/Overlaps Lunch, 12:00–13:00/)).toBeOnTheScreen();
  });

  it('moves the reminder along', async () => {
    const { adapters } = await renderApp({
      url: '/day?date=2027-01-15',
      arrange: ({ database }) => addVisit(database, { date: '2027-01-15', reminderMinutes: 60 }),
    });

    await dragBlock('visit', DRAG_ONE_HOUR_DOWN);

    expect(adapters.notifier.getPending()).toMatchObject([
      { triggerAt: new Date(2027, 0, 15, 10) },
    ]);
  });

  it('changes nothing when the system cancels the touch', async () => {
    await renderDay(addVisit);

    await dragBlock('visit', { ...DRAG_ONE_HOUR_DOWN, endState: State.CANCELLED });

    expect(getVisitBlock()).toHaveAccessibleName(/10:00–11:00/);
  });

  it('puts the block back and explains when the disk is full', async () => {
    await renderDay(async (database) => {
      await addVisit(database);
      await failWrites(database, 'reservations');
    });

    await dragBlock('visit', DRAG_ONE_HOUR_DOWN);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.queryByTestId('timetable-draft')).not.toBeOnTheScreen();
  });
});
