import { formatIban, type PayoutDestination } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import type { LabeledValueProps } from '../../ui/labeled-value/LabeledValue';

/** The rows are unmasked, because two different addresses can share a mask. */
export function useDestinationRows(destination: PayoutDestination): LabeledValueProps[] {
  const { t } = useTranslation('payout', { keyPrefix: 'destination' });
  if (destination.kind === 'crypto') {
    return [
      { label: t('network'), value: destination.network, isFigure: false },
      { label: t('walletAddress'), value: destination.walletAddress },
    ];
  }

  const { accountHolder, iban, accountNumber, swift } = destination;
  const rows: LabeledValueProps[] = [
    { label: t('accountHolder'), value: accountHolder, isFigure: false },
  ];
  if (iban !== null) rows.push({ label: t('iban'), value: formatIban(iban) });
  if (accountNumber !== null) rows.push({ label: t('accountNumber'), value: accountNumber });
  if (swift !== null) rows.push({ label: t('swift'), value: swift });
  return rows;
}
