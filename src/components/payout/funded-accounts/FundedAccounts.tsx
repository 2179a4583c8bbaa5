import type { TradingAccount } from '@phasecrest/domain';
import type { ReactNode } from 'react';

import { FundedAccountCard } from './FundedAccountCard';
import { NoFundedAccount } from '../no-funded-account/NoFundedAccount';

export function FundedAccounts({ accounts }: { accounts: TradingAccount[] }): ReactNode {
  const currentAccounts = accounts.filter(({ status }) => status !== 'failed');
  const fundedAccounts = currentAccounts.filter(({ phase }) => phase === 'funded');

  if (fundedAccounts.length === 0) {
    const challenge = currentAccounts.find(({ status }) => status !== 'suspended');
    return <NoFundedAccount challengeAccountId={challenge?.id} />;
  }
  return fundedAccounts.map((account) => <FundedAccountCard key={account.id} account={account} />);
}
