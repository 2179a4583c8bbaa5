import { getServerMonth, type ServerDay } from '@phasecrest/domain';
import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatSign } from '../../../formatting/numbers';

const DAYS_PER_WEEK = 7;

export interface CalendarDate {
  day: ServerDay;
  isInMonth: boolean;
}

/** Returns the weeks, from Monday to Sunday, that cover `month` (`YYYY-MM`). */
export function getCalendarWeeks(month: string): CalendarDate[][] {
  const start = parseISO(month);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 });
  return mondays.map((monday) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const day = format(addDays(monday, dayIndex), 'yyyy-MM-dd');
      return { day, isInMonth: getServerMonth(day) === month };
    }),
  );
}

function roundForCell(value: number): number {
  return Number(value.toFixed(value < 10 ? 1 : 0));
}

/** Signed dollars in at most five characters: `+412`, `-1.2k`, `+35k`, `+1.2M`. */
export function formatDayProfit(cents: number): string {
  const sign = formatSign(cents);
  const dollars = Math.abs(cents) / 100;
  if (roundForCell(dollars) === 0) return '0';
  if (roundForCell(dollars) < 1000) return `${sign}${roundForCell(dollars)}`;
  if (roundForCell(dollars / 1000) < 1000) return `${sign}${roundForCell(dollars / 1000)}k`;
  return `${sign}${roundForCell(dollars / 1_000_000)}M`;
}
