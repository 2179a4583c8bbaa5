import type { TradingAccount } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function whose result, such as `MT5 5104417`, tells accounts with one title apart. */
export function useLoginLabel(): (account: Pick<TradingAccount, 'platform' | 'login'>) => string {
  const { t } = useTranslation('account');
  return ({ platform, login }) =>
    login === null ? t('loginPending', { platform }) : t('login', { platform, login });
}
