import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { Text } from '../../ui/text/Text';

export function AccountName({
  account: { rules, login },
}: {
  account: TradingAccount;
}): ReactElement {
  const { t } = useTranslation();
  const getChallengeTitle = useChallengeTitle();
  return (
    <>
      {getChallengeTitle(rules)}
      <Text variant="caption">{login === null ? t('noLogin') : t('login', { login })}</Text>
    </>
  );
}
