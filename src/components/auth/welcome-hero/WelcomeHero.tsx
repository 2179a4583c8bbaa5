import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhaseIllustration } from './PhaseIllustration';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { LogoMark } from '../../ui/logo-mark/LogoMark';

/** Below this window height the illustration would push the sign-in button off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 760;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const isTall = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <View style={styles.hero}>
      <View style={styles.brand}>
        <LogoMark size={32} />
        <AppText variant="heading">{t('welcome.brand')}</AppText>
      </View>
      {isTall && <PhaseIllustration />}
      <AppText variant={isTall ? 'display' : 'title'} role="heading">
        {t('welcome.headline')}
        {'\n'}
        <AppText variant={isTall ? 'display' : 'title'} color="accent">
          {t('welcome.headlineAccent')}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
