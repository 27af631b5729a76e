// The prayer schedule at a timestamp: today's times, the next prayer and the current or next fast.
import { addDays, getIsoDate, type IsoDate } from '../dates';
import { isRamadan } from './hijri';
import { calculatePrayerDay } from './prayerDay';
import { PRAYERS, type Location, type Prayer, type PrayerDay, type PrayerSettings, type TimeName } from './types';

export interface PrayerOccurrence {
  prayer: Prayer;
  /** Epoch milliseconds. */
  time: number;
  /** The day that the prayer belongs to: yesterday's, for an Isha after midnight. */
  day: PrayerDay;
}

export interface PrayerSchedule {
  today: PrayerDay;
  next: PrayerOccurrence;
  /** The day of Ramadan whose iftar comes next, or null if the next Maghrib is outside Ramadan. */
  fastingDay: PrayerDay | null;
}

const FRIDAY_INDEX = 5;

export function calculateSchedule(timestamp: number, location: Location, settings: PrayerSettings): PrayerSchedule {
  const date = getIsoDate(timestamp, location.timeZone);
  const calculateDay = (dayOffset: number) => calculatePrayerDay(addDays(date, dayOffset), location, settings);
  const today = calculateDay(0);

  const upcomingPrayers = [calculateDay(-1), today, calculateDay(1)]
    .flatMap((day) => PRAYERS.map((prayer) => ({ prayer, time: day.times[prayer], day })))
    .filter(({ time }) => time > timestamp)
    .sort((first, second) => first.time - second.time);
  const [next] = upcomingPrayers;
  const nextMaghrib = upcomingPrayers.find(({ prayer }) => prayer === 'maghrib');
  if (!next || !nextMaghrib) {
    throw new RangeError(`No prayer follows timestamp=${timestamp} in timeZone=${location.timeZone}.`);
  }

  const fastingDay = isRamadan(nextMaghrib.day.date, settings.hijriOffsetDays) ? nextMaghrib.day : null;
  return { today, next, fastingDay };
}

export function isFriday(date: IsoDate): boolean {
  return new Date(date).getUTCDay() === FRIDAY_INDEX;
}

/** Returns the name under which a time is shown on `date`: Friday's Dhuhr is Jumu'ah. */
export function getDisplayName<Name extends TimeName>(name: Name, date: IsoDate): Name | 'jumuah' {
  return name === 'dhuhr' && isFriday(date) ? 'jumuah' : name;
}
