import type { TradingAccount } from '@phasecrest/domain';
import { memo, type ReactElement } from 'react';

import { ObjectivesCard } from '../../account/objectives-card/ObjectivesCard';
import { DashboardLinks } from '../dashboard-links/DashboardLinks';
import { EquityCard } from '../equity-card/EquityCard';
import { FirstTradeCard } from '../first-trade-card/FirstTradeCard';
import { OpenTradesCard } from '../open-trades-card/OpenTradesCard';
import { PayoutShortcut } from '../payout-shortcut/PayoutShortcut';
import { RemainingLossCard } from '../remaining-loss-card/RemainingLossCard';
import { StatusNotice } from '../status-notice/StatusNotice';

/** Memoized, so that an update to another of the trader's accounts does not render it. */
export const AccountDashboard = memo(function AccountDashboard({
  account,
}: {
  account: TradingAccount;
}): ReactElement {
  const isActive = account.status === 'active';
  return (
    <>
      <StatusNotice account={account} />
      {isActive && account.tradingDays === 0 && <FirstTradeCard account={account} />}
      <EquityCard account={account} />
      {isActive && <RemainingLossCard account={account} />}
      <ObjectivesCard account={account}>
        {isActive && account.phase === 'funded' && <PayoutShortcut account={account} />}
      </ObjectivesCard>
      {/* The server has closed the positions that a failed or suspended account still lists. */}
      {isActive && <OpenTradesCard trades={account.openTrades} />}
      <DashboardLinks account={account} />
    </>
  );
});
