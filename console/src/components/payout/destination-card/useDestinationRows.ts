import { maskDestination, type Payout } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

interface DestinationRow {
  label: string;
  text: string;
}

/**
 * Returns every value that a transfer needs. While the transfer is due, an operator who cannot send
 * it gets only enough to find it in a statement. A purged destination has no rows.
 */
export function useDestinationRows(
  { status, destination }: Payout,
  canSendTransfer: boolean,
): DestinationRow[] {
  const { t } = useTranslation('payouts');
  if (destination === null) return [];
  if (status === 'approved' && !canSendTransfer) {
    const text = maskDestination(destination);
    if (destination.kind === 'crypto') return [{ label: t('destination.walletAddress'), text }];
    return [
      { label: t('destination.accountHolder'), text: destination.accountHolder },
      { label: t('destination.bankAccount'), text },
    ];
  }
  if (destination.kind === 'crypto') {
    return [
      { label: t('destination.network'), text: destination.network },
      { label: t('destination.walletAddress'), text: destination.walletAddress },
    ];
  }
  return (['accountHolder', 'bankName', 'iban', 'accountNumber', 'swift'] as const).flatMap(
    (field) => {
      const text = destination[field];
      return text === null ? [] : [{ label: t(`destination.${field}`), text }];
    },
  );
}
