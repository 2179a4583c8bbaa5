import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayoutApproval } from '../../../hooks/payoutQueries';
import { useServices } from '../../../hooks/useServices';
import { Notice } from '../../ui/notice/Notice';
import { QueryView } from '../../ui/query-view/QueryView';

/** Assigns the transfer to the operator who approved it, so that two operators do not both send it. */
export function ApproverNotice({ payoutId }: { payoutId: string }): ReactElement {
  const { t } = useTranslation('payouts');
  const { auth } = useServices();
  const approvalQuery = usePayoutApproval(payoutId);

  return (
    <QueryView query={approvalQuery} skeletonHeight={48}>
      {(approval) => {
        if (approval === null) return null;
        if (approval.operatorId === auth.currentUser?.uid) {
          return <Notice tone="info" message={t('transfer.ownApproval')} />;
        }
        return (
          <Notice
            tone="warning"
            message={t('transfer.otherOperatorApproval', { email: approval.operatorEmail })}
          />
        );
      }}
    </QueryView>
  );
}
