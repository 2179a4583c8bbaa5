import type { TicketReply } from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';

import styles from './TicketThread.module.css';
import { Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/text/Text';
import { Timestamp } from '../../ui/timestamp/Timestamp';

interface TicketMessageProps {
  message: Omit<TicketReply, 'id'>;
  authorName: string;
  children?: ReactNode;
}

export function TicketMessage({ message, authorName, children }: TicketMessageProps): ReactElement {
  return (
    <li className={styles.message} data-author={message.from}>
      <Row justify="space-between">
        <strong>
          <bdi>{authorName}</bdi>
        </strong>
        <Text variant="caption">
          <Timestamp time={message.at} />
        </Text>
      </Row>
      <p className={styles.text} dir="auto">
        {message.text}
      </p>
      {children}
    </li>
  );
}
