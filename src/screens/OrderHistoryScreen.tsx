import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { PagedResourceList } from '../components/connection/paged-resource-list/PagedResourceList';
import { useOpenCheckout } from '../components/home/useOpenCheckout';
import { OrderHistoryCard } from '../components/settings/order-history-card/OrderHistoryCard';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useOrderHistory } from '../hooks/settings/useOrderHistory';

export function OrderHistoryScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'orders.empty' });
  const orders = useOrderHistory();
  const openCheckout = useOpenCheckout();

  return (
    <ScreenContainer isScrollable={false} banner={<ConnectionBanner />}>
      <PagedResourceList
        resource={orders}
        getItemKey={({ id }) => id}
        renderItem={(order) => <OrderHistoryCard order={order} />}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('title')}
            message={t('message')}
            action={{ label: t('action'), onPress: openCheckout }}
          />
        }
      />
    </ScreenContainer>
  );
}
