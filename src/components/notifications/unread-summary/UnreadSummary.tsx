import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMarkAllAsRead } from '../../../hooks/notifications/useNotifications';
import { MIN_TOUCH_SIZE } from '../../../styles/tokens';
import { ActionError } from '../../connection/action-error/ActionError';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';

export function UnreadSummary({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation('notifications');
  const markAllAsRead = useMarkAllAsRead();

  return (
    <>
      <View style={styles.row}>
        <AppText variant="overline" color="muted">
          {t('unreadCount', { count: unreadCount })}
        </AppText>
        {unreadCount > 0 && (
          <Button
            variant="text"
            icon={CheckCheck}
            label={t('markAllAsRead')}
            isLoading={markAllAsRead.isPending}
            onPress={markAllAsRead.execute}
          />
        )}
      </View>
      <ActionError action={markAllAsRead} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
});
