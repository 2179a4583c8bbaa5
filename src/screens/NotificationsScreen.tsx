import type { UserNotification } from '@phasecrest/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { EmptyListView } from '../components/connection/empty-list-view/EmptyListView';
import { NotificationRow } from '../components/notifications/notification-row/NotificationRow';
import { UnreadSummary } from '../components/notifications/unread-summary/UnreadSummary';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { PagedList } from '../components/ui/paged-list/PagedList';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useNotifications } from '../hooks/notifications/useNotifications';
import { useOpenNotification } from '../hooks/notifications/useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const notifications = useNotifications();
  const openNotification = useOpenNotification();
  const [openingId, setOpeningId] = useState<string | null>(null);
  const items = notifications.data?.value ?? [];

  async function handlePress({ id, type, targetId }: UserNotification): Promise<void> {
    if (openingId !== null) return;
    setOpeningId(id);
    await openNotification.execute({ notificationId: id, type, targetId });
    setOpeningId(null);
  }

  return (
    <ScreenContainer
      isScrollable={false}
      banner={<ConnectionBanner updatedAt={notifications.data?.receivedAt} />}
    >
      <PagedList
        items={items}
        getItemKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            isOpening={notification.id === openingId}
            onPress={() => handlePress(notification)}
          />
        )}
        separator="divider"
        header={items.length > 0 ? <UnreadSummary unreadCount={notifications.unreadCount} /> : null}
        emptyState={
          <EmptyListView resource={notifications}>
            <EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />
          </EmptyListView>
        }
        hasMore={notifications.hasMore}
        onLoadMore={notifications.loadMore}
      />
    </ScreenContainer>
  );
}
