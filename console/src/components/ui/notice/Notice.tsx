import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import styles from './Notice.module.css';
import { iconSizes, type StatusTone } from '../../../../../src/styles/tokens';

const ICONS_BY_TONE = {
  info: Info,
  profit: CircleCheck,
  warning: TriangleAlert,
  loss: CircleAlert,
};

interface NoticeProps {
  tone: StatusTone;
  title?: string;
  message: string;
  actions?: ReactNode;
}

export function Notice({ tone, title, message, actions }: NoticeProps): ReactElement {
  const Icon = ICONS_BY_TONE[tone];
  return (
    <div className={styles.notice} data-tone={tone} role={tone === 'loss' ? 'alert' : 'status'}>
      <Icon className={styles.icon} size={iconSizes.md} />
      <div className={styles.text}>
        {title && <strong>{title}</strong>}
        <p>{message}</p>
      </div>
      {actions}
    </div>
  );
}
