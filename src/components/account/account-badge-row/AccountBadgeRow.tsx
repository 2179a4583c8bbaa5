import type { AccountState } from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountStatusBadge } from '../account-status-badge/AccountStatusBadge';
import { PhaseBadge } from '../phase-badge/PhaseBadge';

interface AccountBadgeRowProps {
  account: Pick<AccountState, 'phase' | 'status'>;
  /** Shown opposite the badges. */
  children?: ReactNode;
}

export function AccountBadgeRow({ account, children }: AccountBadgeRowProps): ReactElement {
  return (
    <View style={[styles.row, styles.spread]}>
      <View style={styles.row}>
        <PhaseBadge phase={account.phase} />
        <AccountStatusBadge status={account.status} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  spread: { justifyContent: 'space-between' },
});
