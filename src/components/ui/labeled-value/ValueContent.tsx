import { isValidElement, type ReactElement } from 'react';

import type { TextColor } from '../../../styles/typography';
import { AppText } from '../app-text/AppText';

export interface ValueContentProps {
  /** An element is rendered as it is. */
  value: string | number | ReactElement;
  color?: TextColor;
  /** False sets words, such as a name, in the text font. */
  isFigure?: boolean;
}

export function ValueContent({ value, color, isFigure = true }: ValueContentProps): ReactElement {
  if (isValidElement(value)) return value;
  return (
    <AppText variant={isFigure ? 'figure' : 'bodyStrong'} color={color}>
      {value}
    </AppText>
  );
}
