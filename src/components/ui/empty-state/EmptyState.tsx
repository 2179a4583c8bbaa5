import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Button, type ButtonAction } from '../button/Button';
import { StateHeading, type StateHeadingProps } from '../state-heading/StateHeading';

interface EmptyStateProps extends StateHeadingProps {
  action?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({ action, children, ...headingProps }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <StateHeading {...headingProps} />
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  action: { alignSelf: 'center', minWidth: 200, maxWidth: '100%' },
});
