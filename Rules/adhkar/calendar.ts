// The layout of a Gregorian month as rows of seven days.
import { endOfMonth, parseDate, startOfMonth } from '@internationalized/date';
import type { IsoDate } from '../dates';

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return startOfMonth(parseDate(date)).add({ months: monthOffset }).toString();
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. Cells outside the month are null. */
export function getMonthWeeks(monthStart: IsoDate, firstWeekday: number): (IsoDate | null)[][] {
  const firstDay = parseDate(monthStart);
  const dayCount = endOfMonth(firstDay).day;
  const leadingCellCount = (new Date(monthStart).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, cellIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + cellIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? firstDay.set({ day }).toString() : null;
    }),
  );
}
