import type { Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../../../src/formatting/dates';
import { usePayoutAssignment } from '../../../hooks/payoutQueries';
import { Notice } from '../../ui/notice/Notice';
import { QueryView } from '../../ui/query-view/QueryView';

interface AssigneeNoticeProps {
  payout: Payout;
  canSendTransfer: boolean;
}

export function AssigneeNotice({ payout, canSendTransfer }: AssigneeNoticeProps): ReactElement {
  const { t } = useTranslation('payouts', { keyPrefix: 'assignee' });
  const { entryQuery, isAssignee } = usePayoutAssignment(payout);
  if (isAssignee && !canSendTransfer) {
    return <Notice tone="warning" title={t('outdated.title')} message={t('outdated.message')} />;
  }

  return (
    <QueryView query={entryQuery} skeletonHeight={66}>
      {(entry) => {
        if (entry === null) {
          return (
            <Notice tone="warning" title={t('unknown.title')} message={t('unknown.message')} />
          );
        }
        const assignee = isAssignee ? 'self' : 'other';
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
