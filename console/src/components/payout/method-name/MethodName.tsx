import type { PayoutDestination } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '../../../../../src/formatting/numbers';
import { Text } from '../../ui/text/Text';

export function MethodName({
  destination,
}: {
  destination: PayoutDestination | null;
}): ReactElement {
  const { t } = useTranslation('payouts');
  if (destination === null) return <>{MISSING_VALUE}</>;
  return (
    <>
      {t(`method.${destination.kind}`)}
      <Text variant="caption">
        {destination.kind === 'bank' ? destination.bankName : destination.network}
      </Text>
    </>
  );
}
