import { PHASES_BY_TYPE, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTradeColumns } from './useTradeColumns';
import { formatUtcOffset } from '../../../../../src/formatting/dates';
import { useClosedTrades } from '../../../hooks/accountQueries';
import { useUrlOption } from '../../../hooks/useUrlFilter';
import { Card } from '../../ui/card/Card';
import { ChipGroup } from '../../ui/chip-group/ChipGroup';
import { PagedTable } from '../../ui/table/PagedTable';
import { Table } from '../../ui/table/Table';
import { Text } from '../../ui/text/Text';
import { StatisticsCard } from '../statistics-card/StatisticsCard';

export function TradingHistory({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const phases = PHASES_BY_TYPE[account.rules.type];
  const reachedPhases = phases.slice(0, phases.indexOf(account.phase) + 1);
  const [phase = account.phase, setPhase] = useUrlOption('phase', reachedPhases);
  const closedTrades = useClosedTrades(account.id, phase);
  const { openTradeColumns, closedTradeColumns } = useTradeColumns(account.utcOffsetMinutes);
  const timeZoneCaption = (
    <Text variant="caption">
      {t('trades.serverTime', { offset: formatUtcOffset(account.utcOffsetMinutes) })}
    </Text>
  );
  // A failed or suspended account keeps the trades of its last record, although MT5 has closed them.
  const openTradesTitle = t(account.status === 'active' ? 'trades.open' : 'trades.lastOpen');

  return (
    <>
      {reachedPhases.length > 1 && (
        <ChipGroup
          label={t('common:columns.phase')}
          options={reachedPhases.map((value) => ({ value, label: t(`common:phase.${value}`) }))}
          value={phase}
          onChange={setPhase}
        />
      )}
      <StatisticsCard accountId={account.id} phase={phase} />
      {phase === account.phase && account.openTrades.length > 0 && (
        <Card title={openTradesTitle} accessory={timeZoneCaption}>
          <Table
            label={openTradesTitle}
            items={account.openTrades}
            getItemKey={({ ticket }) => ticket}
            columns={openTradeColumns}
          />
        </Card>
      )}
      <Card title={t('trades.closed')} accessory={timeZoneCaption}>
        <PagedTable
          label={t('trades.closed')}
          list={closedTrades}
          getItemKey={({ ticket }) => ticket}
          emptyState={<Text variant="secondary">{t('trades.empty')}</Text>}
          columns={closedTradeColumns}
        />
      </Card>
    </>
  );
}
