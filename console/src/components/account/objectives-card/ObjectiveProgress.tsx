import type { ReactElement } from 'react';

import styles from './ObjectivesCard.module.css';
import type { Tone } from '../../../../../src/styles/tokens';
import { Row } from '../../ui/layout/Layout';
import { ProgressBar } from '../../ui/progress-bar/ProgressBar';
import { Text } from '../../ui/text/Text';

interface ObjectiveProgressProps {
  label: string;
  progressText: string;
  caption: string;
  fraction: number;
  tone: Tone;
}

export function ObjectiveProgress({
  label,
  progressText,
  caption,
  fraction,
  tone,
}: ObjectiveProgressProps): ReactElement {
  return (
    <div className={styles.objective}>
      <Row justify="space-between">
        <strong>{label}</strong>
        <Text variant="secondary">{progressText}</Text>
      </Row>
      <ProgressBar fraction={fraction} tone={tone} />
      <Text variant="caption">{caption}</Text>
    </div>
  );
}
