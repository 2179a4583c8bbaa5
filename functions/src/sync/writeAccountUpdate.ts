import type { AccountEvent, PhaseRecord, PhaseScope, TradingAccount } from '@phasecrest/domain';
import { pick } from 'es-toolkit';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

import { enqueueTradingAccessUpdate } from '../accounts/enqueueTradingAccessUpdate';
import { startPhase } from '../accounts/startPhase';
import { getAccountCollection } from '../database/collections';
import { updateIfUnchanged } from '../database/documents';
import { createNotification } from '../notifications/createNotification';
import type { Services } from '../services';
import { getChangedFields, POSITION_FIELDS, type AccountUpdate } from './accountUpdate';
import { getEntryDocumentId } from './storedEntries';

function getPhaseScope({ userId, id, phase }: TradingAccount): PhaseScope {
  return { userId, accountId: id, phase };
}

function writeHistory(firestore: Firestore, batch: WriteBatch, update: AccountUpdate): void {
  const { userId, accountId, phase } = getPhaseScope(update.account);
  for (const trade of update.closedTrades) {
    const trades = getAccountCollection(firestore, accountId, 'trades');
    const id = getEntryDocumentId(phase, trade.ticket);
    batch.create(trades.doc(id), { userId, accountId, phase, ...trade });
  }
  for (const operation of update.balanceOperations) {
    const operations = getAccountCollection(firestore, accountId, 'balanceOperations');
    const id = getEntryDocumentId(phase, operation.id);
    batch.create(operations.doc(id), { userId, accountId, phase, ...operation });
  }
  for (const point of update.equityPoints) {
    const points = getAccountCollection(firestore, accountId, 'equityPoints');
    const id = `${phase}_${point.resolution}_${point.at}`;
    batch.set(points.doc(id), { userId, accountId, phase, ...point });
  }
}

function writePhaseRecord(
  firestore: Firestore,
  batch: WriteBatch,
  { account, performance }: AccountUpdate,
): void {
  const { status, balanceCents, equityCents, tradingDays } = account;
  const changes: Partial<PhaseRecord> = {};
  if (performance !== null) changes.performance = performance;
  if (status === 'passed' || status === 'failed') {
    changes.result = status;
    changes.endedAt = account.lastRecordAt;
    changes.finalFigures = { balanceCents, equityCents, tradingDays };
  }
  if (Object.keys(changes).length === 0) return;
  const reference = getAccountCollection(firestore, account.id, 'phaseRecords').doc(account.phase);
  batch.set(reference, changes, { merge: true });
}

/** Unique within the account. `breachCount` separates the events before and after a reinstatement. */
function getEventId(account: TradingAccount, event: AccountEvent): string {
  switch (event.type) {
    case 'account_failed':
      return `breach_${account.breachCount}`;
    case 'phase_passed':
      return `passed_${event.phase}`;
    case 'rule_warning':
      return `warning_${account.phase}_${account.breachCount}_${event.rule}_${account.serverDay}`;
  }
}

function writeEvent(
  services: Services,
  batch: WriteBatch,
  account: TradingAccount,
  event: AccountEvent,
): void {
  const scope = getPhaseScope(account);
  const eventId = getEventId(account, event);
  createNotification(services, batch, {
    id: `${account.id}_${eventId}`,
    userId: account.userId,
    targetId: account.id,
    event,
  });

  if (event.type === 'account_failed') {
    const id = String(account.breachCount);
    const breach = { ...scope, ...event.evidence, id, reviewTicketId: null, decision: null };
    batch.create(getAccountCollection(services.firestore, account.id, 'breaches').doc(id), breach);
    enqueueTradingAccessUpdate(services, batch, account, eventId);
  }
  if (event.type === 'phase_passed') {
    startPhase(services, batch, { ...scope, phase: event.nextPhase });
    enqueueTradingAccessUpdate(services, batch, account, eventId);
  }
}

/** Adds all writes of `update` to `batch`. The account's precondition guards every one of them. */
export function writeAccountUpdate(
  services: Services,
  batch: WriteBatch,
  update: AccountUpdate,
): void {
  const { previous, account } = update;
  updateIfUnchanged(
    batch,
    previous,
    pick(account, [...getChangedFields(previous.data, account), ...POSITION_FIELDS]),
  );
  writeHistory(services.firestore, batch, update);
  writePhaseRecord(services.firestore, batch, update);
  for (const event of update.events) writeEvent(services, batch, account, event);
}
