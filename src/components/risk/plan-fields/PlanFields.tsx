import { RISK_UNITS, type PlanFormValues, type PlannedTrade } from '@phasecrest/domain';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../formatting/money';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { FormField } from '../../ui/form/FormField';
import { SegmentedControl } from '../../ui/segmented-control/SegmentedControl';

/** Typing "0.5" passes through these errors, so they wait until the field loses focus. */
const INCOMPLETE_INPUT_ERRORS = ['number_required', 'risk_too_small', 'reward_ratio_too_small'];
const NUMBER_INPUT_PROPS = {
  keyboardType: 'decimal-pad',
  returnKeyType: 'done',
  selectTextOnFocus: true,
  isFigure: true,
} as const;

interface PlanFieldsProps {
  form: FormikProps<PlanFormValues>;
  /** Null while a field is invalid. */
  trade: PlannedTrade | null;
}

export function PlanFields({ form, trade }: PlanFieldsProps): ReactElement {
  const { t } = useTranslation(['risk', 'validation', 'ui']);
  const { unit } = form.values;

  // The form has no submit button, so it reports other errors while the trader types.
  function getImmediateError(name: keyof PlanFormValues): string | null {
    const error = form.errors[name];
    if (error === undefined || INCOMPLETE_INPUT_ERRORS.includes(error)) return null;
    return t(`validation:${error}`, { defaultValue: t('ui:field.invalid') });
  }

  return (
    <>
      <SegmentedControl
        label={t('form.unitLabel')}
        options={RISK_UNITS.map((value) => ({ value, label: t(`form.unit.${value}`) }))}
        value={unit}
        onChange={(value) => void form.setFieldValue('unit', value)}
      />
      <View style={styles.row}>
        <View style={styles.column}>
          <FormField
            {...NUMBER_INPUT_PROPS}
            form={form}
            name={unit}
            label={t('form.risk')}
            prefix={unit === 'dollars' ? '$' : undefined}
            accessory={
              unit === 'percent' && (
                <AppText variant="figure" color="muted" style={styles.percentSign}>
                  %
                </AppText>
              )
            }
            hint={trade && t('form.loss', { amount: formatMoney(trade.riskCents) })}
            error={getImmediateError(unit)}
          />
        </View>
        <View style={styles.column}>
          <FormField
            {...NUMBER_INPUT_PROPS}
            form={form}
            name="rewardRatio"
            label={t('form.rewardRatio')}
            prefix="1:"
            hint={trade && t('form.win', { amount: formatMoney(trade.rewardCents) })}
            error={getImmediateError('rewardRatio')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  percentSign: { paddingRight: spacing.xs },
});
