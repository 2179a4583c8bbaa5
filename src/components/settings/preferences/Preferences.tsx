import type { NotificationType, UserProfile } from '@phasecrest/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useIsPushDenied } from '../../../hooks/notifications/useIsPushDenied';
import {
  useSaveLeaderboardVisibility,
  useSavePushPreference,
} from '../../../hooks/settings/profileActions';
import { spacing } from '../../../styles/tokens';
import { Notice } from '../../ui/notice/Notice';
import { SettingsSection } from '../../ui/settings/SettingsSection';
import { SwitchRow } from '../../ui/settings/SwitchRow';

const TYPES_IN_DISPLAY_ORDER: NotificationType[] = [
  'rule_warning',
  'account_failed',
  'phase_passed',
  'account_ready',
  'payout_status',
  'ticket_reply',
];

function PushSwitch({ type, isOn }: { type: NotificationType; isOn: boolean }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'push.types' });
  const savePreference = useSavePushPreference(type);
  return (
    <SwitchRow
      title={t(`${type}.title`)}
      description={t(`${type}.description`)}
      isOn={isOn}
      onChange={savePreference.execute}
    />
  );
}

export function Preferences({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation('settings');
  const isPushDenied = useIsPushDenied();
  const saveVisibility = useSaveLeaderboardVisibility();

  return (
    <>
      <SettingsSection title={t('leaderboard.section')}>
        <SwitchRow
          title={t('leaderboard.title')}
          description={t('leaderboard.description')}
          isOn={profile.showOnLeaderboard}
          onChange={saveVisibility.execute}
        />
      </SettingsSection>
      <SettingsSection title={t('push.section')}>
        {isPushDenied && (
          <View style={styles.permissionNotice}>
            <Notice
              tone="warning"
              icon={BellOff}
              title={t('push.denied.title')}
              message={t('push.denied.message')}
              action={{
                label: t('push.denied.action'),
                onPress: () => void Linking.openSettings(),
              }}
            />
          </View>
        )}
        {TYPES_IN_DISPLAY_ORDER.map((type) => (
          <PushSwitch
            key={type}
            type={type}
            isOn={!profile.mutedNotificationTypes.includes(type)}
          />
        ))}
      </SettingsSection>
    </>
  );
}

const styles = StyleSheet.create({
  permissionNotice: { padding: spacing.xs },
});
