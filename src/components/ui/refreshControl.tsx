import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../../styles/tokens';

export interface RefreshProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** Not a component, because a scroll view clones this element and injects props into it. */
export function renderRefreshControl({
  onRefresh,
  isRefreshing = false,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.overlay}
    />
  );
}
