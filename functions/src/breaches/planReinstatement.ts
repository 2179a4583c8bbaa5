import {
  applyReinstatement,
  findReinstatementBlocker,
  type TradingAccount,
} from '@phasecrest/domain';

import { RefusalError } from '../callables/RefusalError';
import { getErrorMessage } from '../errorMessage';
import type { Services } from '../services';
import type { AccountUpdate } from '../sync/accountUpdate';
import { fetchRecords } from '../sync/fetchRecords';
import { planAccountUpdate } from '../sync/planAccountUpdate';
import type { AccountDocument } from '../sync/ShardCache';

async function fetchLatestRecord(services: Services, account: TradingAccount): Promise<unknown> {
  try {
    const [rawRecords] = (await fetchRecords(services.mt5Gateway, [account])).values();
    return rawRecords?.at(-1);
  } catch (error) {
    throw new RefusalError('reinstatement_record_missing', getErrorMessage(error));
  }
}

function requireReinstatementAllowed({ account, feedError }: AccountUpdate): void {
  const { login, status, equityCents, openTrades } = account;
  if (feedError !== null) {
    throw new RefusalError(`reinstatement_record_${feedError.kind}`, feedError.cause);
  }
  if (status === 'failed') {
    throw new RefusalError(
      'reinstatement_record_stale',
      `The record of login ${login} was ignored: its serverTime is not later than the breach`,
    );
  }
  const blocker = findReinstatementBlocker(account);
  if (blocker !== null) {
    throw new RefusalError(
      blocker,
      `Login ${login} has equityCents ${equityCents} and ${openTrades.length} open trades`,
    );
  }
}

/**
 * Returns the update that makes a failed account active, or throws a refusal. It writes nothing.
 * The login's current record is validated, deduplicated and counted exactly as in a sync tick.
 */
export async function planReinstatement(
  services: Services,
  account: AccountDocument,
): Promise<AccountUpdate> {
  const { firestore, clock } = services;
  const rawRecord = await fetchLatestRecord(services, account.data);
  const update = await planAccountUpdate(
    firestore,
    { ...account, shouldVerifyNewTickets: true },
    rawRecord,
    clock.now(),
    applyReinstatement,
  );
  requireReinstatementAllowed(update);
  return { ...update, account: { ...update.account, revisedAt: clock.now() } };
}
