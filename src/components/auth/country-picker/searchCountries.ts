import { getCountryDataList, type ICountryData } from 'countries-list';

export type Country = Pick<ICountryData, 'iso2' | 'name'>;

/** Ignores letter case, accents and surrounding spaces. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

const SEARCH_INDEX = getCountryDataList()
  .map(({ iso2, iso3, name, native, alias = [] }) => ({
    country: { iso2, name },
    sortKey: normalizeText(name),
    terms: [name, native, iso2, iso3, ...alias].map(normalizeText),
  }))
  .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));

/** Matches English, native and alternative names and ISO codes. Exact matches come first. */
export function searchCountries(searchText: string): Country[] {
  const text = normalizeText(searchText);
  const exactMatches = SEARCH_INDEX.filter(({ terms }) => terms.includes(text));
  const prefixMatches = SEARCH_INDEX.filter(({ sortKey }) => sortKey.startsWith(text));
  const otherMatches = SEARCH_INDEX.filter(({ terms }) =>
    terms.some((term) => term.includes(text)),
  );
  return [...new Set([...exactMatches, ...prefixMatches, ...otherMatches])].map(
    ({ country }) => country,
  );
}

export function getCountryName(countryCode: string): string | null {
  return SEARCH_INDEX.find(({ country }) => country.iso2 === countryCode)?.country.name ?? null;
}
