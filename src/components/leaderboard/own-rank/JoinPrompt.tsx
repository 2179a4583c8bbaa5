import type { UserProfile } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useJoinLeaderboard } from '../../../hooks/leaderboard/useJoinLeaderboard';
import { playHaptic } from '../../../styles/haptics';
import { spacing } from '../../../styles/tokens';
import { getCountryName } from '../../auth/country-picker/searchCountries';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';
import { ConfirmationSheet } from '../../ui/confirmation-sheet/ConfirmationSheet';

/** Stays mounted for a visible user: `profile` shows the write before the server has accepted it. */
export function JoinPrompt({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'join' });
  const [isConfirming, setIsConfirming] = useState(false);
  const join = useJoinLeaderboard(() => {
    playHaptic('success');
    setIsConfirming(false);
  });

  return (
    <>
      {!profile.showOnLeaderboard && (
        <Card style={styles.card}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t('hidden')}</AppText>
            <AppText variant="caption" color="muted">
              {t('invitation')}
            </AppText>
          </View>
          <Button
            isCompact
            label={t('action')}
            style={styles.button}
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      )}
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('title')}
        message={t('message')}
        rows={[
          { label: t('alias'), value: profile.alias, isFigure: false },
          {
            label: t('country'),
            value: getCountryName(profile.country) ?? profile.country,
            isFigure: false,
          },
        ]}
        confirmLabel={t('confirm')}
        isLoading={join.isPending}
        error={join.errorMessage}
        onConfirm={join.execute}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
  button: { minWidth: 72 },
});
