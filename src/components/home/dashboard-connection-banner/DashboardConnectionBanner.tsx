import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';

import { useDataUpdatedAt } from '../../../hooks/useDataUpdatedAt';
import { ConnectionBanner } from '../../connection/connection-banner/ConnectionBanner';

/** Reads `updatedAt` itself, so that a heartbeat does not re-render the whole screen. */
export function DashboardConnectionBanner({
  account,
}: {
  account: TradingAccount | null;
}): ReactElement {
  const updatedAt = useDataUpdatedAt(account);
  return <ConnectionBanner updatedAt={updatedAt} />;
}
