// Calendar dates as YYYY-MM-DD strings, which sort and compare as text.
import { fromAbsolute, parseDate, toCalendarDate } from '@internationalized/date';

export type IsoDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the calendar date in the IANA `timeZone` at `timestamp` (epoch milliseconds). */
export function getIsoDate(timestamp: number, timeZone: string): IsoDate {
  return toCalendarDate(fromAbsolute(timestamp, timeZone)).toString();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseDate(date).add({ days: dayCount }).toString();
}
