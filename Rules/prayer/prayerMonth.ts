// The prayer times of every day of a Gregorian month.
import { endOfMonth, parseDate } from '@internationalized/date';
import type { IsoDate } from '../dates';
import { calculatePrayerDay } from './prayerDay';
import type { Location, PrayerDay, PrayerSettings } from './types';

export interface PrayerMonth {
  firstDate: IsoDate;
  days: PrayerDay[];
}

/** Calculates the month that is `monthOffset` months after the one containing `date`. */
export function calculatePrayerMonth(
  date: IsoDate,
  monthOffset: number,
  location: Location,
  settings: PrayerSettings,
): PrayerMonth {
  const monthEnd = endOfMonth(parseDate(date).add({ months: monthOffset }));
  const getDate = (day: number) => monthEnd.set({ day }).toString();
  return {
    firstDate: getDate(1),
    days: Array.from({ length: monthEnd.day }, (_, index) =>
      calculatePrayerDay(getDate(index + 1), location, settings),
    ),
  };
}
