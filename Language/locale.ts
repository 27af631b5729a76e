// One language's translator and formatters, for components and for notification text alike.
import type { TFunction } from 'i18next';
import { getZonedTime, type IsoDate } from '../Rules/dates';
import type { Language } from '../Rules/preferences';
import { formatClockTime, formatDate, formatDigits, formatNumber } from './format';
import { i18n } from './i18n';

interface TimeOptions {
  /** Leaves out AM and PM. */
  isCompact?: boolean;
}

export interface Locale {
  language: Language;
  isRtl: boolean;
  uses24HourClock: boolean;
  t: TFunction;
  /** Groups thousands in English. `t` applies it to each interpolated number. */
  formatNumber(value: number): string;
  /** Maps digits only: for years, references such as 2:255, and durations. */
  formatDigits(text: string | number): string;
  formatClockTime(hour: number, minute: number, options?: TimeOptions): string;
  formatTime(timestamp: number, timeZone: string, options?: TimeOptions): string;
  formatDate(date: IsoDate, options: Intl.DateTimeFormatOptions): string;
}

export function createLocale(language: Language, uses24HourClock: boolean): Locale {
  function formatLocalClockTime(hour: number, minute: number, options?: TimeOptions): string {
    const twelveHourStyle = options?.isCompact ? '12-hour-without-period' : '12-hour';
    return formatClockTime(hour, minute, uses24HourClock ? '24-hour' : twelveHourStyle, language);
  }

  return {
    language,
    isRtl: language === 'ar',
    uses24HourClock,
    t: i18n.getFixedT(language),
    formatNumber: (value) => formatNumber(value, language),
    formatDigits: (text) => formatDigits(text, language),
    formatClockTime: formatLocalClockTime,
    formatTime(timestamp, timeZone, options) {
      const { hour, minute } = getZonedTime(timestamp, timeZone);
      return formatLocalClockTime(hour, minute, options);
    },
    formatDate: (date, options) => formatDate(date, options, language),
  };
}
