import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toaster } from 'sonner';

import styles from './ToastHost.module.css';

export function ToastHost(): ReactElement {
  const { t } = useTranslation();
  return (
    <Toaster
      position="bottom-center"
      containerAriaLabel={t('notifications')}
      toastOptions={{ unstyled: true, className: styles.toast }}
    />
  );
}
