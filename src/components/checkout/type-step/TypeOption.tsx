import type { ChallengeRules } from '@phasecrest/domain';
import Layers from 'lucide-react-native/icons/layers';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../formatting/money';
import { formatBps } from '../../../formatting/numbers';
import { AppText } from '../../ui/app-text/AppText';
import { FigureCell } from '../../ui/figure-cell/FigureCell';
import { FigureRow } from '../../ui/figure-cell/FigureRow';
import { OptionCard } from '../../ui/option-card/OptionCard';

const TYPE_ICONS = { two_step: Layers, one_step: Target, instant: Zap };

interface TypeOptionProps {
  rules: ChallengeRules;
  minPriceCents: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TypeOption({
  rules,
  minPriceCents,
  isSelected,
  onPress,
}: TypeOptionProps): ReactElement {
  const { t } = useTranslation(['checkout', 'account']);
  const targets = rules.profitTargetBps.map((targetBps) => formatBps(targetBps)).join(', ');

  return (
    <OptionCard
      title={t(`account:type.${rules.type}`)}
      icon={TYPE_ICONS[rules.type]}
      trailing={
        <AppText color="secondary">
          {t('type.minPrice', { price: formatShortMoney(minPriceCents) })}
        </AppText>
      }
      isSelected={isSelected}
      onPress={onPress}
    >
      <AppText color="secondary">{t(`type.description.${rules.type}`)}</AppText>
      <FigureRow>
        <FigureCell label={t('type.target')} value={targets || t('rules.none')} />
        <FigureCell label={t('type.dailyLoss')} value={formatBps(rules.dailyLossBps)} />
        <FigureCell label={t('type.drawdown')} value={formatBps(rules.maxDrawdownBps)} />
      </FigureRow>
    </OptionCard>
  );
}
