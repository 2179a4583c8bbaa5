import type { EpochMs, Payout, PayoutStatus } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineStep, type TimelineStepProps } from './TimelineStep';
import { formatDateTime } from '../../../formatting/dates';
import { Card } from '../../ui/card/Card';

const REMAINING_STATUSES: Record<PayoutStatus, ('approved' | 'paid')[]> = {
  requested: ['approved', 'paid'],
  approved: ['paid'],
  paid: [],
  rejected: [],
};

function listStatusChanges(payout: Payout): { status: PayoutStatus; changedAt: EpochMs }[] {
  const changeTimes = [
    ['requested', payout.createdAt],
    ['approved', payout.approvedAt],
    ['paid', payout.paidAt],
    ['rejected', payout.rejectedAt],
  ] as const;
  return changeTimes.flatMap(([status, changedAt]) =>
    changedAt === null ? [] : { status, changedAt },
  );
}

export function PayoutTimeline({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation('payout');
  const pastSteps = listStatusChanges(payout).map<TimelineStepProps>(({ status, changedAt }) => ({
    state: status === 'rejected' ? 'rejected' : 'completed',
    title: t(`status.${status}`),
    description: formatDateTime(changedAt),
  }));
  const remainingSteps = REMAINING_STATUSES[payout.status].map<TimelineStepProps>(
    (status, index) => ({
      state: index === 0 ? 'current' : 'upcoming',
      title: t(`timeline.upcoming.${status}`),
      description: t(index === 0 ? 'timeline.inProgress' : 'timeline.afterApproval'),
    }),
  );
  const steps = [...pastSteps, ...remainingSteps];

  return (
    <Card title={t('timeline.title')}>
      <View>
        {steps.map((step, index) => (
          <TimelineStep key={step.title} {...step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}
