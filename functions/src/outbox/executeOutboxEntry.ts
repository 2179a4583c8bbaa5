import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type OutboxCommand,
  type OutboxEntry,
} from '@phasecrest/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged } from '../database/documents';
import { getErrorMessage } from '../errorMessage';
import type { Services } from '../services';
import { commandHandlers } from './commandHandlers';
import type { CommandHandler } from './handler';

export const MAX_COMMAND_ATTEMPTS = 12;
/** An attempt that crashes is repeated once its lease ends. */
const LEASE_MS = 2 * MINUTE_MS;
const BASE_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = HOUR_MS;
const FINISHED_ENTRY_TTL_MS = 30 * DAY_MS;

/** Returns the leased entry, or null if it is finished, leased by another worker or not due. */
function acquireLease(
  services: Services,
  reference: DocumentReference<OutboxEntry>,
): Promise<OutboxEntry | null> {
  return commitWithRetry(services.firestore, async (batch) => {
    const entry = await findDocument(reference);
    if (entry?.data.status !== 'pending') return null;
    const now = services.clock.now();
    // A first attempt is always due, even if the enqueuing instance's clock runs ahead.
    if (entry.data.attemptCount > 0 && entry.data.nextAttemptAt > now) return null;

    const lease = { attemptCount: entry.data.attemptCount + 1, nextAttemptAt: now + LEASE_MS };
    updateIfUnchanged(batch, entry, lease);
    return { ...entry.data, ...lease };
  });
}

/** Makes one attempt at a due command and records its outcome. */
export async function executeOutboxEntry(services: Services, entryId: string): Promise<void> {
  const reference = getCollection(services.firestore, 'outbox').doc(entryId);
  const entry = await acquireLease(services, reference);
  if (entry === null) return;

  const { command, attemptCount } = entry;
  const executeCommand = commandHandlers[command.type] as CommandHandler<OutboxCommand>;
  try {
    const status = await executeCommand(services, command, entryId);
    await reference.update({
      status,
      lastError: null,
      expiresAt: new Date(services.clock.now() + FINISHED_ENTRY_TTL_MS),
    });
  } catch (error) {
    const lastError = getErrorMessage(error);
    logger.warn(`Attempt ${attemptCount} of outbox entry ${entryId} failed: ${lastError}`);
    await reference.update({
      status: attemptCount >= MAX_COMMAND_ATTEMPTS ? 'failed' : 'pending',
      nextAttemptAt:
        services.clock.now() + Math.min(BASE_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS),
      lastError,
    });
  }
}
