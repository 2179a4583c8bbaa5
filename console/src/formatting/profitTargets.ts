import { formatBps, MISSING_VALUE } from '../../../src/formatting/numbers';

/** `8% / 5%`, with one percentage per evaluation phase. */
export function formatProfitTargets(targetsBps: number[]): string {
  return targetsBps.map(formatBps).join(' / ') || MISSING_VALUE;
}
