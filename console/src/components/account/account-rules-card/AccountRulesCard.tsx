import { UNPUBLISHED_TERMS_VERSION, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

import { formatBps } from '../../../../../src/formatting/numbers';
import { formatProfitTargets } from '../../../formatting/profitTargets';
import { getDocumentVersionPath } from '../../../navigation/paths';
import { Card } from '../../ui/card/Card';
import { Text } from '../../ui/text/Text';
import { ValueList } from '../../ui/value-list/ValueList';

export function AccountRulesCard({
  account: { rules, termsVersion },
}: {
  account: TradingAccount;
}): ReactElement {
  const { t } = useTranslation(['common', 'accounts']);
  const termsLink = (
    <Link to={getDocumentVersionPath('terms', termsVersion)}>
      {t('accounts:rules.termsVersion', { version: termsVersion })}
    </Link>
  );

  return (
    <Card
      title={t('accounts:rules.title')}
      accessory={<Text variant="caption">{t('accounts:rules.caption')}</Text>}
    >
      <ValueList
        rows={[
          { label: t('rules.profitTarget'), value: formatProfitTargets(rules.profitTargetBps) },
          { label: t('lossRule.daily_loss'), value: formatBps(rules.dailyLossBps) },
          { label: t('lossRule.max_drawdown'), value: formatBps(rules.maxDrawdownBps) },
          { label: t('rules.minTradingDays'), value: rules.minTradingDays },
          { label: t('rules.profitSplit'), value: formatBps(rules.profitSplitBps) },
          {
            label: t('accounts:rules.acceptedTerms'),
            value: termsVersion === UNPUBLISHED_TERMS_VERSION ? null : termsLink,
          },
        ]}
      />
    </Card>
  );
}
