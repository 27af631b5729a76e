// Dates in the Umm al-Qura calendar.
import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';
import type { IsoDate } from '../dates';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijjah). */
  month: number;
  day: number;
}

const RAMADAN_MONTH = 9;

export function getHijriDate(date: IsoDate, offsetDays: number): HijriDate {
  const { year, month, day } = toCalendar(parseDate(date).add({ days: offsetDays }), new IslamicUmalquraCalendar());
  return { year, month, day };
}

export function isRamadan(date: IsoDate, offsetDays: number): boolean {
  return getHijriDate(date, offsetDays).month === RAMADAN_MONTH;
}
