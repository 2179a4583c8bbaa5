import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootStackParamList } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';

/** Returns a function that opens Checkout, or says why it cannot while the device is offline. */
export function useOpenCheckout(): (params?: RootStackParamList['Checkout']) => void {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (params) => {
    if (isOnline) {
      navigation.navigate('Checkout', params);
    } else {
      showToast({
        tone: 'warning',
        title: t('common:connection.noConnection'),
        message: t('buyOffline'),
      });
    }
  };
}
