import { hash } from 'node:crypto';

import {
  calculatePayoutSplit,
  findPayoutAmountError,
  findPayoutBlocker,
  getDataUpdatedAt,
  isSameDestination,
  isValidDestination,
  type ParsedRequest,
  type Payout,
  type TradingAccount,
} from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { checkDeletionRequested } from '../accounts/checkDeletionRequested';
import { updateAccount } from '../accounts/updateAccount';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, requireOwnedDocument, type VersionedDocument } from '../database/documents';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';

type PayoutRequest = ParsedRequest<'requestPayout'>;

const PAYOUT_ID_LENGTH = 24;

/** A repeated `requestId` must not report success for a different amount or destination. */
function assertSameRequest(payout: Payout, request: PayoutRequest): void {
  const isSameRequest =
    payout.accountId === request.accountId &&
    payout.amountCents === request.amountCents &&
    payout.destination !== null &&
    isSameDestination(payout.destination, request.destination);
  if (!isSameRequest) {
    throw new RefusalError(
      'invalid_request',
      `requestId ${request.requestId} created payout ${payout.id} with other parameters`,
    );
  }
}

async function verifyDestination(
  services: Services,
  { methodId, destination }: PayoutRequest,
  userId: string,
): Promise<void> {
  const method = await findDocument(
    getCollection(services.firestore, 'payoutMethods').doc(methodId),
  );
  if (method?.data.userId !== userId || !isSameDestination(method.data, destination)) {
    throw new RefusalError(
      'payout_destination_changed',
      `User ${userId} has no payout method ${methodId} with the confirmed destination`,
    );
  }
  if (!isValidDestination(destination))
    throw new RefusalError(
      'payout_destination_invalid',
      `Payout method ${methodId} fails validation`,
    );
}

function createPayout(
  services: Services,
  batch: WriteBatch,
  account: VersionedDocument<TradingAccount>,
  { payoutId, methodId, destination, amountCents }: PayoutRequest & { payoutId: string },
): void {
  const { id: accountId, userId } = account.data;
  batch.create(getCollection(services.firestore, 'payouts').doc(payoutId), {
    id: payoutId,
    userId,
    accountId,
    methodId,
    destination,
    amountCents,
    debitCents: calculatePayoutSplit(account.data, amountCents).debitCents,
    debitStatus: 'pending',
    debitSentAt: null,
    status: 'requested',
    assignmentEntryId: null,
    reason: null,
    transferReference: null,
    createdAt: services.clock.now(),
    approvedAt: null,
    paidAt: null,
    rejectedAt: null,
  });
  // The account's precondition admits only one of several concurrent requests.
  updateAccount(services, batch, account, { openPayoutId: payoutId });
  for (const type of ['debit_payout', 'send_payout_mail'] as const)
    enqueueCommand(services, batch, {
      id: `${type}_${payoutId}`,
      userId,
      command: { type, payoutId },
    });
}

export const requestPayout: CallableHandler<'requestPayout'> = (services, request, { userId }) =>
  commitWithRetry(services.firestore, async (batch) => {
    const { firestore, clock } = services;
    const { requestId, accountId, amountCents } = request;
    const payoutId = hash('sha256', `${userId}:${requestId}`).slice(0, PAYOUT_ID_LENGTH);

    // In this order, no heartbeat is newer than the account, and a concurrent retry that has
    // set the account's `openPayoutId` is found as the existing payout.
    const heartbeats = await getCollection(firestore, 'syncShards').get();
    const account = await requireOwnedDocument(
      getCollection(firestore, 'accounts').doc(accountId),
      userId,
    );
    const existingPayout = await findDocument(getCollection(firestore, 'payouts').doc(payoutId));
    if (existingPayout !== null) {
      assertSameRequest(existingPayout.data, request);
      return { payoutId };
    }

    if (await checkDeletionRequested(services, batch, userId))
      throw new RefusalError('deletion_requested', `User ${userId} has requested deletion`);
    const dataUpdatedAt = getDataUpdatedAt(
      account.data,
      heartbeats.docs.map((heartbeat) => heartbeat.data()),
    );
    const refusalCode =
      findPayoutBlocker(account.data, dataUpdatedAt, clock.now()) ??
      findPayoutAmountError(account.data, amountCents);
    if (refusalCode !== null)
      throw new RefusalError(
        refusalCode,
        `Account ${accountId} cannot pay out amountCents ${amountCents}: ${refusalCode}`,
      );
    await verifyDestination(services, request, userId);

    createPayout(services, batch, account, { ...request, payoutId });
    return { payoutId };
  });
