import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';

import { AccountBadgeRow } from '../../account/account-badge-row/AccountBadgeRow';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { useLoginLabel } from '../../account/account-title/useLoginLabel';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { OptionCard } from '../../ui/option-card/OptionCard';

interface AccountOptionProps {
  account: TradingAccount;
  isSelected: boolean;
  onPress: () => void;
}

export function AccountOption({ account, isSelected, onPress }: AccountOptionProps): ReactElement {
  const getAccountTitle = useAccountTitle();
  const getLoginLabel = useLoginLabel();
  return (
    <OptionCard
      title={getAccountTitle(account.rules)}
      description={getLoginLabel(account)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <AccountBadgeRow account={account}>
        <MoneyText cents={account.equityCents} />
      </AccountBadgeRow>
    </OptionCard>
  );
}
