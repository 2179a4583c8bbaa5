import type { ReactElement } from 'react';

import styles from './ProgressBar.module.css';
import type { Tone } from '../../../../../src/styles/tokens';

/** Decorative: show the same figures as text beside it. */
export function ProgressBar({ fraction, tone }: { fraction: number; tone: Tone }): ReactElement {
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <span className={styles.track} data-tone={tone}>
      <span className={styles.fill} style={{ width: `${percent}%` }} />
    </span>
  );
}
