import * as flagSvgs from 'country-flag-icons/string/3x2';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../../styles/tokens';

const FLAG_SVGS: Partial<Record<string, string>> = flagSvgs;

interface CountryFlagProps {
  /** ISO 3166-1 alpha-2. An unknown code shows a blank flag. */
  countryCode: string;
  /** For screen readers. Omit it when the country's name is beside the flag. */
  label?: string;
}

export function CountryFlag({ countryCode, label = '' }: CountryFlagProps): ReactElement {
  const svg = FLAG_SVGS[countryCode];
  return (
    <Image
      // expo-image on Android reads only base64 data URLs.
      source={svg ? { uri: `data:image/svg+xml;base64,${btoa(svg)}` } : null}
      accessible={label !== ''}
      accessibilityLabel={label}
      recyclingKey={countryCode}
      style={styles.flag}
    />
  );
}

const styles = StyleSheet.create({
  flag: {
    width: 24,
    height: 16,
    borderRadius: 2,
    // Outlines a black stripe, which would otherwise merge with the canvas.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.borderInput,
    backgroundColor: colors.overlay,
  },
});
