import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../ui/app-text/AppText';
import { OptionCard } from '../../ui/option-card/OptionCard';

/** MT5 is the only platform, so it is always selected. */
export function PlatformOptions(): ReactElement {
  const { t } = useTranslation('checkout');

  return (
    <OptionCard
      title={t('platform.name')}
      description={t('platform.devices')}
      icon={ChartCandlestick}
      isSelected
      onPress={() => undefined}
    >
      <AppText color="secondary">{t('platform.description')}</AppText>
    </OptionCard>
  );
}
