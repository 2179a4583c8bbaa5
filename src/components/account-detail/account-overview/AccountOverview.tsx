import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BreachLinks } from '../../account/breach-links/BreachLinks';
import { TradingDaysBar } from '../../account/objective-bar/TradingDaysBar';
import { ObjectivesCard } from '../../account/objectives-card/ObjectivesCard';
import { StatusNotice } from '../../home/status-notice/StatusNotice';
import { SettingsRow } from '../../ui/settings/SettingsRow';
import { SettingsSection } from '../../ui/settings/SettingsSection';
import { AccountLinks } from '../account-links/AccountLinks';
import { AccountRulesCard } from '../account-rules-card/AccountRulesCard';
import { EquityHistoryCard } from '../equity-history-card/EquityHistoryCard';

export function AccountOverview({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accountDetail', 'common']);
  const navigation = useNavigation();
  const isFailed = account.status === 'failed';

  return (
    <>
      {isFailed ? <BreachLinks account={account} /> : <StatusNotice account={account} />}
      <EquityHistoryCard account={account} />
      <AccountLinks accountId={account.id} />
      <ObjectivesCard account={account}>
        <TradingDaysBar account={account} />
      </ObjectivesCard>
      {account.status === 'active' && (
        <SettingsSection>
          <SettingsRow
            icon={Calculator}
            title={t('common:screens.RiskPlanner')}
            description={t('riskPlanner')}
            onPress={() => navigation.navigate('RiskPlanner', { accountId: account.id })}
          />
        </SettingsSection>
      )}
      {!isFailed && account.breachCount > 0 && <BreachLinks account={account} />}
      <AccountRulesCard rules={account.rules} />
    </>
  );
}
