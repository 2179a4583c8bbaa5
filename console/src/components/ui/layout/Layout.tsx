import type { PropsWithChildren, ReactElement } from 'react';

import styles from './Layout.module.css';

export function Stack({ children }: PropsWithChildren): ReactElement {
  return <div className={styles.stack}>{children}</div>;
}

export function Row({
  justify = 'start',
  children,
}: PropsWithChildren<{ justify?: 'start' | 'end' | 'space-between' }>): ReactElement {
  return (
    <div className={styles.row} style={{ justifyContent: justify }}>
      {children}
    </div>
  );
}

/** Columns of equal width that wrap in a narrow window. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  return <div className={styles.columns}>{children}</div>;
}

/** Takes two children: the main content and a narrower side column. */
export function SplitView({ children }: PropsWithChildren): ReactElement {
  return <div className={styles.splitView}>{children}</div>;
}
