import { MINUTE_MS, type EpochMs } from './durations';

/** A date on the MT5 server's clock, as `YYYY-MM-DD`. */
export type ServerDay = string;

/** Reads the UTC offset of an ISO 8601 time that ends in `Z` or `±HH:MM`. */
export function parseUtcOffsetMinutes(isoTime: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(isoTime) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

export function getServerDay(time: EpochMs, utcOffsetMinutes: number): ServerDay {
  return new Date(time + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** Returns the month of `serverDay` as `YYYY-MM`. */
export function getServerMonth(serverDay: ServerDay): string {
  return serverDay.slice(0, 7);
}

export function getServerDayStart(serverDay: ServerDay, utcOffsetMinutes: number): EpochMs {
  return Date.parse(`${serverDay}T00:00:00Z`) - utcOffsetMinutes * MINUTE_MS;
}
