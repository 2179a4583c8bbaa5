import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DOCUMENT_KEYS, type EpochMs, type PublishedDocument } from '@phasecrest/domain';

export function readStartingDocuments(updatedAt: EpochMs): PublishedDocument[] {
  return DOCUMENT_KEYS.map((key) => ({
    key,
    body: readFileSync(join(__dirname, 'documents', `${key}.md`), 'utf8'),
    version: 1,
    updatedAt,
  }));
}
