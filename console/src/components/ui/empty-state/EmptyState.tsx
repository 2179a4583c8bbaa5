import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import styles from './EmptyState.module.css';
import { iconSizes } from '../../../../../src/styles/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className={styles.emptyState}>
      <span className={styles.icon}>
        <Icon size={iconSizes.lg} />
      </span>
      <div>
        <p className={styles.title}>{title}</p>
        <p className={styles.message}>{message}</p>
      </div>
      {children}
    </div>
  );
}
