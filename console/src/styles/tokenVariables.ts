import { colors, fontSizes, radii, spacing } from '../../../src/styles/tokens';

const TOKEN_GROUPS = { color: colors, space: spacing, radius: radii, text: fontSizes };

/** Declares each design token as a CSS variable, such as `--color-textMuted` or `--space-md`. */
export function applyTokenVariables(element: HTMLElement): void {
  for (const [prefix, tokens] of Object.entries(TOKEN_GROUPS)) {
    for (const [name, value] of Object.entries<string | number>(tokens)) {
      element.style.setProperty(
        `--${prefix}-${name}`,
        typeof value === 'number' ? `${value}px` : value,
      );
    }
  }
}
