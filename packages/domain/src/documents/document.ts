import type { EpochMs } from '../time/durations';

export const DOCUMENT_KEYS = ['rules', 'terms', 'privacy', 'faq'] as const;
export type DocumentKey = (typeof DOCUMENT_KEYS)[number];

/** `documents/{key}` */
export interface PublishedDocument {
  key: DocumentKey;
  /** Markdown */
  body: string;
  version: number;
  updatedAt: EpochMs;
}
