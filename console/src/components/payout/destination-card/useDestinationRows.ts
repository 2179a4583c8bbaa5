import type { PayoutDestination } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

interface DestinationRow {
  label: string;
  text: string;
}

/** Returns every value that a transfer needs, unmasked. A purged destination has none. */
export function useDestinationRows(destination: PayoutDestination | null): DestinationRow[] {
  const { t } = useTranslation('payouts');
  if (destination === null) return [];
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
