import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

import styles from './AccountCountsCard.module.css';
import { formatCount } from '../../../../../src/formatting/numbers';
import { useAccountStatusCounts } from '../../../hooks/overviewQueries';
import { getFilteredPath } from '../../../navigation/paths';
import { Card } from '../../ui/card/Card';
import { ProgressBar } from '../../ui/progress-bar/ProgressBar';
import { QueryView } from '../../ui/query-view/QueryView';
import { TONES_BY_STATUS } from '../../ui/status-badge/StatusBadge';
import { Text } from '../../ui/text/Text';

export function AccountCountsCard(): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  const countsQuery = useAccountStatusCounts();
  const totalCount = countsQuery.data?.reduce((total, { count }) => total + count, 0) ?? 0;

  return (
    <Card
      title={t('accounts.title')}
      accessory={
        countsQuery.data && (
          <Text variant="caption">{t('accounts.total', { total: totalCount })}</Text>
        )
      }
    >
      <QueryView query={countsQuery} skeletonHeight={185}>
        {(statusCounts) => (
          <div>
            {statusCounts.map(({ status, count }) => (
              <Link
                key={status}
                className={styles.row}
                to={getFilteredPath('accounts', { status })}
              >
                <span>{t(`common:status.${status}`)}</span>
                <ProgressBar
                  fraction={count / Math.max(1, totalCount)}
                  tone={TONES_BY_STATUS[status]}
                />
                <Text variant="figure">{formatCount(count)}</Text>
              </Link>
            ))}
          </div>
        )}
      </QueryView>
    </Card>
  );
}
