import { getServerDay, MINUTE_MS, type EpochMs, type ServerDay } from '@phasecrest/domain';
// One import per function: Metro bundles the whole of a barrel.
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { formatSign } from './numbers';

/** `8 Jan 2027`, in the device's time zone like every function here without "server" in its name. */
export function formatDate(time: EpochMs): string {
  return format(time, 'd MMM yyyy');
}

/** `8 Jan` */
export function formatShortDate(time: EpochMs): string {
  return format(time, 'd MMM');
}

/** `14:30` */
export function formatTimeOfDay(time: EpochMs): string {
  return format(time, 'HH:mm');
}

/** `8 Jan 2027, 14:30` */
export function formatDateTime(time: EpochMs): string {
  return `${formatDate(time)}, ${formatTimeOfDay(time)}`;
}

/** `8 Jan, 14:30` */
export function formatShortDateTime(time: EpochMs): string {
  return `${formatShortDate(time)}, ${formatTimeOfDay(time)}`;
}

/** `2 Dec – 17 Dec 2026` */
export function formatDateRange(startTime: EpochMs, endTime: EpochMs): string {
  if (isSameDay(startTime, endTime)) return formatDate(endTime);
  const formatStart = isSameYear(startTime, endTime) ? formatShortDate : formatDate;
  return `${formatStart(startTime)} – ${formatDate(endTime)}`;
}

/** `8 Jan 2027` for `2027-01-08`. `pattern` is a date-fns pattern. */
export function formatServerDay(serverDay: ServerDay, pattern = 'd MMM yyyy'): string {
  return format(parseISO(serverDay), pattern);
}

/** `8 Jan, 15:30:10` on the MT5 server's clock. */
export function formatServerTime(time: EpochMs, utcOffsetMinutes: number): string {
  const day = formatServerDay(getServerDay(time, utcOffsetMinutes), 'd MMM');
  const clockTime = new Date(time + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 19);
  return `${day}, ${clockTime}`;
}

/** `UTC`, `UTC+2`, `UTC-3:30` */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  const minuteSuffix = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${formatSign(utcOffsetMinutes)}${hours}${minuteSuffix}`;
}
