import type { EpochMs } from '@phasecrest/domain';
import type { ReactElement } from 'react';

import styles from './Timestamp.module.css';
import { formatDateTime } from '../../../../../src/formatting/dates';
import { ElapsedTime } from '../elapsed-time/ElapsedTime';
import { Text } from '../text/Text';

interface TimestampProps {
  time: EpochMs;
  showsAge?: boolean;
}

export function Timestamp({ time, showsAge = false }: TimestampProps): ReactElement {
  return (
    <time className={styles.timestamp} dateTime={new Date(time).toISOString()}>
      {formatDateTime(time)}
      {showsAge && (
        <Text variant="caption">
          <ElapsedTime since={time} />
        </Text>
      )}
    </time>
  );
}
