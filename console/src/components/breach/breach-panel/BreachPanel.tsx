import type { ReactElement } from 'react';

import { BreachReportCard } from './BreachReportCard';
import { useBreach } from '../../../hooks/accountQueries';
import { useDocument } from '../../../hooks/useDocument';
import { QueryView } from '../../ui/query-view/QueryView';

const SKELETON_HEIGHT = 520;

interface BreachPanelProps {
  accountId: string;
  breachId: string;
}

export function BreachPanel({ accountId, breachId }: BreachPanelProps): ReactElement {
  const accountQuery = useDocument('accounts', accountId);
  const breachQuery = useBreach(accountId, breachId);
  return (
    <QueryView query={accountQuery} skeletonHeight={SKELETON_HEIGHT}>
      {(account) => (
        <QueryView query={breachQuery} skeletonHeight={SKELETON_HEIGHT}>
          {(breach) => account && breach && <BreachReportCard account={account} breach={breach} />}
        </QueryView>
      )}
    </QueryView>
  );
}
