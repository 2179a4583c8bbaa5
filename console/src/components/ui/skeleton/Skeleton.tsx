import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Skeleton.module.css';

export function Skeleton({ height = 120 }: { height?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <span
      className={styles.skeleton}
      style={{ height }}
      role="progressbar"
      aria-label={t('loading')}
    />
  );
}
