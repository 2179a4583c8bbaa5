import type { ChallengeRules } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../formatting/money';

/** Returns a function that names an account, product or order, such as `2-step $10,000`. */
export function useAccountTitle(): (rules: Pick<ChallengeRules, 'type' | 'sizeCents'>) => string {
  const { t } = useTranslation('account');
  return (rules) =>
    t('title', { type: t(`type.${rules.type}`), size: formatShortMoney(rules.sizeCents) });
}
