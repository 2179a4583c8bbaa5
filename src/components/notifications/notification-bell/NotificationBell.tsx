import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotifications } from '../../../hooks/notifications/useNotifications';
import { IconButton } from '../../ui/icon-button/IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { unreadCount } = useNotifications();
  return (
    <IconButton
      icon={Bell}
      label={t('bell', { count: unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
