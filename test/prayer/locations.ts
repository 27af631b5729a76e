// Locations and clock-time conversions for tests.
import { fromAbsolute, parseDateTime, toCalendarDateTime } from '@internationalized/date';
import type { Location } from '../../Rules/prayer/types';

export function createLocation(
  name: string,
  lat: number,
  lng: number,
  countryCode: string,
  timeZone: string,
): Location {
  return { name: { en: name, ar: name }, lat, lng, countryCode, timeZone, source: 'manual', updatedAt: 0 };
}

export const APIA = createLocation('Apia', -13.8333, -171.7667, 'WS', 'Pacific/Apia');
export const CAIRO: Location = {
  ...createLocation('Cairo', 30.0444, 31.2357, 'EG', 'Africa/Cairo'),
  name: { en: 'Cairo', ar: 'القاهرة' },
};
export const DOHA = createLocation('Doha', 25.2854, 51.531, 'QA', 'Asia/Qatar');
export const ISTANBUL = createLocation('Istanbul', 41.0082, 28.9784, 'TR', 'Europe/Istanbul');
export const LONDON = createLocation('London', 51.5074, -0.1278, 'GB', 'Europe/London');
export const MAKKAH = createLocation('Makkah', 21.4225, 39.8262, 'SA', 'Asia/Riyadh');
export const OSLO = createLocation('Oslo', 59.9139, 10.7522, 'NO', 'Europe/Oslo');
export const PARIS = createLocation('Paris', 48.8566, 2.3522, 'FR', 'Europe/Paris');
export const REYKJAVIK = createLocation('Reykjavik', 64.1466, -21.9426, 'IS', 'Atlantic/Reykjavik');
export const TROMSO = createLocation('Tromsø', 69.6492, 18.9553, 'NO', 'Europe/Oslo');

/** Formats `timestamp` as YYYY-MM-DDTHH:mm in the location's zone. */
export function formatLocalDateTime(timestamp: number, { timeZone }: Location): string {
  return toCalendarDateTime(fromAbsolute(timestamp, timeZone)).toString().slice(0, 16);
}

/** Formats `timestamp` as HH:mm in the location's zone. */
export function formatLocalTime(timestamp: number, location: Location): string {
  return formatLocalDateTime(timestamp, location).slice(11);
}

/** Parses YYYY-MM-DDTHH:mm in the location's zone to epoch milliseconds. */
export function parseLocalDateTime(dateTime: string, { timeZone }: Location): number {
  return parseDateTime(dateTime).toDate(timeZone).getTime();
}
