// Numbers, times and dates as each language writes them. Digits are mapped here because Hermes on iOS ignores numberingSystem.
import { toArabicDigits } from '../Rules/digits';
import type { IsoDate } from '../Rules/dates';
import type { Language } from '../Rules/preferences';

// Both locales use the Gregorian calendar and put the day before the month.
const DATE_LOCALES: Record<Language, string> = { ar: 'ar-EG', en: 'en-GB' };
const DAY_PERIODS: Record<Language, { am: string; pm: string }> = {
  ar: { am: 'ص', pm: 'م' },
  en: { am: 'AM', pm: 'PM' },
};

export function formatDigits(text: string | number, language: Language): string {
  return language === 'ar' ? toArabicDigits(String(text)) : String(text);
}

/** Arabic is not grouped: Amiri draws its thousands separator like an apostrophe. */
export function formatNumber(value: number, language: Language): string {
  const text = String(value);
  if (language === 'ar') return toArabicDigits(text.replace('.', '٫'));
  return text.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

export type ClockStyle = '24-hour' | '12-hour' | '12-hour-without-period';

export function formatClockTime(hour: number, minute: number, style: ClockStyle, language: Language): string {
  const hourText = style === '24-hour' ? String(hour).padStart(2, '0') : String(hour % 12 || 12);
  const time = formatDigits(`${hourText}:${String(minute).padStart(2, '0')}`, language);
  return style === '12-hour' ? `${time} ${DAY_PERIODS[language][hour < 12 ? 'am' : 'pm']}` : time;
}

const dateFormatterCache = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: IsoDate, options: Intl.DateTimeFormatOptions, language: Language): string {
  const cacheKey = language + JSON.stringify(options);
  let formatter = dateFormatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(DATE_LOCALES[language], { ...options, timeZone: 'UTC' });
    dateFormatterCache.set(cacheKey, formatter);
  }
  return formatDigits(formatter.format(new Date(`${date}T12:00:00Z`)), language);
}
