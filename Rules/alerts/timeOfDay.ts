// A clock time stored as HH:mm.
import { parseInteger } from '../digits';
import { isNumberInRange } from '../numberRange';

export type DayPeriod = 'am' | 'pm';

export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

export function isTimeOfDay(value: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function parseTimeOfDay(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/**
 * Parses a typed time, or returns null if it is invalid. `period` is null on a 24-hour clock.
 * Hours 0 and 13 to 23 are unambiguous, so they override `period`.
 */
export function parseTimeInput(hourText: string, minuteText: string, period: DayPeriod | null): TimeOfDay | null {
  const hour = parseInteger(hourText);
  const minute = parseInteger(minuteText);
  if (!isNumberInRange(hour, { min: 0, max: 23 }) || !isNumberInRange(minute, { min: 0, max: 59 })) return null;
  if (period === null || hour === 0 || hour > 12) return { hour, minute };
  return { hour: (hour % 12) + (period === 'pm' ? 12 : 0), minute };
}
