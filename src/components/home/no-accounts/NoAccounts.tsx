import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Mountain from 'lucide-react-native/icons/mountain';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state/EmptyState';
import { SettingsRow } from '../../ui/settings/SettingsRow';
import { SettingsSection } from '../../ui/settings/SettingsSection';
import { useOpenCheckout } from '../useOpenCheckout';

const STEPS = [
  { name: 'choose', icon: Target },
  { name: 'trade', icon: ChartCandlestick },
  { name: 'earn', icon: Wallet },
] as const;

export function NoAccounts(): ReactElement {
  const { t } = useTranslation('home');
  const openCheckout = useOpenCheckout();
  return (
    <EmptyState
      icon={Mountain}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('buyChallenge'), onPress: openCheckout }}
    >
      <SettingsSection>
        {STEPS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            title={t(`empty.steps.${name}.title`)}
            description={t(`empty.steps.${name}.description`)}
          />
        ))}
      </SettingsSection>
    </EmptyState>
  );
}
