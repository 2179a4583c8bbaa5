import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument, updateIfUnchanged } from '../database/documents';
import { executeOutboxEntry } from '../outbox/executeOutboxEntry';

/**
 * Gives a failed command one more attempt and returns its status afterwards. `attemptCount` stays
 * at its limit, so a command that fails again returns to the operators' list at once.
 */
export const retryCommand: CallableHandler<'retryCommand'> = async (
  services,
  { entryId },
  operator,
) => {
  const reference = getCollection(services.firestore, 'outbox').doc(entryId);
  await commitWithRetry(services.firestore, async (batch) => {
    const entry = await requireDocument(reference);
    const { status, userId, command, attemptCount } = entry.data;
    if (status !== 'failed') return;

    updateIfUnchanged(batch, entry, { status: 'pending', nextAttemptAt: services.clock.now() });
    appendAuditEntry(services, batch, operator, {
      action: 'retryCommand',
      targetType: 'command',
      targetId: entryId,
      userId,
      details: { commandType: command.type, attemptCount },
    });
  });

  await executeOutboxEntry(services, entryId);
  return { status: (await requireDocument(reference)).data.status };
};
