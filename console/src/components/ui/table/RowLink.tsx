import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router-dom';

import styles from './Table.module.css';

/** A link whose click area covers its table row. The row can hold no other control. */
export function RowLink({ to, children }: { to: string; children: ReactNode }): ReactElement {
  return (
    <Link to={to} className={styles.rowLink}>
      {children}
    </Link>
  );
}
