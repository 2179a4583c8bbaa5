import type { EquityRange, EquitySample, PhaseRecord, TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';

import { useEquityThresholds } from './useEquityThresholds';
import { useEquitySeries } from '../../../hooks/account/useEquitySeries';
import type { Tone } from '../../../styles/tokens';
import { EquityCurve } from '../../account/equity-curve/EquityCurve';
import { ResourceView } from '../../connection/resource-view/ResourceView';
import { Skeleton } from '../../ui/skeleton/Skeleton';

/** As tall as the curve with its time axis, so the range control stays under the thumb. */
export const CURVE_SKELETON = <Skeleton height={201} />;

interface EquityRangeCurveProps {
  account: TradingAccount;
  phaseRecord: PhaseRecord;
  range: EquityRange;
}

function getCurveTone(account: TradingAccount, [firstSample]: EquitySample[]): Tone {
  const hasDeclined = firstSample !== undefined && account.equityCents < firstSample.equityCents;
  return hasDeclined || account.status === 'failed' ? 'loss' : 'profit';
}

export function EquityRangeCurve({
  account,
  phaseRecord,
  range,
}: EquityRangeCurveProps): ReactElement {
  const series = useEquitySeries(account, phaseRecord, range);
  const thresholds = useEquityThresholds(account, range);
  return (
    <ResourceView resource={series} skeleton={CURVE_SKELETON}>
      {(samples) => (
        <EquityCurve
          samples={samples}
          thresholds={thresholds}
          tone={getCurveTone(account, samples)}
        />
      )}
    </ResourceView>
  );
}
