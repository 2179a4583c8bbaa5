import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { ScreenshotSelection } from '../../../hooks/support/useScreenshotSelection';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { IconButton } from '../../ui/icon-button/IconButton';
import { Notice } from '../../ui/notice/Notice';
import { ScreenshotThumbnail } from '../screenshot-thumbnail/ScreenshotThumbnail';

export function ScreenshotField({ selection }: { selection: ScreenshotSelection }): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'screenshot' });
  const { jpegBase64, failure } = selection;

  if (jpegBase64 !== null) {
    return (
      <View style={styles.attachment}>
        <ScreenshotThumbnail jpegBase64={jpegBase64} />
        <AppText color="secondary" style={styles.label}>
          {t('attached')}
        </AppText>
        <IconButton
          icon={X}
          label={t('remove')}
          color="muted"
          onPress={selection.removeScreenshot}
        />
      </View>
    );
  }

  const settingsAction = { label: t('openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={ImagePlus}
        label={t('add')}
        isLoading={selection.isPending}
        onPress={selection.pickScreenshot}
      />
      {failure !== null && (
        <Notice
          tone="warning"
          message={t(`failure.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
