import type { ChallengeRules } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../src/formatting/money';

/** Returns a function that names a product or an account: `2-step $10,000`. */
export function useChallengeTitle(): (rules: Pick<ChallengeRules, 'type' | 'sizeCents'>) => string {
  const { t } = useTranslation();
  return ({ type, sizeCents }) =>
    t('challengeTitle', { type: t(`challengeType.${type}`), size: formatShortMoney(sizeCents) });
}
