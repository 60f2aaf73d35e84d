import { createNewSlot } from './timeSlot';

describe('createNewSlot', () => {
  it('starts at the next full hour today', () => {
    expect(createNewSlot({}, 60, new Date(2027, 0, 14, 12, 21))).toMatchObject({
      date: '2027-01-14',
      start: 780,
    });
  });

  it('starts at 10:00 on another day', () => {
    expect(createNewSlot({ date: '2027-01-15' }, 60, new Date(2027, 0, 14, 12, 21)).start).toBe(
      600,
    );
  });

  it('stays within the day late at night', () => {
    expect(createNewSlot({}, 90, new Date(2027, 0, 14, 23, 40))).toMatchObject({
      start: 1380,
      end: 1440,
    });
  });
});
