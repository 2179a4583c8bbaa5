import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountrySearch } from './CountrySearch';
import { getCountryName } from './searchCountries';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';
import { CountryFlag } from '../../ui/country-flag/CountryFlag';
import { SelectField } from '../../ui/select-field/SelectField';

interface CountryPickerProps {
  /** ISO 3166-1 alpha-2, or an empty string before the first choice. */
  countryCode: string;
  error?: string;
  onChange: (countryCode: string) => void;
}

export function CountryPicker({ countryCode, error, onChange }: CountryPickerProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedCode: string): void {
    setIsOpen(false);
    onChange(selectedCode);
  }

  return (
    <>
      <SelectField
        label={t('country.label')}
        value={getCountryName(countryCode)}
        placeholder={t('country.placeholder')}
        leading={countryCode !== '' && <CountryFlag countryCode={countryCode} />}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('country.title')}
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <CountrySearch selectedCode={countryCode} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
