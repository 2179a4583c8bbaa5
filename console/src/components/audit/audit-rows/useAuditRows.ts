import {
  listAuditedFields,
  type AuditDetails,
  type AuditedField,
  type AuditValue,
} from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../../../src/formatting/money';
import { formatBps } from '../../../../../src/formatting/numbers';
import { formatDecimal } from '../../../formatting/decimals';
import type { LabeledValue } from '../../ui/value-list/ValueList';

/** Returns a function that turns audit details into rows such as "Price: $89 → $99". */
export function useAuditRows(): (details: AuditDetails) => LabeledValue[] {
  const { t } = useTranslation(['audit', 'common']);

  function formatValue(name: string, value: AuditValue): string {
    if (value === null) return t('value.none');
    if (typeof value === 'boolean') return t(value ? 'value.yes' : 'value.no');
    if (typeof value === 'string') {
      const keys = ['status', 'challengeType', 'phase', 'lossRule', 'command'].map(
        (group) => `common:${group}.${value}`,
      );
      return t([...keys, `value.${value}`], { defaultValue: value });
    }
    if (name.endsWith('Cents')) return formatShortMoney(value);
    return name.endsWith('Bps') ? formatBps(value) : formatDecimal(value);
  }

  function formatField({ name, previousValue, value }: AuditedField): string {
    if (previousValue === undefined) return formatValue(name, value ?? null);
    const previous = formatValue(name, previousValue);
    if (value === undefined) return t('value.previous', { previous });
    return t('value.changed', { previous, current: formatValue(name, value) });
  }

  // Firestore keeps no key order, so the rows follow the order of their labels.
  const fieldOrder = Object.keys(t('field', { returnObjects: true }));

  return (details) =>
    listAuditedFields(details)
      .sort((left, right) => fieldOrder.indexOf(left.name) - fieldOrder.indexOf(right.name))
      .map((field) => ({
        label: t(`field.${field.name}`, { defaultValue: field.name }),
        value: formatField(field),
      }));
}
