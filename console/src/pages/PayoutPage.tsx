import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';

import { PayoutDetail } from '../components/payout/payout-detail/PayoutDetail';
import { DetailView } from '../components/shell/detail-view/DetailView';
import { usePayout } from '../hooks/payoutQueries';

export function PayoutPage(): ReactElement {
  const { payoutId = '' } = useParams();
  const payoutQuery = usePayout(payoutId);
  return (
    <DetailView section="payouts" query={payoutQuery}>
      {(payout) => <PayoutDetail payout={payout} isOutdated={payoutQuery.isError} />}
    </DetailView>
  );
}
