import type { AuditEntry } from './records';

export type AuditDetails = AuditEntry['details'];
export type AuditValue = AuditDetails[string];

/** A side is undefined if the entry does not record it. */
export interface AuditedField {
  name: string;
  previousValue: AuditValue | undefined;
  value: AuditValue | undefined;
}

/** `previousPriceCents` for `priceCents`. */
function getPreviousValueKey(fieldName: string): string {
  return `previous${fieldName.charAt(0).toUpperCase()}${fieldName.slice(1)}`;
}

function getFieldName(key: string): string {
  return key.replace(/^previous([A-Z])/, (_, initial: string) => initial.toLowerCase());
}

/** Records the new and the previous value of each field that differs. `previous` is null for a creation. */
export function describeChanges(
  previous: AuditDetails | null,
  current: AuditDetails,
): AuditDetails {
  const details: AuditDetails = {};
  for (const [name, value] of Object.entries(current)) {
    const previousValue = previous?.[name] ?? null;
    if (value === previousValue) continue;
    details[name] = value;
    if (previous !== null) details[getPreviousValueKey(name)] = previousValue;
  }
  return details;
}

/** Pairs each value with its previous one. */
export function listAuditedFields(details: AuditDetails): AuditedField[] {
  const names = new Set(Object.keys(details).map(getFieldName));
  return [...names].map((name) => ({
    name,
    previousValue: details[getPreviousValueKey(name)],
    value: details[name],
  }));
}
