import type { DocumentKey, PublishedDocument } from '@phasecrest/domain';
import { collection, type CollectionReference } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { findDocument } from './firebase/queries';

export interface DocumentVersion extends PublishedDocument {
  latestVersion: number;
}

function getVersionCollection(
  { firestore }: ConsoleServices,
  key: DocumentKey,
): CollectionReference<PublishedDocument> {
  const path = `documents/${key}/versions`;
  return collection(firestore, path) as CollectionReference<PublishedDocument>;
}

/** The `versions` subcollection holds every version except the latest. */
export async function findDocumentVersion(
  services: ConsoleServices,
  key: string,
  version: number,
): Promise<DocumentVersion | null> {
  const latest = await findDocument(getCollection(services, 'documents'), key);
  if (latest === null) return null;

  const requested =
    version === latest.version
      ? latest
      : await findDocument(getVersionCollection(services, latest.key), String(version));
  return requested && { ...requested, latestVersion: latest.version };
}
