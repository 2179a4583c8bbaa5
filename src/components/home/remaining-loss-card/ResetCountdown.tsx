import { SECOND_MS, type EpochMs, type LossRule } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeOfDay } from '../../../formatting/dates';
import { formatTimeSpan } from '../../../formatting/durations';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { AppText } from '../../ui/app-text/AppText';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

interface ResetCountdownProps {
  nextResetAt: EpochMs | null;
  /** The limit shown above the countdown. The text says so when it is not the one that resets. */
  nearerRule: LossRule;
}

export function ResetCountdown({ nextResetAt, nearerRule }: ResetCountdownProps): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'reset' });
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);

  function describeResetTime(): string {
    if (nextResetAt === null) return t('serverMidnight');
    if (nextResetAt <= currentTime) return t('nextUpdate');
    return t('countdown', {
      timeSpan: formatTimeSpan(nextResetAt - currentTime),
      time: formatTimeOfDay(nextResetAt),
    });
  }

  return (
    <AppText variant="caption" color="muted">
      {t(nearerRule, { resetTime: describeResetTime() })}
    </AppText>
  );
}
