import type { ReactElement } from 'react';

import styles from './Badge.module.css';
import type { Tone } from '../../../../../src/styles/tokens';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <span className={styles.badge} data-tone={tone}>
      {label}
    </span>
  );
}
