import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Purchase } from '../../../hooks/usePurchase';
import { playHaptic } from '../../../styles/haptics';
import { Notice } from '../../ui/notice/Notice';

export function PurchaseNotice({
  result,
  errorMessage,
}: Pick<Purchase, 'result' | 'errorMessage'>): ReactElement | null {
  const { t } = useTranslation('checkout');
  const isDeclined = result?.outcome === 'declined';

  useEffect(() => {
    if (isDeclined) playHaptic('error');
  }, [isDeclined]);

  if (errorMessage !== null) return <Notice tone="loss" message={errorMessage} />;
  if (isDeclined) {
    return <Notice tone="loss" title={result.failureReason ?? undefined} message={t('declined')} />;
  }
  if (result?.outcome === 'refunded') {
    return <Notice tone="warning" title={t('refunded.title')} message={t('refunded.message')} />;
  }
  return null;
}
