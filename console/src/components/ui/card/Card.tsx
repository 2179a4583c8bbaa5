import { useId, type ReactElement, type ReactNode } from 'react';

import styles from './Card.module.css';

interface CardProps {
  title?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, accessory, children }: CardProps): ReactElement {
  const titleId = useId();
  return (
    <section className={styles.card} aria-labelledby={title && titleId}>
      {title && (
        <div className={styles.header}>
          <h2 id={titleId} className={styles.title}>
            {title}
          </h2>
          {accessory}
        </div>
      )}
      {children}
    </section>
  );
}
