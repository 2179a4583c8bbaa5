import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from './ChipGroup';

interface OptionalFilterProps<Value> {
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  /** Undefined selects the leading "All" chip. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionalFilter<Value>({
  values,
  getLabel,
  ...groupProps
}: OptionalFilterProps<Value>): ReactElement {
  const { t } = useTranslation();
  const options = values.map((value) => ({ value, label: getLabel(value) }));
  return (
    <ChipGroup {...groupProps} options={[{ value: undefined, label: t('all') }, ...options]} />
  );
}
