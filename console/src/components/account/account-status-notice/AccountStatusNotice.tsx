import type { FeedIssue, TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../../../src/formatting/dates';
import { formatMoney } from '../../../../../src/formatting/money';
import { useBreach } from '../../../hooks/accountQueries';
import { useDocument } from '../../../hooks/useDocument';
import { getDetailPath } from '../../../navigation/paths';
import { ButtonLink } from '../../ui/button/ButtonLink';
import { Notice } from '../../ui/notice/Notice';
import { QueryView } from '../../ui/query-view/QueryView';

function BreachNotice({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const breachQuery = useBreach(account.id, String(account.breachCount));
  return (
    <QueryView query={breachQuery} skeletonHeight={66}>
      {(breach) =>
        breach && (
          <Notice
            tone="loss"
            title={t('breach.title', {
              rule: t(`common:lossRule.${breach.rule}`),
              time: formatDateTime(breach.breachedAt),
            })}
            message={t('breach.message', {
              equity: formatMoney(breach.equityCents),
              threshold: formatMoney(breach.thresholdCents),
            })}
            actions={
              breach.reviewTicketId && (
                <ButtonLink
                  variant="text"
                  size="compact"
                  to={getDetailPath('tickets', breach.reviewTicketId)}
                  label={t('breach.openReview')}
                />
              )
            }
          />
        )
      }
    </QueryView>
  );
}

function FeedIssueNotice({
  accountId,
  issue,
}: {
  accountId: string;
  issue: FeedIssue;
}): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const syncError = useDocument('syncErrors', accountId).data;
  return (
    <Notice
      tone="warning"
      title={t('outdatedFigures')}
      message={syncError?.cause ?? t(`common:feedIssue.${issue}`)}
    />
  );
}

/** Explains a suspension, a breach or outdated figures. */
export function AccountStatusNotice({ account }: { account: TradingAccount }): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { status, suspension, feedIssue } = account;
  if (suspension !== null) {
    return (
      <Notice
        tone="warning"
        title={t(`suspension.${suspension.cause}`, {
          time: formatDateTime(suspension.suspendedAt),
        })}
        message={suspension.reason ?? t('suspension.final')}
      />
    );
  }
  if (status === 'failed') return <BreachNotice account={account} />;
  if (status === 'active' && feedIssue !== null)
    return <FeedIssueNotice accountId={account.id} issue={feedIssue} />;
  return null;
}
