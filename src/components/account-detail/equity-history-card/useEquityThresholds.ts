import {
  calculateMaxDrawdown,
  calculateProfitObjective,
  getNearerLossObjective,
  type AccountState,
  type EquityRange,
  type LossRule,
} from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import type { EquityThreshold } from '../../../formatting/equityCurveGeometry';
import { formatShortMoney } from '../../../formatting/money';
import type { Tone } from '../../../styles/tokens';

type ThresholdName = LossRule | 'target' | 'start' | 'dayStart' | 'todayLimit';

const TONES: Record<ThresholdName, Tone> = {
  target: 'accent',
  start: 'neutral',
  dayStart: 'neutral',
  todayLimit: 'warning',
  daily_loss: 'warning',
  max_drawdown: 'loss',
};

/** The `today` range omits the distant thresholds, which would flatten one day's movement. */
export function useEquityThresholds(account: AccountState, range: EquityRange): EquityThreshold[] {
  const { t } = useTranslation('accountDetail');

  function createThreshold(name: ThresholdName, equityCents: number): EquityThreshold {
    const label = t(`threshold.${name}`, { amount: formatShortMoney(equityCents) });
    return { label, equityCents, tone: TONES[name] };
  }

  const { rule, thresholdCents } = getNearerLossObjective(account);
  const appliesToday = rule === 'daily_loss' && account.status === 'active';
  const nearerLimit = createThreshold(appliesToday ? 'todayLimit' : rule, thresholdCents);
  if (range === 'today')
    return [createThreshold('dayStart', account.dayStartEquityCents), nearerLimit];

  const profitObjective = calculateProfitObjective(account);
  const reference = profitObjective
    ? createThreshold('target', profitObjective.targetBalanceCents)
    : createThreshold('start', account.startBalanceCents);
  const maxDrawdown = createThreshold('max_drawdown', calculateMaxDrawdown(account).thresholdCents);
  return rule === 'daily_loss' ? [reference, nearerLimit, maxDrawdown] : [reference, maxDrawdown];
}
