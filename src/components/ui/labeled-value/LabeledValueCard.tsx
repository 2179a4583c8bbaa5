import type { ReactElement } from 'react';

import { LabeledValue, type LabeledValueProps } from './LabeledValue';
import { Card } from '../card/Card';

export function LabeledValueCard({
  rows,
}: {
  rows: readonly LabeledValueProps[];
}): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Card>
      {rows.map((row) => (
        <LabeledValue key={row.label} {...row} />
      ))}
    </Card>
  );
}
