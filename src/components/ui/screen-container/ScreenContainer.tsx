import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../../styles/tokens';
import { renderRefreshControl, type RefreshProps } from '../refreshControl';

interface ScreenContainerProps extends RefreshProps {
  children: ReactNode;
  /** Pinned at the top, for a screen without a native header. */
  header?: ReactNode;
  /** Pinned below the header, at full width. */
  banner?: ReactNode;
  /** Pinned at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for content that scrolls itself, which then also sets its own padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

export function ScreenContainer({
  children,
  header,
  banner,
  footer,
  isScrollable = true,
  scrollViewRef,
  ...refreshProps
}: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // A navigator's header and tab bar already cover the insets on their sides.
  const safeAreaPadding = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {header}
        {banner}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            refreshControl={renderRefreshControl(refreshProps)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.sm },
});
