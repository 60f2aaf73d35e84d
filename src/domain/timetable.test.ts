import fc from 'fast-check';

import { toMinutes } from '@tests/support/records';
import { buildBlockedEntry, buildReservationEntry, toRange } from '@tests/support/scheduleEntries';

import { areTimeRangesOverlapping, MINUTES_PER_DAY } from './time';
import {
  applyDrag,
  getAxisStart,
  getOpeningMinute,
  getSlotStart,
  getTodayOpeningMinute,
  layOutBlocks,
} from './timetable';

const AXIS_START = toMinutes('06:00');

const rangeArbitrary = fc
  .tuple(fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 }), fc.integer({ min: 1, max: 300 }))
  .map(([start, duration]) => ({ start, end: Math.min(start + duration, MINUTES_PER_DAY) }));
const dayArbitrary = fc.array(rangeArbitrary, { maxLength: 30, size: 'max' });

/** Returns each block's column as "index/count", counted from 1. */
function listColumns(...rangeTexts) {
  return layOutBlocks(rangeTexts.map(toRange)).map(
    ({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`,
  );
}

function getHorizontalRange({ columnIndex, columnCount }) {
  return { start: columnIndex / columnCount, end: (columnIndex + 1) / columnCount };
}

function areBlocksIntersecting(first, second) {
  return (
    areTimeRangesOverlapping(first, second) &&
    areTimeRangesOverlapping(getHorizontalRange(first), getHorizontalRange(second))
  );
}

describe('layOutBlocks', () => {
  it('gives back-to-back ranges the full width', () => {
    expect(listColumns('10:00-11:00', '11:00-12:00')).toEqual(['1/1', '1/1']);
  });

  it('counts columns for each overlap group', () => {
    const columns = listColumns(
      '10:00-11:00',
      '10:00-11:00',
      '14:00-15:00',
      '14:00-15:00',
      '14:00-15:00',
    );

    expect(columns).toEqual(['1/2', '2/2', '1/3', '2/3', '3/3']);
  });

  it('reuses a column that has become free', () => {
    expect(listColumns('10:00-11:00', '10:30-11:30', '11:00-12:00')).toEqual(['1/2', '2/2', '1/2']);
  });

  it('separates short ranges that are drawn one slot high', () => {
    expect(listColumns('10:00-10:05', '10:05-10:10')).toEqual(['1/2', '2/2']);
  });

  it('draws a short range before midnight within the day', () => {
    expect(layOutBlocks([toRange('23:55-24:00')])).toMatchObject([toRange('23:45-24:00')]);
  });

  it('never lets two blocks cover each other', () => {
    fc.assert(
      fc.property(dayArbitrary, (ranges) => {
        const blocks = layOutBlocks(ranges);

        const coveredBlocks = blocks.filter((block) =>
          blocks.some((other) => other !== block && areBlocksIntersecting(block, other)),
        );

        expect(coveredBlocks).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  it('puts every entry in a column of its group', () => {
    fc.assert(
      fc.property(dayArbitrary, (ranges) => {
        const blocks = layOutBlocks(ranges).filter(
          (block) => block.columnIndex < block.columnCount,
        );

        expect(new Set(blocks.map(({ entry }) => entry)).size).toBe(ranges.length);
      }),
    );
  });
});

describe('getAxisStart', () => {
  it('returns 06:00 when nothing starts earlier', () => {
    expect(getAxisStart([toRange('10:00-11:00')])).toBe(AXIS_START);
  });

  it('extends to the full hour before an early start', () => {
    expect(getAxisStart([toRange('04:45-06:00')])).toBe(toMinutes('04:00'));
  });
});

describe('getOpeningMinute', () => {
  it('returns the start of the first reservation', () => {
    const entries = [buildBlockedEntry(), buildReservationEntry(toRange('15:00-16:00'))];

    expect(getOpeningMinute(entries)).toBe(toMinutes('15:00'));
  });

  it('returns 09:00 for an empty day', () => {
    expect(getOpeningMinute([])).toBe(toMinutes('09:00'));
  });
});

describe('getTodayOpeningMinute', () => {
  it('keeps the last 90 minutes in view', () => {
    expect(getTodayOpeningMinute([], toMinutes('12:00'))).toBe(toMinutes('10:30'));
  });

  it('moves up to the start of a block that would be cut off', () => {
    expect(getTodayOpeningMinute([toRange('10:00-11:00')], toMinutes('12:00'))).toBe(
      toMinutes('10:00'),
    );
  });

  it('ignores a block whose start would push the current time out of view', () => {
    expect(getTodayOpeningMinute([toRange('07:00-18:00')], toMinutes('16:00'))).toBe(
      toMinutes('14:30'),
    );
  });
});

describe('getSlotStart', () => {
  it('rounds down to the quarter hour', () => {
    expect(getSlotStart(toMinutes('10:29'), AXIS_START)).toBe(toMinutes('10:15'));
  });

  it('returns the last slot for the end of the axis', () => {
    expect(getSlotStart(MINUTES_PER_DAY, AXIS_START)).toBe(toMinutes('23:45'));
  });
});

describe('applyDrag', () => {
  it.each([
    ['keeps the length of a moved range', '10:00-10:50', 'move', 38, '10:45-11:35'],
    ['snaps a start that is off the grid', '10:10-11:10', 'move', 20, '10:30-11:30'],
    ['ignores a movement under half a slot', '10:10-11:10', 'move', 5, '10:10-11:10'],
    ['stops a move at the start of the axis', '07:00-08:00', 'move', -300, '06:00-07:00'],
    ['stops a move at 24:00', '22:00-23:00', 'move', 300, '23:00-24:00'],
    ['resizes the end alone', '10:00-11:00', 'resizeEnd', 28, '10:00-11:30'],
    ['resizes the start alone', '10:00-11:00', 'resizeStart', -28, '09:30-11:00'],
    [
      'leaves one slot when the end passes the start',
      '10:00-11:00',
      'resizeEnd',
      -90,
      '10:00-10:15',
    ],
    [
      'leaves one slot when the start passes the end',
      '10:00-11:00',
      'resizeStart',
      90,
      '10:45-11:00',
    ],
  ])('%s', (_title, rangeText, mode, deltaMinutes, expectedText) => {
    expect(applyDrag(toRange(rangeText), mode, deltaMinutes, AXIS_START)).toEqual(
      toRange(expectedText),
    );
  });

  it('always returns a range that ends after it starts, within the day', () => {
    const modeArbitrary = fc.constantFrom('move', 'resizeStart', 'resizeEnd');
    const deltaArbitrary = fc.integer({ min: -2000, max: 2000 });

    fc.assert(
      fc.property(rangeArbitrary, modeArbitrary, deltaArbitrary, (range, mode, deltaMinutes) => {
        const { start, end } = applyDrag(range, mode, deltaMinutes, getAxisStart([range]));

        expect(start >= 0 && start < end && end <= MINUTES_PER_DAY).toBe(true);
      }),
    );
  });
});
