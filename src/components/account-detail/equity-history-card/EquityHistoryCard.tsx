import {
  calculateGainPct,
  EQUITY_RANGES,
  type EquityRange,
  type TradingAccount,
} from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CURVE_SKELETON, EquityRangeCurve } from './EquityRangeCurve';
import { formatSignedPercentage } from '../../../formatting/numbers';
import { usePhaseRecords } from '../../../hooks/account/usePhaseRecords';
import { AccountBadgeRow } from '../../account/account-badge-row/AccountBadgeRow';
import { ResourceView } from '../../connection/resource-view/ResourceView';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { HeroAmount } from '../../ui/money-text/HeroAmount';
import { getProfitColor } from '../../ui/money-text/MoneyText';
import { SegmentedControl } from '../../ui/segmented-control/SegmentedControl';

export function EquityHistoryCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('accountDetail');
  const [range, setRange] = useState<EquityRange>('phase');
  const phaseRecords = usePhaseRecords(account.id);
  const phaseRecord = phaseRecords.data?.find(({ phase }) => phase === account.phase);

  const profitCents = account.equityCents - account.startBalanceCents;
  const gain = formatSignedPercentage(calculateGainPct(profitCents, account.startBalanceCents));
  const rangeOptions = EQUITY_RANGES.map((value) => ({
    value,
    label: t(value === 'today' && account.status === 'failed' ? 'range.lastDay' : `range.${value}`),
  }));

  return (
    <Card>
      <AccountBadgeRow account={account}>
        <AppText
          variant="figure"
          color={getProfitColor(profitCents)}
          aria-label={t('gain', { gain })}
        >
          {gain}
        </AppText>
      </AccountBadgeRow>
      <View accessible>
        <AppText variant="caption" color="muted">
          {t('equity')}
        </AppText>
        <HeroAmount cents={account.equityCents} />
      </View>
      <ResourceView resource={phaseRecords} skeleton={CURVE_SKELETON}>
        {() =>
          phaseRecord ? (
            <EquityRangeCurve account={account} phaseRecord={phaseRecord} range={range} />
          ) : (
            CURVE_SKELETON
          )
        }
      </ResourceView>
      <SegmentedControl
        label={t('rangeLabel')}
        options={rangeOptions}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}
