import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  textColors,
  textVariants,
  type TextColor,
  type TextVariant,
} from '../../../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: textColors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
