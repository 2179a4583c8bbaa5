import type { PhaseRecord } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';

import { ClosedTradeRow } from './ClosedTradeRow';
import { useClosedTrades, type TradeListOptions } from '../../../hooks/analysis/useClosedTrades';
import { PagedResourceList } from '../../connection/paged-resource-list/PagedResourceList';

interface ClosedTradeListProps extends TradeListOptions {
  phaseRecord: PhaseRecord;
  header: ReactElement;
}

export function ClosedTradeList({
  phaseRecord,
  header,
  ...options
}: ClosedTradeListProps): ReactElement {
  const trades = useClosedTrades(phaseRecord, options);
  // The list recycles its rows, so a row cannot hold this state.
  const [expandedTicket, setExpandedTicket] = useState<string | null>(null);

  return (
    <PagedResourceList
      resource={trades}
      header={header}
      separator="divider"
      getItemKey={({ ticket }) => ticket}
      renderItem={(trade) => (
        <ClosedTradeRow
          trade={trade}
          isExpanded={trade.ticket === expandedTicket}
          onPress={() => setExpandedTicket(trade.ticket === expandedTicket ? null : trade.ticket)}
        />
      )}
    />
  );
}
