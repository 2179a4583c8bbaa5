import { CHALLENGE_TYPES, countProfitTargets, type ProductFormValues } from '@phasecrest/domain';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './ProductFields.module.css';
import { Card } from '../../ui/card/Card';
import { ChipGroup } from '../../ui/chip-group/ChipGroup';
import { FormField } from '../../ui/form/FormField';

type NumberFieldName = Exclude<keyof ProductFormValues, 'type' | 'active'>;

export function ProductFields({ form }: { form: FormikProps<ProductFormValues> }): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const targetCount = countProfitTargets(form.values.type);

  function renderField(name: NumberFieldName): ReactElement {
    return (
      <FormField
        form={form}
        name={name}
        label={t(`fields.${name}`)}
        inputMode="decimal"
        isMonospace
      />
    );
  }

  return (
    <>
      <Card title={t('groups.offer')}>
        <ChipGroup
          label={t('fields.type')}
          options={CHALLENGE_TYPES.map((value) => ({
            value,
            label: t(`common:challengeType.${value}`),
          }))}
          value={form.values.type}
          onChange={(type) => void form.setFieldValue('type', type)}
        />
        <div className={styles.fields}>
          {renderField('size')}
          {renderField('price')}
          {renderField('profitSplit')}
        </div>
      </Card>
      {targetCount > 0 && (
        <Card title={t('groups.evaluation')}>
          <div className={styles.fields}>
            {renderField('phase1Target')}
            {targetCount > 1 && renderField('phase2Target')}
            {renderField('minTradingDays')}
          </div>
        </Card>
      )}
      <Card title={t('groups.lossLimits')}>
        <div className={styles.fields}>
          {renderField('dailyLoss')}
          {renderField('maxDrawdown')}
        </div>
      </Card>
    </>
  );
}
