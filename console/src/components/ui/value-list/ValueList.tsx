import type { ReactElement, ReactNode } from 'react';

import styles from './ValueList.module.css';

export interface LabeledValue {
  label: string;
  /** A null value omits the row. */
  value: ReactNode;
}

interface ValueListProps {
  rows: LabeledValue[];
  /** `grid` puts each label above its value, in columns. */
  layout?: 'rows' | 'grid';
}

export function ValueList({ rows, layout = 'rows' }: ValueListProps): ReactElement {
  return (
    <dl className={styles[layout]}>
      {rows
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
