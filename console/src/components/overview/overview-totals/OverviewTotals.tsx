import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../../../src/formatting/money';
import { formatCount } from '../../../../../src/formatting/numbers';
import { useMonthTotals, useQueueTotals } from '../../../hooks/overviewQueries';
import { getFilteredPath, PATHS } from '../../../navigation/paths';
import { FigureTile } from '../../ui/figure-tile/FigureTile';
import { Columns } from '../../ui/layout/Layout';
import { QueryView } from '../../ui/query-view/QueryView';

const MONTH_FORMAT = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });
const TILE_HEIGHT = 111;

export function OverviewTotals(): ReactElement {
  const { t } = useTranslation('overview');
  const queueQuery = useQueueTotals();
  const monthQuery = useMonthTotals();

  return (
    <Columns>
      <QueryView query={queueQuery} skeletonHeight={TILE_HEIGHT}>
        {({ requestedPayouts, approvedPayouts, openTicketCount }) => (
          <>
            <FigureTile
              to={PATHS.payouts}
              label={t('totals.requestedPayouts')}
              value={formatCount(requestedPayouts.count)}
              caption={t('totals.requestedAmount', {
                amount: formatMoney(requestedPayouts.amountCents),
              })}
              isHighlighted={requestedPayouts.count > 0}
            />
            <FigureTile
              to={getFilteredPath('payouts', { status: 'approved' })}
              label={t('totals.approvedPayouts')}
              value={formatCount(approvedPayouts.count)}
              caption={t('totals.approvedAmount', {
                amount: formatMoney(approvedPayouts.amountCents),
              })}
              isHighlighted={approvedPayouts.count > 0}
            />
            <FigureTile
              to={PATHS.tickets}
              label={t('totals.openTickets')}
              value={formatCount(openTicketCount)}
              caption={t('totals.openTicketsCaption')}
              isHighlighted={openTicketCount > 0}
            />
          </>
        )}
      </QueryView>
      <QueryView query={monthQuery} skeletonHeight={TILE_HEIGHT}>
        {({ monthStartAt, sales, payouts }) => (
          <>
            <FigureTile
              label={t('totals.sales', { month: MONTH_FORMAT.format(monthStartAt) })}
              value={formatMoney(sales.amountCents)}
              caption={t('totals.orderCount', { count: sales.count })}
            />
            <FigureTile
              to={getFilteredPath('payouts', { status: 'paid' })}
              label={t('totals.payouts', { month: MONTH_FORMAT.format(monthStartAt) })}
              value={formatMoney(payouts.amountCents)}
              caption={t('totals.payoutCount', { count: payouts.count })}
            />
          </>
        )}
      </QueryView>
    </Columns>
  );
}
