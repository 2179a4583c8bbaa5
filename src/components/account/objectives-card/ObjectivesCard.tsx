import { calculateDailyLoss, calculateMaxDrawdown, type AccountState } from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Card } from '../../ui/card/Card';
import { LossObjectiveBar } from '../objective-bar/LossObjectiveBar';
import { ProfitTargetBar } from '../objective-bar/ProfitTargetBar';

interface ObjectivesCardProps {
  account: AccountState;
  /** Shown below the bars. */
  children?: ReactNode;
}

export function ObjectivesCard({ account, children }: ObjectivesCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <LossObjectiveBar objective={calculateDailyLoss(account)} />
      <LossObjectiveBar objective={calculateMaxDrawdown(account)} />
      <ProfitTargetBar account={account} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
