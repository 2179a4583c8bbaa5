import type { ReactElement } from 'react';

import { formatMoney, formatSignedMoney } from '../../../../../src/formatting/money';
import { MISSING_VALUE } from '../../../../../src/formatting/numbers';
import { Text } from '../text/Text';

interface MoneyTextProps {
  cents: number | null;
  /** Shows a profit or loss with its sign and colour. */
  isSigned?: boolean;
}

export function MoneyText({ cents, isSigned = false }: MoneyTextProps): ReactElement {
  if (cents === null) return <Text variant="figure">{MISSING_VALUE}</Text>;
  if (!isSigned || cents === 0) return <Text variant="figure">{formatMoney(cents)}</Text>;
  return (
    <Text variant="figure" tone={cents > 0 ? 'profit' : 'loss'}>
      {formatSignedMoney(cents)}
    </Text>
  );
}
