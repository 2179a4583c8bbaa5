import { StyleSheet } from 'react-native';

import {
  colors,
  CONTROL_HEIGHT,
  fontFamilies,
  fontSizes,
  radii,
  spacing,
} from '../../../styles/tokens';

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.loss },
  value: { fontFamily: fontFamilies.regular, fontSize: fontSizes.md },
});
