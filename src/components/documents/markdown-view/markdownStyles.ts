import type { MixedStyleDeclaration, MixedStyleRecord } from '@native-html/render';

import { colors, fontFamilies, radii, spacing } from '../../../styles/tokens';
import { textVariants } from '../../../styles/typography';

export const BASE_STYLE: MixedStyleDeclaration = {
  ...textVariants.body,
  lineHeight: 22,
  color: colors.textSecondary,
};

/** Each weight is a font family of its own, which Android cannot combine with `fontWeight`. */
const STRONG_STYLE: MixedStyleDeclaration = {
  fontFamily: fontFamilies.semibold,
  fontWeight: 'normal',
  color: colors.textPrimary,
};
const HEADING_STYLE = { ...STRONG_STYLE, marginTop: spacing.md, marginBottom: spacing.xs };
const BLOCK_STYLE = { marginTop: 0, marginBottom: spacing.sm };
const LIST_STYLE = { ...BLOCK_STYLE, paddingLeft: spacing.lg };
const CELL_STYLE = {
  paddingVertical: spacing.xs,
  paddingRight: spacing.xxs,
  justifyContent: 'center',
} as const;

export const TAG_STYLES: MixedStyleRecord = {
  h1: { ...textVariants.title, ...HEADING_STYLE },
  h2: { ...textVariants.heading, ...HEADING_STYLE },
  h3: { ...textVariants.subheading, ...HEADING_STYLE },
  h4: { ...textVariants.bodyStrong, ...HEADING_STYLE },
  h5: { ...textVariants.bodyStrong, ...HEADING_STYLE },
  h6: { ...textVariants.bodyStrong, ...HEADING_STYLE },
  p: BLOCK_STYLE,
  ul: LIST_STYLE,
  ol: LIST_STYLE,
  li: { marginBottom: spacing.xxs, paddingLeft: spacing.xxs },
  strong: STRONG_STYLE,
  a: { color: colors.accent, textDecorationColor: colors.accent },
  code: { fontFamily: fontFamilies.mono },
  hr: { ...BLOCK_STYLE, backgroundColor: colors.borderStrong },
  blockquote: {
    ...BLOCK_STYLE,
    marginLeft: 0,
    marginRight: 0,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  table: { ...textVariants.caption, marginBottom: spacing.md },
  tr: { borderBottomWidth: 1, borderBottomColor: colors.borderSubtle },
  th: { ...CELL_STYLE, ...STRONG_STYLE },
  td: CELL_STYLE,
};
