// Calendar dates as YYYY-MM-DD strings, which sort and compare as text.
import { fromAbsolute, parseDate, setLocalTimeZone, toCalendarDate, type ZonedDateTime } from '@internationalized/date';

// The library caches the device's zone and takes that zone's offset from Date, which is wrong once the device has
// travelled. An explicit local zone turns that shortcut off.
setLocalTimeZone('UTC');

export type IsoDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the date and clock time in the IANA `timeZone` at `timestamp` (epoch milliseconds). */
export function getZonedTime(timestamp: number, timeZone: string): ZonedDateTime {
  return fromAbsolute(timestamp, timeZone);
}

export function getIsoDate(timestamp: number, timeZone: string): IsoDate {
  return toCalendarDate(getZonedTime(timestamp, timeZone)).toString();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseDate(date).add({ days: dayCount }).toString();
}
