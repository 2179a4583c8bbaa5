import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet } from 'react-native';

import { searchCountries, type Country } from './searchCountries';
import { colors, CONTROL_HEIGHT, iconSizes, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { CountryFlag } from '../../ui/country-flag/CountryFlag';
import { TextField } from '../../ui/text-field/TextField';

interface CountrySearchProps {
  selectedCode: string;
  onSelect: (countryCode: string) => void;
}

export function CountrySearch({ selectedCode, onSelect }: CountrySearchProps): ReactElement {
  const { t } = useTranslation('auth');
  const [searchText, setSearchText] = useState('');

  function renderCountry({ iso2, name }: Country): ReactElement {
    const isSelected = iso2 === selectedCode;
    return (
      <Pressable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onSelect(iso2)}
        style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlightedRow]}
      >
        <CountryFlag countryCode={iso2} />
        <AppText style={styles.name}>{name}</AppText>
        {isSelected && <Check size={iconSizes.md} color={colors.accent} />}
      </Pressable>
    );
  }

  return (
    <>
      <TextField
        label={t('country.search')}
        value={searchText}
        inputMode="search"
        autoCorrect={false}
        onChangeText={setSearchText}
      />
      <FlatList
        data={searchCountries(searchText)}
        keyExtractor={(country) => country.iso2}
        renderItem={({ item }) => renderCountry(item)}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        ListEmptyComponent={<AppText color="muted">{t('country.noMatch')}</AppText>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  highlightedRow: { backgroundColor: colors.accentTint },
  name: { flex: 1 },
});
