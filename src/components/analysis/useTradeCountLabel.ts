import { useTranslation } from 'react-i18next';

import { formatCount } from '../../formatting/numbers';

/** Returns a function that gives `1 trade` or `1,204 trades`. */
export function useTradeCountLabel(): (count: number) => string {
  const { t } = useTranslation('analysis');
  return (count) => t('tradeCount', { count, formattedCount: formatCount(count) });
}
