import { StyleSheet } from 'react-native';

import { colors, fontFamilies, fontSizes } from './tokens';

/** Text follows the system size up to the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

export const textColors = {
  primary: colors.textPrimary,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  onSolid: colors.textOnSolid,
  accent: colors.accent,
  profit: colors.profit,
  loss: colors.loss,
  warning: colors.warning,
  info: colors.info,
} as const;

export type TextColor = keyof typeof textColors;
export type TextVariant = keyof typeof textVariants;

export const textVariants = StyleSheet.create({
  display: {
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.xxl,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fontFamilies.bold, fontSize: fontSizes.xl, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.lg, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.md, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: fontSizes.sm, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.sm, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: fontSizes.xs, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: fontSizes.xs, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: fontSizes.xs,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fontFamilies.monoBold, fontSize: fontSizes.sm, lineHeight: 20 },
  /** For wallet addresses: the text font draws "0x" as "0×", and `fontVariant` cannot disable that. */
  monoCaption: { fontFamily: fontFamilies.mono, fontSize: fontSizes.xs, lineHeight: 17 },
});
