import { getNextPhase, type TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/notice/Notice';

export function PassedNotice({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['home', 'account']);
  const navigation = useNavigation();
  const nextPhase = getNextPhase(account.rules.type, account.phase) ?? 'funded';
  return (
    <Notice
      tone="profit"
      icon={Trophy}
      title={t('passed.title', { phase: t(`account:phase.${account.phase}`) })}
      message={t('passed.message', { nextPhase: t(`account:phase.${nextPhase}`) })}
      action={{
        label: t('passed.action'),
        onPress: () => navigation.navigate('Journey', { accountId: account.id }),
      }}
    />
  );
}
