import { canApplyToFollowing, getSharedChanges, planSeries } from './series';

const WEEKLY = { intervalUnit: 'week', intervalCount: 1 };
const MONTHLY = { intervalUnit: 'month', intervalCount: 1 };

function buildOccurrence(date, values = {}) {
  return { id: date, seriesId: 'series', date, start: 600, end: 660, status: 'booked', ...values };
}

/** The first of `items` is the edited occurrence. An item is a date or an occurrence. */
function buildDetail(interval, anchorDate, items) {
  const [occurrence, ...following] = items.map((item) =>
    typeof item === 'string' ? buildOccurrence(item) : item,
  );
  return { occurrence, following, pattern: { ...interval, anchorDate } };
}

function buildRule(interval, endDate) {
  return { ...interval, end: { type: 'date', date: endDate } };
}

function listDates(items) {
  return items.map(({ date }) => date);
}

describe('planSeries with a changed date', () => {
  it('splits the series at the new date', () => {
    const detail = buildDetail(WEEKLY, '2027-01-07', ['2027-01-14', '2027-01-21']);

    expect(planSeries(detail, '2027-01-15', 'unchanged').series).toEqual({
      ...WEEKLY,
      anchorDate: '2027-01-15',
    });
  });

  it('keeps the gap of a deleted occurrence', () => {
    const detail = buildDetail(WEEKLY, '2027-01-07', ['2027-01-14', '2027-01-21', '2027-02-04']);

    expect(listDates(planSeries(detail, '2027-01-15', 'unchanged').kept)).toEqual([
      '2027-01-22',
      '2027-02-05',
    ]);
  });

  it('moves monthly occurrences to the new day of the month', () => {
    const detail = buildDetail(MONTHLY, '2027-01-10', ['2027-01-10', '2027-02-10', '2027-03-10']);

    expect(listDates(planSeries(detail, '2027-01-31', 'unchanged').kept)).toEqual([
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it('shifts an individually moved occurrence by the same number of days', () => {
    const detail = buildDetail(WEEKLY, '2027-01-14', ['2027-01-14', '2027-01-23']);

    expect(listDates(planSeries(detail, '2027-01-15', 'unchanged').kept)).toEqual(['2027-01-24']);
  });

  it('keeps one interval after an edited occurrence that was moved close to the next', () => {
    const detail = buildDetail(WEEKLY, '2027-01-14', ['2027-01-19', '2027-01-21']);

    expect(listDates(planSeries(detail, '2027-01-18', 'unchanged').kept)).toEqual(['2027-01-25']);
  });
});

describe('planSeries with a changed rule', () => {
  const weeklyDetail = buildDetail(WEEKLY, '2027-01-14', [
    '2027-01-14',
    '2027-01-21',
    '2027-02-04',
  ]);

  it('extends the series without refilling a gap', () => {
    const plan = planSeries(weeklyDetail, '2027-01-14', buildRule(WEEKLY, '2027-02-18'));

    expect(plan).toMatchObject({
      series: 'stored',
      removed: [],
      addedDates: ['2027-02-11', '2027-02-18'],
    });
  });

  it('returns to the 31st when a series is extended from February', () => {
    const detail = buildDetail(MONTHLY, '2027-01-31', ['2027-02-28']);

    const plan = planSeries(detail, '2027-02-28', { ...MONTHLY, end: { type: 'count', count: 3 } });

    expect(plan.addedDates).toEqual(['2027-03-31', '2027-04-30']);
  });

  it('removes the occurrences after an earlier end date', () => {
    const plan = planSeries(weeklyDetail, '2027-01-14', buildRule(WEEKLY, '2027-01-31'));

    expect(listDates(plan.removed)).toEqual(['2027-02-04']);
  });

  it('replaces the following occurrences when the interval changes', () => {
    const plan = planSeries(weeklyDetail, '2027-01-14', buildRule(MONTHLY, '2027-03-14'));

    expect(listDates(plan.removed)).toEqual(['2027-01-21', '2027-02-04']);
    expect(plan.addedDates).toEqual(['2027-02-14', '2027-03-14']);
  });

  it('adds nothing on the date of a cancelled occurrence', () => {
    const cancelled = buildOccurrence('2027-01-21', { status: 'cancelled' });
    const detail = buildDetail(WEEKLY, '2027-01-14', ['2027-01-14', cancelled]);

    expect(planSeries(detail, '2027-01-14', buildRule(WEEKLY, '2027-01-28')).addedDates).toEqual([
      '2027-01-28',
    ]);
  });
});

describe('getSharedChanges', () => {
  const stored = buildOccurrence('2027-01-14', { memo: null, itemIds: ['cut'] });

  it('leaves out the date, the status and unchanged values', () => {
    const edited = {
      ...stored,
      date: '2027-01-15',
      status: 'cancelled',
      itemIds: ['cut'],
      memo: 'Late',
    };

    expect(getSharedChanges(stored, edited)).toEqual({ memo: 'Late' });
  });

  it('includes the end when only the start changed', () => {
    expect(getSharedChanges(stored, { ...stored, start: 630 })).toEqual({ start: 630, end: 660 });
  });
});

describe('canApplyToFollowing', () => {
  it('is false when no following occurrence is booked', () => {
    const noShow = buildOccurrence('2027-01-21', { status: 'noshow' });

    expect(canApplyToFollowing(buildDetail(WEEKLY, '2027-01-14', ['2027-01-14', noShow]))).toBe(
      false,
    );
  });

  it('is false from a completed occurrence', () => {
    const completed = buildOccurrence('2027-01-14', { status: 'completed' });

    expect(canApplyToFollowing(buildDetail(WEEKLY, '2027-01-14', [completed, '2027-01-21']))).toBe(
      false,
    );
  });
});
