import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../formatting/dates';
import { useBreaches } from '../../../hooks/account/useBreaches';
import { SettingsRow } from '../../ui/settings/SettingsRow';
import { SettingsSection } from '../../ui/settings/SettingsSection';

/** Links to the report of each breach, newest first. The links work before the breaches have loaded. */
export function BreachLinks({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['journey', 'account']);
  const navigation = useNavigation();
  const breaches = useBreaches(account.id);
  const { id: accountId, breachCount, status } = account;
  const breachIds = Array.from({ length: breachCount }, (_, index) => String(breachCount - index));

  return (
    <SettingsSection>
      {breachIds.map((breachId, index) => {
        const breach = breaches.data?.find(({ id }) => id === breachId);
        const isCurrent = status === 'failed' && index === 0;
        return (
          <SettingsRow
            key={breachId}
            icon={isCurrent ? ShieldX : ShieldCheck}
            title={t(isCurrent ? 'breach.current' : 'breach.reinstated')}
            description={
              breach &&
              t('breach.description', {
                rule: t(`account:breachTitle.${breach.rule}`),
                date: formatDate(breach.breachedAt),
              })
            }
            onPress={() => navigation.navigate('BreachReport', { accountId, breachId })}
          />
        );
      })}
    </SettingsSection>
  );
}
