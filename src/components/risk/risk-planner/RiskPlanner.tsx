import {
  calculateRiskPlan,
  createPlanFormSchema,
  type PlanFormValues,
  type TradingAccount,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { DelayedDataNotice } from '../../home/delayed-data-notice/DelayedDataNotice';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { useZodForm } from '../../ui/form/useZodForm';
import { LossAlertSetting } from '../loss-alert/LossAlertSetting';
import { NextDayCard } from '../next-day-card/NextDayCard';
import { PlanFields } from '../plan-fields/PlanFields';
import { PlanResults } from '../plan-results/PlanResults';

/** A risk of 1% in either unit, at a reward ratio of 1:2. */
function createInitialValues({ startBalanceCents }: TradingAccount): PlanFormValues {
  const startBalanceUsd = startBalanceCents / 100;
  return {
    unit: 'percent',
    percent: '1',
    dollars: (startBalanceUsd / 100).toFixed(0),
    rewardRatio: '2',
  };
}

export function RiskPlanner({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('risk');
  const getAccountTitle = useAccountTitle();
  const schema = createPlanFormSchema(account.balanceCents);
  const form = useZodForm({
    schema,
    initialValues: createInitialValues(account),
    onSubmit: () => undefined,
  });
  const trade = schema.safeParse(form.values).data ?? null;

  return (
    <>
      <AppText color="muted">
        {t('account', {
          title: getAccountTitle(account.rules),
          equity: formatMoney(account.equityCents),
        })}
      </AppText>
      <DelayedDataNotice account={account} />
      <PlanFields form={form} trade={trade} />
      {trade === null ? (
        <Card>
          <AppText color="muted">{t('form.incomplete')}</AppText>
        </Card>
      ) : (
        <PlanResults plan={calculateRiskPlan(account, trade)} />
      )}
      <NextDayCard account={account} />
      <LossAlertSetting account={account} />
    </>
  );
}
