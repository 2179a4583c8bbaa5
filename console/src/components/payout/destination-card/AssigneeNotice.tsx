import type { Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../../../src/formatting/dates';
import { usePayoutAssignment } from '../../../hooks/payoutQueries';
import { Notice } from '../../ui/notice/Notice';
import { QueryView } from '../../ui/query-view/QueryView';

export function AssigneeNotice({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation('payouts', { keyPrefix: 'assignee' });
  const { entryQuery, isAssignee } = usePayoutAssignment(payout);
  const assignee = isAssignee ? 'self' : 'other';

  return (
    <QueryView query={entryQuery} skeletonHeight={66}>
      {(entry) => {
        if (entry === null) return null;
        const cause = entry.action === 'takeOverPayout' ? 'takeover' : 'approval';
        return (
          <Notice
            tone={isAssignee ? 'info' : 'warning'}
            title={t(`${assignee}.title`, { email: entry.operatorEmail })}
            message={t(`${assignee}.${cause}`, { time: formatDateTime(entry.createdAt) })}
          />
        );
      }}
    </QueryView>
  );
}
