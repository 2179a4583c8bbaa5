import type { Order, TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundOrderButton } from './RefundOrderButton';
import { MISSING_VALUE } from '../../../../../src/formatting/numbers';
import { useTraderOrders } from '../../../hooks/accountQueries';
import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { getDetailPath } from '../../../navigation/paths';
import { ButtonLink } from '../../ui/button/ButtonLink';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { PagedTable } from '../../ui/table/PagedTable';
import { Text } from '../../ui/text/Text';
import { Timestamp } from '../../ui/timestamp/Timestamp';

/** Lists every order of the account's trader. Only the open account's order can be refunded here. */
export function OrdersCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const getChallengeTitle = useChallengeTitle();
  const orders = useTraderOrders(account.userId);

  function renderAction(order: Order): ReactElement | null {
    if (order.id === account.orderId) return <RefundOrderButton order={order} account={account} />;
    if (order.accountId === null) return null;
    return (
      <ButtonLink
        variant="text"
        size="compact"
        to={getDetailPath('accounts', order.accountId)}
        label={t('openAccount')}
      />
    );
  }

  return (
    <Card title={t('orders.title')}>
      <PagedTable
        label={t('orders.title')}
        list={orders}
        getItemKey={({ id }) => id}
        emptyState={<Text variant="secondary">{t('orders.empty')}</Text>}
        columns={[
          {
            header: t('fields.challenge'),
            renderCell: ({ id, rules, failureReason }) => (
              <>
                <strong>{getChallengeTitle(rules)}</strong>
                <Text variant="caption">
                  {id === account.orderId ? t('orders.thisAccount') : failureReason}
                </Text>
              </>
            ),
          },
          {
            header: t('orders.createdAt'),
            renderCell: ({ createdAt }) => <Timestamp time={createdAt} />,
          },
          {
            header: t('orders.paymentRef'),
            renderCell: ({ paymentRef }) => (
              <Text variant="code" tone="neutral">
                {paymentRef ?? MISSING_VALUE}
              </Text>
            ),
          },
          {
            header: t('common:columns.status'),
            renderCell: ({ status }) => <StatusBadge status={status} />,
          },
          {
            header: t('common:columns.amount'),
            align: 'end',
            renderCell: ({ amountCents }) => <MoneyText cents={amountCents} />,
          },
          { header: t('common:columns.actions'), align: 'end', renderCell: renderAction },
        ]}
      />
    </Card>
  );
}
