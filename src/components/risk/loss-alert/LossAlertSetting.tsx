import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LossAlertSheet } from './LossAlertSheet';
import { formatShortMoney } from '../../../formatting/money';
import { useIsPushDenied } from '../../../hooks/notifications/useIsPushDenied';
import { useProfile } from '../../../hooks/useProfile';
import { Notice } from '../../ui/notice/Notice';
import { SettingsRow } from '../../ui/settings/SettingsRow';
import { SettingsSection } from '../../ui/settings/SettingsSection';

function PushDisabledNotice(): ReactElement | null {
  const { t } = useTranslation('risk', { keyPrefix: 'alert.pushDisabled' });
  const navigation = useNavigation();
  const isPushDenied = useIsPushDenied();
  const isMuted = useProfile().data?.mutedNotificationTypes.includes('rule_warning');
  if (!isPushDenied && !isMuted) return null;
  return (
    <Notice
      tone="warning"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true }),
      }}
    />
  );
}

export function LossAlertSetting({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('risk', { keyPrefix: 'alert' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { lossAlertCents, lastWarningDays, serverDay } = account;

  function describeAlert(): string {
    if (lossAlertCents === null) return t('offDescription');
    return t(lastWarningDays.loss_alert === serverDay ? 'sentDescription' : 'onDescription');
  }

  return (
    <>
      <SettingsSection>
        <SettingsRow
          icon={BellRing}
          title={t('title')}
          description={describeAlert()}
          value={lossAlertCents === null ? t('off') : formatShortMoney(lossAlertCents)}
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsSection>
      {lossAlertCents !== null && <PushDisabledNotice />}
      {isSheetVisible && (
        <LossAlertSheet account={account} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
