import type { ReactElement } from 'react';

import { formatMoney, formatSignedMoney } from '../../../formatting/money';
import type { TextColor } from '../../../styles/typography';
import { AppText, type AppTextProps } from '../app-text/AppText';

interface MoneyTextProps extends Omit<AppTextProps, 'children'> {
  cents: number;
  /** Marks a profit or loss with both a sign and a colour. */
  isSigned?: boolean;
}

export function getProfitColor(profit: number): TextColor {
  if (profit === 0) return 'primary';
  return profit > 0 ? 'profit' : 'loss';
}

export function MoneyText({
  cents,
  isSigned = false,
  variant = 'figure',
  color,
  ...textProps
}: MoneyTextProps): ReactElement {
  const defaultColor = isSigned ? getProfitColor(cents) : 'primary';
  return (
    <AppText variant={variant} color={color ?? defaultColor} {...textProps}>
      {isSigned ? formatSignedMoney(cents) : formatMoney(cents)}
    </AppText>
  );
}
