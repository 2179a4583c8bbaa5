import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetMotion } from './useSheetMotion';
import { colors, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';
import { IconButton } from '../icon-button/IconButton';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back action. */
  onClose: () => void;
  children?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** False gives a full-height sheet, for content that scrolls itself. */
  isScrollable?: boolean;
  /** False while a request runs whose result the sheet has to show. */
  isDismissible?: boolean;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
  isDismissible = true,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const { translateY, dragGesture } = useSheetMotion({ isVisible, isDismissible, onClose });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  const insetStyle = { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom };

  // `KeyboardAvoidingView` ignores a keyboard that opened before it, which would cover the sheet.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  function handleDismiss(): void {
    if (isDismissible) onClose();
  }

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleDismiss}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleDismiss}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View
            onAccessibilityEscape={handleDismiss}
            style={[styles.sheet, !isScrollable && styles.fill, insetStyle, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText variant="heading" role="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton
                    icon={X}
                    label={t('close')}
                    color="muted"
                    size="md"
                    isDisabled={!isDismissible}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fill]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderSubtle,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxxl,
    height: spacing.xxs,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xxs,
    paddingLeft: spacing.md,
  },
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xxs },
  footer: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xxs },
});
