import { detectDateOrder, parseImportedDate } from './parseDate';

describe('parseImportedDate', () => {
  it.each([
    '1985-03-07',
    '1985/3/7',
    '1985.3.7',
    '19850307',
    '１９８５／３／７',
    '1985年3月7日',
    '1985年3月7日(木)',
    '昭和60年3月7日',
    'S60.3.7',
    '7 Mar 1985',
    'March 7, 1985',
    '1985-03-07 00:00:00',
    '1985-03-07T09:30:00Z',
    '31113',
  ])('reads %s', (text) => {
    expect(parseImportedDate(text, 'dayFirst')).toBe('1985-03-07');
  });

  it('reads the first year of an era', () => {
    expect(parseImportedDate('令和元年5月1日', 'monthFirst')).toBe('2019-05-01');
  });

  it.each(['2月29日', '--02-29', '0000-02-29', 'Feb 29', '2/29'])(
    'reads %s without a year',
    (text) => {
      expect(parseImportedDate(text, 'monthFirst')).toBe('--02-29');
    },
  );

  it.each([
    ['monthFirst', '1985-03-07'],
    ['dayFirst', '1985-07-03'],
  ])('reads 3/7/1985 %s', (order, expectedDate) => {
    expect(parseImportedDate('3/7/1985', order)).toBe(expectedDate);
  });

  it.each(['1985/2/30', '3/7/85', '1985', 'spring'])('cannot read %s', (text) => {
    expect(parseImportedDate(text, 'monthFirst')).toBeUndefined();
  });
});

describe('detectDateOrder', () => {
  it('takes the order that another date proves', () => {
    expect(detectDateOrder(['3/7/1985', '25/12/1990'])).toEqual({ order: 'dayFirst' });
  });

  it('asks when no date proves an order', () => {
    expect(detectDateOrder(['5/5/1985', '3/7/1985'])).toEqual({ ambiguousText: '3/7/1985' });
  });

  it('asks when the dates prove both orders', () => {
    expect(detectDateOrder(['25/12/1990', '12/25/1990', '3/7/1985'])).toEqual({
      ambiguousText: '3/7/1985',
    });
  });
});
