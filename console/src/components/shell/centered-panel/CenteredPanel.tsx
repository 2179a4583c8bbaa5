import type { ReactElement, ReactNode } from 'react';

import styles from './CenteredPanel.module.css';
import { Text } from '../../ui/text/Text';
import { Brand } from '../brand/Brand';

interface CenteredPanelProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The frame of a page that shows outside an operator's session. */
export function CenteredPanel({ title, description, children }: CenteredPanelProps): ReactElement {
  return (
    <main className={styles.page}>
      <div className={styles.panel}>
        <Brand />
        <div>
          <h1 className={styles.title}>{title}</h1>
          <Text variant="secondary">{description}</Text>
        </div>
        {children}
      </div>
    </main>
  );
}
