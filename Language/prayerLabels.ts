// Prayer names, Hijri dates and durations in the interface language.
import { MINUTE_MS, SECOND_MS, type IsoDate } from '../Rules/dates';
import { getHijriDate } from '../Rules/prayer/hijri';
import { getDisplayName } from '../Rules/prayer/schedule';
import type { PrayerDay, TimeName } from '../Rules/prayer/types';
import type { Locale } from './locale';

export function formatTimeName(name: TimeName, date: IsoDate, { t }: Locale): string {
  return t(`prayer.names.${getDisplayName(name, date)}`);
}

/** Returns the time without AM or PM, followed by an asterisk if it is estimated. */
export function formatCompactTime(day: PrayerDay, name: TimeName, timeZone: string, { formatTime }: Locale): string {
  return formatTime(day.times[name], timeZone, { isCompact: true }) + (day.estimatedTimes.includes(name) ? '*' : '');
}

/** Returns, for example, "Fajr 3:09 AM Estimated", for screen readers. */
export function formatSpokenTime(day: PrayerDay, name: TimeName, timeZone: string, locale: Locale): string {
  const label = `${formatTimeName(name, day.date, locale)} ${locale.formatTime(day.times[name], timeZone)}`;
  return day.estimatedTimes.includes(name) ? `${label} ${locale.t('prayer.estimated')}` : label;
}

/** Returns, for example, "Rajab 1448". */
export function formatHijriMonth(date: IsoDate, offsetDays: number, { t, formatDigits }: Locale): string {
  const { year, month } = getHijriDate(date, offsetDays);
  return `${t(`prayer.hijriMonths.${month}`)} ${formatDigits(year)}`;
}

/** Returns, for example, "29 Rajab 1448". */
export function formatHijriDate(date: IsoDate, offsetDays: number, locale: Locale): string {
  return `${locale.formatDigits(getHijriDate(date, offsetDays).day)} ${formatHijriMonth(date, offsetDays, locale)}`;
}

/** Returns, for example, "in 1:24:10". */
export function formatCountdown(durationMs: number, { t, formatDigits }: Locale): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return t('prayer.countdown', { duration: formatDigits(`${hours}:${minutes}:${seconds}`) });
}

/** Returns, for example, "in 1 h 24 min". */
export function formatRemainingTime(durationMs: number, { t }: Locale): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = t('prayer.hours', { count: Math.floor(totalMinutes / 60) });
  const minutes = t('prayer.minutes', { count: totalMinutes % 60 });
  if (totalMinutes < 60) return t('prayer.countdown', { duration: minutes });
  if (totalMinutes % 60 === 0) return t('prayer.countdown', { duration: hours });
  return t('prayer.countdown', { duration: t('prayer.hoursAndMinutes', { hours, minutes }) });
}

export function formatSignedNumber(value: number, { formatNumber }: Locale): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}
