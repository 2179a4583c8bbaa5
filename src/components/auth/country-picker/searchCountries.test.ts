import { searchCountries } from './searchCountries';

test.each([
  [' GERM ', 'DE'],
  ['espana', 'ES'],
  ['uk', 'GB'],
  ['usa', 'US'],
  ['Niger', 'NE'],
])('"%s" finds %s first', (searchText, expectedCode) => {
  expect(searchCountries(searchText)[0]?.iso2).toBe(expectedCode);
});

test('an empty search lists the countries alphabetically', () => {
  expect(
    searchCountries('')
      .slice(0, 3)
      .map(({ iso2 }) => iso2),
  ).toEqual(['AF', 'AX', 'AL']);
});
