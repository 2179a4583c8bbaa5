import type { PhaseRecord } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { fetchAllTrades } from '../../services/trades/closedTrades';
import { formatTradesCsv } from '../../services/trades/tradesCsv';
import { showToast } from '../../stores/toastStore';
import { useAction, type Action } from '../useAction';
import { useErrorMessage } from '../useErrorMessage';
import { useServices } from '../useServices';

/** Returns an action that shares every closed trade of a phase as a CSV file. */
export function useTradeExport({ accountId, phase, login }: PhaseRecord): Action {
  const { t } = useTranslation(['analysis', 'account']);
  const { firestore, fileSharingService } = useServices();
  const getErrorMessage = useErrorMessage();

  async function exportTrades(): Promise<void> {
    const trades = await fetchAllTrades(firestore, { accountId, phase, sortDirection: 'asc' });
    await fileSharingService.shareCsv(`phasecrest-trades-${login}.csv`, formatTradesCsv(trades, t));
  }

  return useAction(exportTrades, {
    onError: (error) =>
      showToast({ tone: 'loss', title: t('export.failed'), message: getErrorMessage(error) }),
  });
}
