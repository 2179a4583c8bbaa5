import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../styles/tokens';
import { Divider } from '../divider/Divider';
import { Notice } from '../notice/Notice';
import { renderRefreshControl, type RefreshProps } from '../refreshControl';

// By default FlashList scrolls past rows that are added at the top, which hides the newest one.
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> extends RefreshProps {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  getItemKey: (item: Item, index: number) => string;
  /** `divider` suits plain rows, and `gap` suits cards. */
  separator?: 'divider' | 'gap';
  header?: ReactElement | null;
  emptyState?: ReactElement;
  /** The error of a refresh or of a later page. It appears at the end of the list. */
  errorMessage?: string | null;
  onRetry?: () => void;
  hasMore?: boolean;
  isLoadingMore?: boolean;
  onLoadMore?: () => void;
}

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

export function PagedList<Item>({
  items,
  renderItem,
  getItemKey,
  separator = 'gap',
  header,
  emptyState,
  errorMessage,
  onRetry,
  hasMore = false,
  isLoadingMore = false,
  onLoadMore,
  ...refreshProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation('ui');
  const canLoadMore = hasMore && !isLoadingMore && !errorMessage;

  function renderFooter(): ReactElement | null {
    if (isLoadingMore) return <ActivityIndicator aria-label={t('loading')} color={colors.accent} />;
    if (!errorMessage) return null;
    return (
      <Notice
        tone="loss"
        message={errorMessage}
        action={onRetry && { label: t('retry'), onPress: onRetry }}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={separator === 'divider' ? Divider : RowGap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={renderRefreshControl(refreshProps)}
      onEndReached={canLoadMore ? onLoadMore : undefined}
      onEndReachedThreshold={0.5}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: spacing.xs },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
  rowGap: { height: spacing.xs },
});
