import { describeChanges, type AuditDetails, type PublishedDocument } from '@phasecrest/domain';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged } from '../database/documents';

function summarizeDocument({ version, body }: PublishedDocument): AuditDetails {
  return { version, characterCount: body.length };
}

export const publishDocument: CallableHandler<'publishDocument'> = (
  services,
  { key, body, expectedVersion },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const reference = getCollection(services.firestore, 'documents').doc(key);
    const stored = await findDocument(reference);
    const storedVersion = stored?.data.version ?? 0;
    // An unchanged text gets no version, which also makes a retry harmless.
    if (stored?.data.body.trim() === body) return { version: storedVersion };
    if (storedVersion !== expectedVersion) {
      throw new RefusalError(
        'document_changed',
        `Document ${key} has version ${storedVersion}; expected ${expectedVersion}`,
      );
    }

    const document = { key, body, version: storedVersion + 1, updatedAt: services.clock.now() };
    if (stored === null) {
      batch.create(reference, document);
    } else {
      updateIfUnchanged(batch, stored, document);
      // An order names the terms version that its buyer accepted, so replaced texts are kept.
      batch.set(reference.collection('versions').doc(String(storedVersion)), stored.data);
    }
    appendAuditEntry(services, batch, operator, {
      action: 'publishDocument',
      targetType: 'document',
      targetId: key,
      details: describeChanges(
        stored && summarizeDocument(stored.data),
        summarizeDocument(document),
      ),
    });
    return { version: document.version };
  });
