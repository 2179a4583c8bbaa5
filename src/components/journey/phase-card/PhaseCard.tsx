import type { JourneyStep, TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhasePreview } from './PhasePreview';
import { PhaseResult } from './PhaseResult';
import { formatDate, formatDateRange } from '../../../formatting/dates';
import { EligiblePayout } from '../../account/eligible-payout/EligiblePayout';
import { ProfitTargetBar } from '../../account/objective-bar/ProfitTargetBar';
import { TradingDaysBar } from '../../account/objective-bar/TradingDaysBar';
import { AppText } from '../../ui/app-text/AppText';
import { Badge } from '../../ui/badge/Badge';
import { Card } from '../../ui/card/Card';
import { APPEARANCE_BY_STATE } from '../journeyAppearance';

interface PhaseCardProps {
  account: TradingAccount;
  step: JourneyStep;
}

export function PhaseCard({
  account,
  step: { phase, state, record },
}: PhaseCardProps): ReactElement {
  const { t } = useTranslation(['journey', 'account']);
  const { tone } = APPEARANCE_BY_STATE[state];

  return (
    <Card
      title={t(`account:phase.${phase}`)}
      accessory={<Badge label={t(`state.${state}`)} tone={tone} />}
      tone={record?.result === 'in_progress' ? tone : undefined}
    >
      {(state === 'next' || state === 'locked') && <PhasePreview account={account} phase={phase} />}
      {record !== null && (
        <>
          <AppText variant="caption" color="muted">
            {record.endedAt === null
              ? t('startedOn', { date: formatDate(record.startedAt) })
              : formatDateRange(record.startedAt, record.endedAt)}
          </AppText>
          <PhaseResult record={record} startBalanceCents={account.startBalanceCents} />
        </>
      )}
      {state === 'provisioning' && <AppText color="secondary">{t('provisioning')}</AppText>}
      {state === 'in_progress' && (
        <>
          <ProfitTargetBar account={account} />
          <TradingDaysBar account={account} />
          {phase === 'funded' && <EligiblePayout account={account} />}
        </>
      )}
    </Card>
  );
}
