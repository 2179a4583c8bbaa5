import type { ReactElement, ReactNode } from 'react';

import styles from './Text.module.css';
import type { Tone } from '../../../../../src/styles/tokens';

interface TextProps {
  /** `figure` never wraps. `code` is for identifiers, which wrap at any character. */
  variant: 'secondary' | 'caption' | 'figure' | 'code';
  tone?: Tone;
  children: ReactNode;
}

export function Text({ variant, tone, children }: TextProps): ReactElement {
  return (
    <span className={styles[variant]} data-tone={tone}>
      {children}
    </span>
  );
}
