import { render, screen } from '@testing-library/react-native';
import { countries } from 'countries-list';

import { CountryFlag } from './CountryFlag';

function getFlagUri(countryCode) {
  render(<CountryFlag countryCode={countryCode} label="Flag" />);
  return screen.getByLabelText('Flag').props.source[0]?.uri;
}

describe('CountryFlag', () => {
  it('has a bundled flag for every country that a profile accepts', () => {
    const missingCodes = Object.keys(countries).filter(
      (code) => !getFlagUri(code)?.startsWith('data:'),
    );
    expect(missingCodes).toEqual([]);
  });

  it('shows no image for an unknown code', () => {
    expect(getFlagUri('ZZ')).toBeUndefined();
  });
});
