// The alerts that must be pending according to the model. Only the prayer times come from the app's rules.
import { parseDateTime } from '@internationalized/date';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { COLLECTIONS } from '../../../Rules/adhkar/collections';
import type { ScheduledAlert } from '../../../Rules/alerts/scheduledAlert';
import { DAY_MS, HOUR_MS, MINUTE_MS, type IsoDate } from '../../../Rules/dates';
import { calculatePrayerDay } from '../../../Rules/prayer/prayerDay';
import { PRAYERS } from '../../../Rules/prayer/types';
import type { Clock } from '../../../Services/Clock';
import { getDayModel, getLocalDate, shiftDate, type UserModel } from './userModel';

const PRAYERS_BY_COLLECTION = { morning: 'fajr', evening: 'asr', sleep: 'isha' } as const;

/** The plan covers seven days from the last rebuild, which can be as old as the longest calendar day. */
const GUARANTEED_PLAN_MS = 7 * DAY_MS - 25 * HOUR_MS;

// Memoized, since consecutive checkpoints cover nearly the same dates.
const getPrayerDay = weakMapMemoize(calculatePrayerDay);
const getTimestamp = weakMapMemoize((date: IsoDate, timeOfDay: string, timeZone: string) =>
  parseDateTime(`${date}T${timeOfDay}`).toDate(timeZone).getTime(),
);

interface ExpectedAlert {
  time: number;
  /** In the format of `describeAlert`. */
  description: string;
}

/** Returns the alert's ID, time, language and, for a prayer, its sound. */
function describeAlert({ id, date, sound, content }: ScheduledAlert): string {
  const language = /\p{Script=Arabic}/u.test(content.title) ? 'ar' : 'en';
  const description = `${id} ${date.getTime()} ${language}`;
  return id.startsWith('prayer') ? `${description} ${sound}` : description;
}

function listExpectedAlerts(model: UserModel, now: number, deviceTimeZone: string): ExpectedAlert[] {
  if (!model.location) return [];
  const language = model.preferences.language ?? 'en';
  const today = getLocalDate(now, deviceTimeZone);
  const { completedCollections } = getDayModel(model, today);
  const alerts: ExpectedAlert[] = [];

  for (let dayOffset = -2; dayOffset <= 8; dayOffset++) {
    const date = shiftDate(today, dayOffset);
    const { times } = getPrayerDay(date, model.location, model.prayerSettings);

    for (const prayer of PRAYERS) {
      const { enabled, sound } = model.prayerAlerts[prayer];
      const time = times[prayer];
      if (enabled) alerts.push({ time, description: `prayer-${prayer}-${date} ${time} ${language} ${sound}` });
    }

    for (const collection of COLLECTIONS) {
      const reminder = model.reminders[collection];
      if (!reminder.enabled) continue;
      const time = reminder.isAfterPrayer
        ? times[PRAYERS_BY_COLLECTION[collection]] + 30 * MINUTE_MS
        : getTimestamp(date, reminder.time, deviceTimeZone);
      const isCompleted = completedCollections.has(collection) && getLocalDate(time, deviceTimeZone) === today;
      if (!isCompleted) alerts.push({ time, description: `reminder-${collection}-${date} ${time} ${language}` });
    }
  }
  return alerts.filter(({ time }) => time > now);
}

export function findAlertErrors(model: UserModel, pendingAlerts: ScheduledAlert[], clock: Clock) {
  const expectedAlerts = listExpectedAlerts(model, clock.getTime(), clock.getTimeZone());
  const expectedDescriptions = expectedAlerts.map(({ description }) => description);
  const pendingDescriptions = pendingAlerts.filter(({ id }) => id !== 'renewal').map(describeAlert);
  return {
    staleAlerts: pendingDescriptions.filter((description) => !expectedDescriptions.includes(description)),
    missingAlerts: expectedAlerts.filter(
      ({ time, description }) =>
        time <= clock.getTime() + GUARANTEED_PLAN_MS && !pendingDescriptions.includes(description),
    ),
  };
}
