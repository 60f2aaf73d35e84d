import { birthdayPartsSchema, listBirthYearSuggestions, toBirthdayParts } from './birthdayForm';
import { decodeValidationMessage } from './validation';

describe('birthdayPartsSchema', () => {
  it.each([
    ['1948', '3', '5', '1948-03-05'],
    ['１９４８', '１２', ' 05 ', '1948-12-05'],
    ['', '2', '29', '--02-29'],
    ['', ' ', '', null],
  ])('parses %j, %j and %j to %s', (year, month, day, expected) => {
    expect(birthdayPartsSchema.parse({ year, month, day })).toBe(expected);
  });

  it.each([
    ['85', '3', '5', 'invalidYear'],
    ['1899', '3', '5', 'invalidYear'],
    ['1985', '', '', 'invalidDate'],
    ['1985', '2', '29', 'invalidDate'],
    ['', '13', '1', 'invalidDate'],
    ['2999', '1', '1', 'futureDate'],
  ])('rejects %j, %j and %j as %s', (year, month, day, expectedKey) => {
    const [issue] = birthdayPartsSchema.safeParse({ year, month, day }).error.issues;

    expect(decodeValidationMessage(issue.message).key).toBe(`customer.birthday.${expectedKey}`);
  });

  it.each(['1985-03-05', '--02-29', null])('parses the parts of %s back to it', (birthday) => {
    expect(birthdayPartsSchema.parse(toBirthdayParts(birthday))).toBe(birthday);
  });
});

describe('listBirthYearSuggestions', () => {
  it.each([
    ['60', [1960, 1985]],
    ['２７', [2027, 1952, 2015]],
    ['5', [1930, 1993, 2023]],
    ['85', [1985]],
    ['00', [2000]],
    ['1985', []],
    ['', []],
  ])('reads %j in 2027 as %j', (text, expectedYears) => {
    expect(listBirthYearSuggestions(text, 2027).map(({ year }) => year)).toEqual(expectedYears);
  });

  it('names the era of an era year', () => {
    expect(listBirthYearSuggestions('60', 2027)[1].eraYear).toEqual({ era: 'showa', count: 60 });
  });
});
