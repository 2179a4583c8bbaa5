import type { ProductDefinition } from './productForm';
import { describeChanges, type AuditDetails } from '../operations/auditDetails';

function flattenProduct(product: ProductDefinition): AuditDetails {
  return {
    type: product.type,
    sizeCents: product.sizeCents,
    priceCents: product.priceCents,
    phase1TargetBps: product.profitTargetBps[0] ?? null,
    phase2TargetBps: product.profitTargetBps[1] ?? null,
    dailyLossBps: product.dailyLossBps,
    maxDrawdownBps: product.maxDrawdownBps,
    minTradingDays: product.minTradingDays,
    profitSplitBps: product.profitSplitBps,
    active: product.active,
  };
}

/** What an operator confirms before saving, and what the audit log then records. */
export function describeProductChanges(
  previous: ProductDefinition | null,
  current: ProductDefinition,
): AuditDetails {
  return describeChanges(previous && flattenProduct(previous), flattenProduct(current));
}
