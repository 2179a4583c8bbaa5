import type { ReactElement } from 'react';

import {
  BreachReport,
  REPORT_SKELETON_HEIGHTS,
} from '../components/breach/breach-report/BreachReport';
import { ResourceScreen } from '../components/connection/resource-screen/ResourceScreen';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';

/** Without a `breachId`, shows the account's latest breach. */
export function BreachReportScreen({ route }: ScreenProps<'BreachReport'>): ReactElement {
  const { accountId, breachId } = route.params;
  const accountResource = useAccount(accountId);
  return (
    <ResourceScreen resource={accountResource} skeletonHeights={REPORT_SKELETON_HEIGHTS}>
      {(account) => (
        <BreachReport account={account} breachId={breachId ?? String(account.breachCount)} />
      )}
    </ResourceScreen>
  );
}
