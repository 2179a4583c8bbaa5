import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { colors, PRESSED_OPACITY, radii } from '../../../styles/tokens';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';

export const THUMBNAIL_SIZE = 88;

export function ScreenshotThumbnail({ jpegBase64 }: { jpegBase64: string }): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'screenshot' });
  const [isEnlarged, setIsEnlarged] = useState(false);
  const imageProps = {
    source: { uri: `data:image/jpeg;base64,${jpegBase64}` },
    // A disk cache would outlast the session.
    cachePolicy: 'none',
    accessibilityLabel: t('title'),
    style: styles.image,
  } as const;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('view')}
        onPress={() => setIsEnlarged(true)}
        style={({ pressed }) => [styles.thumbnail, pressed && styles.pressed]}
      >
        <Image {...imageProps} contentPosition="top" />
      </Pressable>
      <BottomSheet
        isVisible={isEnlarged}
        title={t('title')}
        isScrollable={false}
        onClose={() => setIsEnlarged(false)}
      >
        <Image {...imageProps} contentFit="contain" />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
  image: { flex: 1 },
});
