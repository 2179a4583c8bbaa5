import type { PhaseRecord, TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../../../src/formatting/dates';
import { MISSING_VALUE } from '../../../../../src/formatting/numbers';
import { usePhaseRecords } from '../../../hooks/accountQueries';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { QueryView } from '../../ui/query-view/QueryView';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { Table } from '../../ui/table/Table';
import { Text } from '../../ui/text/Text';

/** Returns null for a phase whose login does not exist yet. */
function getPhaseBalance(record: PhaseRecord, account: TradingAccount): number | null {
  return record.phase === account.phase
    ? account.balanceCents
    : (record.finalFigures?.balanceCents ?? null);
}

export function PhasesCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const recordsQuery = usePhaseRecords(account.id);
  return (
    <Card title={t('phases.title')}>
      <QueryView query={recordsQuery}>
        {(records) => (
          <Table
            label={t('phases.title')}
            items={records}
            getItemKey={({ phase }) => phase}
            columns={[
              {
                header: t('common:columns.phase'),
                renderCell: ({ phase }) => <strong>{t(`common:phase.${phase}`)}</strong>,
              },
              {
                header: t('fields.login'),
                renderCell: ({ login }) => <Text variant="figure">{login ?? MISSING_VALUE}</Text>,
              },
              {
                header: t('phases.startedAt'),
                renderCell: ({ startedAt }) => formatDate(startedAt),
              },
              {
                header: t('phases.endedAt'),
                renderCell: ({ endedAt }) =>
                  endedAt === null ? MISSING_VALUE : formatDate(endedAt),
              },
              {
                header: t('phases.result'),
                renderCell: ({ result }) => <StatusBadge status={result} />,
              },
              {
                header: t('figures.balance'),
                align: 'end',
                renderCell: (record) => <MoneyText cents={getPhaseBalance(record, account)} />,
              },
            ]}
          />
        )}
      </QueryView>
    </Card>
  );
}
