// Dates in the Umm al-Qura calendar.
import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';
import type { IsoDate } from '../dates';

const HIJRI_MONTHS = [
  'muharram',
  'safar',
  'rabiAlAwwal',
  'rabiAlThani',
  'jumadaAlUla',
  'jumadaAlAkhirah',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhuAlQadah',
  'dhuAlHijjah',
] as const;

type HijriMonth = (typeof HIJRI_MONTHS)[number];

export interface HijriDate {
  year: number;
  month: HijriMonth;
  day: number;
}

export function getHijriDate(date: IsoDate, offsetDays: number): HijriDate {
  const { year, month, day } = toCalendar(parseDate(date).add({ days: offsetDays }), new IslamicUmalquraCalendar());
  return { year, month: HIJRI_MONTHS[month - 1] as HijriMonth, day };
}

export function isRamadan(date: IsoDate, offsetDays: number): boolean {
  return getHijriDate(date, offsetDays).month === 'ramadan';
}
