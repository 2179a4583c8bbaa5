import {
  getBreachCalculation,
  type BreachEvidence,
  type BreachLine,
  type ChallengeRules,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './BreachCalculation.module.css';
import { formatMoney } from '../../../../../src/formatting/money';
import { formatBps } from '../../../../../src/formatting/numbers';
import { Notice } from '../../ui/notice/Notice';
import { Text } from '../../ui/text/Text';
import { ValueList, type LabeledValue } from '../../ui/value-list/ValueList';

interface BreachCalculationProps {
  evidence: BreachEvidence;
  rules: ChallengeRules;
}

export function BreachCalculation({ evidence, rules }: BreachCalculationProps): ReactElement {
  const { t } = useTranslation('breach');
  const { sums, shortfallCents, usesEstimate } = getBreachCalculation(evidence);

  function createRow({ name, amountCents }: BreachLine): LabeledValue {
    return {
      label: t(`line.${name}`, {
        dailyRate: formatBps(rules.dailyLossBps),
        drawdownRate: formatBps(rules.maxDrawdownBps),
      }),
      value: (
        <Text variant="figure" tone={name === 'equity' ? 'loss' : undefined}>
          {formatMoney(amountCents)}
        </Text>
      ),
    };
  }

  return (
    <>
      {sums.map(({ terms, total }) => (
        <div key={total.name} className={styles.sum}>
          <ValueList rows={terms.map(createRow)} />
          <ValueList rows={[createRow(total)]} />
        </div>
      ))}
      <strong>
        {shortfallCents === 0
          ? t('atThreshold')
          : t('belowThreshold', { amount: formatMoney(shortfallCents) })}
      </strong>
      {usesEstimate && (
        <Notice tone="warning" title={t('estimate.title')} message={t('estimate.message')} />
      )}
    </>
  );
}
