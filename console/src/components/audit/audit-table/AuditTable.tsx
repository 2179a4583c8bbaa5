import type { AuditEntry } from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './AuditTable.module.css';
import type { PagedList } from '../../../hooks/usePagedList';
import { TraderName } from '../../trader/trader-name/TraderName';
import { PagedTable } from '../../ui/table/PagedTable';
import { Text } from '../../ui/text/Text';
import { Timestamp } from '../../ui/timestamp/Timestamp';
import { useAuditRows } from '../audit-rows/useAuditRows';
import { TargetLink } from '../target-link/TargetLink';

function EntryDetails({ entry }: { entry: AuditEntry }): ReactElement {
  const getAuditRows = useAuditRows();
  return (
    <div className={styles.details}>
      {getAuditRows(entry.details).map(({ label, value }) => (
        <span key={label}>
          <span className={styles.label}>{label}</span> {value}
        </span>
      ))}
      {entry.note !== null && <q className={styles.note}>{entry.note}</q>}
    </div>
  );
}

interface AuditTableProps {
  entries: PagedList<AuditEntry>;
  emptyState: ReactNode;
}

export function AuditTable({ entries, emptyState }: AuditTableProps): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  return (
    <PagedTable
      label={t('common:sections.auditLog')}
      list={entries}
      getItemKey={({ id }) => id}
      emptyState={emptyState}
      columns={[
        {
          header: t('columns.timeAndOperator'),
          width: '20%',
          renderCell: ({ createdAt, operatorEmail }) => (
            <>
              <Timestamp time={createdAt} />
              <Text variant="caption">{operatorEmail}</Text>
            </>
          ),
        },
        {
          header: t('columns.action'),
          width: '18%',
          renderCell: ({ action, targetType, targetId }) => (
            <>
              <strong>{t(`action.${action}`, { defaultValue: action })}</strong>
              <Text variant="caption">
                <TargetLink targetType={targetType} targetId={targetId} />
              </Text>
            </>
          ),
        },
        { header: t('columns.details'), renderCell: (entry) => <EntryDetails entry={entry} /> },
        {
          header: t('common:columns.trader'),
          width: '20%',
          renderCell: ({ userId }) => userId && <TraderName userId={userId} />,
        },
      ]}
    />
  );
}
