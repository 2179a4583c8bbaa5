import type { Theme } from '@react-navigation/native';

import { colors, fontFamilies, fontSizes } from '../styles/tokens';

export const NAVIGATION_THEME: Theme = {
  dark: true,
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.canvas,
    text: colors.textPrimary,
    border: colors.borderSubtle,
    notification: colors.accent,
  },
  // Each weight is its own family. With another `fontWeight`, Android falls back to the system font.
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  },
};

export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTintColor: colors.textPrimary,
  headerTitleAlign: 'left',
  headerTitleStyle: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.lg },
} as const;
