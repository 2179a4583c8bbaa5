import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Brand.module.css';
import logoUrl from '../../../../../assets/logo-mark.svg';

export function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <span className={styles.brand}>
      <img src={logoUrl} alt="" width={26} height={26} />
      {t('brand')}
    </span>
  );
}
