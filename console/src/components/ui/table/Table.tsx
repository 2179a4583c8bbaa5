import type { ReactElement, ReactNode } from 'react';

import styles from './Table.module.css';

export interface Column<Item> {
  header: string;
  renderCell: (item: Item) => ReactNode;
  align?: 'end';
  /** A CSS width. */
  width?: string;
}

export interface TableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: Item[];
  getItemKey: (item: Item) => string;
}

export function Table<Item>({ label, columns, items, getItemKey }: TableProps<Item>): ReactElement {
  return (
    <div className={styles.scrollArea}>
      <table className={styles.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, align, width }) => (
              <th key={header} scope="col" style={{ textAlign: align, width }}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={getItemKey(item)}>
              {columns.map(({ header, align, renderCell }) => (
                <td key={header} style={{ textAlign: align }}>
                  {renderCell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
