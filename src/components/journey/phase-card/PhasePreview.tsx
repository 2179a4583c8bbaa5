import {
  calculateProfitTarget,
  PAYOUT_INTERVAL_DAYS,
  type AccountState,
  type Phase,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../formatting/money';
import { formatBps } from '../../../formatting/numbers';
import { AppText } from '../../ui/app-text/AppText';

interface PhasePreviewProps {
  account: AccountState;
  /** A phase that has not started. */
  phase: Phase;
}

export function PhasePreview({ account, phase }: PhasePreviewProps): ReactElement {
  const { t } = useTranslation('journey', { keyPrefix: 'preview' });
  const { minTradingDays, profitSplitBps } = account.rules;
  const targetCents = calculateProfitTarget({ ...account, phase });
  return (
    <AppText color="secondary">
      {targetCents === null
        ? t('funded', { split: formatBps(profitSplitBps), dayCount: PAYOUT_INTERVAL_DAYS })
        : t('evaluation', { amount: formatShortMoney(targetCents), count: minTradingDays })}
    </AppText>
  );
}
