import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@phasecrest/domain';

/** Time that has passed, rounded down to its largest unit: `4s`, `12m`, `6h`, `3d`. */
export function formatElapsedTime(durationMs: number): string {
  if (durationMs >= DAY_MS) return `${Math.floor(durationMs / DAY_MS)}d`;
  if (durationMs >= HOUR_MS) return `${Math.floor(durationMs / HOUR_MS)}h`;
  if (durationMs >= MINUTE_MS) return `${Math.floor(durationMs / MINUTE_MS)}m`;
  // `durationMs` is negative for a timestamp that is newer than the caller's last clock reading.
  return `${Math.max(0, Math.floor(durationMs / SECOND_MS))}s`;
}

/** Time that remains, rounded up to the minute: `12m`, `6h 12m`, `3d 4h`. */
export function formatTimeSpan(durationMs: number): string {
  const roundedMs = Math.max(0, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (days > 0) return `${days}d ${hours}h`;
  return hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`;
}
