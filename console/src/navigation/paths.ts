import type { DocumentKey } from '@phasecrest/domain';

/** The root of each section. A detail page is `<root>/<id>`. */
export const PATHS = {
  overview: '/',
  payouts: '/payouts',
  tickets: '/tickets',
  accounts: '/accounts',
  products: '/products',
  documents: '/documents',
  exchangeRates: '/exchange-rates',
  auditLog: '/audit-log',
} as const;

export const NEW_PRODUCT_PATH = `${PATHS.products}/new`;
export const SIGN_OUT_PATH = '/sign-out';

export type Section = keyof typeof PATHS;

export function getDetailPath(section: Section, id: string): string {
  return `${PATHS[section]}/${id}`;
}

export function getDocumentVersionPath(key: DocumentKey, version: number): string {
  return `${getDetailPath('documents', key)}/versions/${version}`;
}

export function getFilteredPath(section: Section, filters: Record<string, string>): string {
  return `${PATHS[section]}?${new URLSearchParams(filters)}`;
}
