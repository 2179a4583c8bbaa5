import {
  countRemainingPhases,
  getJourneySteps,
  type PhaseRecord,
  type TradingAccount,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimelineMarker } from './TimelineMarker';
import { spacing } from '../../../styles/tokens';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { AppText } from '../../ui/app-text/AppText';
import { PhaseCard } from '../phase-card/PhaseCard';

interface JourneyTimelineProps {
  account: TradingAccount;
  phaseRecords: PhaseRecord[];
}

export function JourneyTimeline({ account, phaseRecords }: JourneyTimelineProps): ReactElement {
  const { t } = useTranslation('journey');
  const accountTitle = useAccountTitle()(account.rules);
  const steps = getJourneySteps(account, phaseRecords);

  function describeProgress(): string {
    if (account.status === 'failed') return t('summary.failed', { account: accountTitle });
    const count = countRemainingPhases(steps);
    return count === 0
      ? t('summary.funded', { account: accountTitle })
      : t('summary.remaining', { account: accountTitle, count });
  }

  return (
    <>
      <AppText color="muted">{describeProgress()}</AppText>
      <View role="list">
        {steps.map((step, index) => {
          const hasNextStep = index < steps.length - 1;
          return (
            <View
              key={step.phase}
              role="listitem"
              testID={`journey-${step.phase}`}
              style={styles.step}
            >
              <TimelineMarker state={step.state} hasConnector={hasNextStep} />
              <View style={[styles.card, hasNextStep && styles.spaced]}>
                <PhaseCard account={account} step={step} />
              </View>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1 },
  spaced: { paddingBottom: spacing.sm },
});
