// Lists the alerts of the next seven days, nearest first.
import { parseDateTime } from '@internationalized/date';
import { COLLECTIONS, type Collection } from '../adhkar/collections';
import { addDays, DAY_MS, getIsoDate, MINUTE_MS, type IsoDate } from '../dates';
import { calculatePrayerDay } from '../prayer/prayerDay';
import { PRAYERS, type Location, type Prayer, type PrayerDay, type PrayerSettings } from '../prayer/types';
import { MAX_PENDING_ALERTS, type AlertSound } from './scheduledAlert';
import { AFTER_PRAYER_DELAY_MINUTES, REMINDER_PRAYERS, type AlertSettings } from './settings';

const PLAN_DAY_COUNT = 7;

const RENEWAL_DELAY_MS = 30 * MINUTE_MS;
/** An upper bound. Android stops a notification's sound when another notification sounds. */
const ADHAN_DURATION_MS = 5 * MINUTE_MS;
/** The renewal notice and the test alert. */
const RESERVED_ALERT_COUNT = 2;

export interface AlertPlanInput extends AlertSettings {
  /** Epoch milliseconds. */
  now: number;
  deviceTimeZone: string;
  location: Location | null;
  prayerSettings: PrayerSettings;
  /** The collections that are complete on `date`, a date in `deviceTimeZone`. */
  completion: { date: IsoDate; collections: readonly Collection[] };
}

export interface PrayerSubject {
  kind: 'prayer';
  prayer: Prayer;
  day: PrayerDay;
  location: Location;
}

export type AlertSubject = PrayerSubject | { kind: 'reminder'; collection: Collection } | { kind: 'renewal' };

export interface PlannedAlert {
  /** The same in every plan for one prayer or collection on one date, so a rescheduled alert replaces itself. */
  id: string;
  /** Epoch milliseconds. */
  time: number;
  sound: AlertSound;
  subject: AlertSubject;
}

/** Adds a date on each side of the plan: yesterday's Isha can follow midnight, and a clock change shifts the end. */
function listDates(now: number, timeZone: string): IsoDate[] {
  const lastDate = getIsoDate(now + (PLAN_DAY_COUNT + 1) * DAY_MS, timeZone);
  const dates: IsoDate[] = [];
  for (let date = addDays(getIsoDate(now, timeZone), -1); date <= lastDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

function listPrayerDays({ now, location, prayerSettings }: AlertPlanInput): PrayerDay[] {
  if (!location) return [];
  return listDates(now, location.timeZone).map((date) => calculatePrayerDay(date, location, prayerSettings));
}

function listPrayerAlerts(prayer: Prayer, prayerDays: PrayerDay[], input: AlertPlanInput): PlannedAlert[] {
  const { location } = input;
  const { enabled, sound } = input.prayerAlerts[prayer];
  if (!enabled || !location) return [];
  return prayerDays.map((day) => ({
    id: `prayer-${prayer}-${day.date}`,
    time: day.times[prayer],
    sound,
    subject: { kind: 'prayer', prayer, day, location },
  }));
}

function listReminderTimes(collection: Collection, prayerDays: PrayerDay[], input: AlertPlanInput) {
  const reminder = input.reminders[collection];
  if (reminder.isAfterPrayer && input.location) {
    const prayer = REMINDER_PRAYERS[collection];
    return prayerDays.map(({ date, times }) => ({
      date,
      time: times[prayer] + AFTER_PRAYER_DELAY_MINUTES * MINUTE_MS,
    }));
  }
  // A time that a clock change skips moves forward by the gap; a repeated time uses its first occurrence.
  return listDates(input.now, input.deviceTimeZone).map((date) => ({
    date,
    time: parseDateTime(`${date}T${reminder.time}`).toDate(input.deviceTimeZone).getTime(),
  }));
}

function listReminders(collection: Collection, prayerDays: PrayerDay[], input: AlertPlanInput): PlannedAlert[] {
  const { reminders, completion, deviceTimeZone } = input;
  if (!reminders[collection].enabled) return [];
  const isCompleteAt = (time: number) =>
    completion.collections.includes(collection) && getIsoDate(time, deviceTimeZone) === completion.date;
  return listReminderTimes(collection, prayerDays, input)
    .filter(({ time }) => !isCompleteAt(time))
    .map(({ date, time }) => ({
      id: `reminder-${collection}-${date}`,
      time,
      sound: 'tone',
      subject: { kind: 'reminder', collection },
    }));
}

function muteDuringAdhan(reminder: PlannedAlert, prayerAlerts: PlannedAlert[]): PlannedAlert {
  const overlapsAdhan = prayerAlerts.some(
    ({ time, sound }) => sound === 'adhan' && time <= reminder.time && reminder.time < time + ADHAN_DURATION_MS,
  );
  return overlapsAdhan ? { ...reminder, sound: 'silent' } : reminder;
}

/** The notice asks the user to open the app. It is delivered only if no rebuild has run for the whole plan. */
function createRenewalNotice(lastAlert: PlannedAlert): PlannedAlert {
  return {
    id: 'renewal',
    time: lastAlert.time + RENEWAL_DELAY_MS,
    sound: lastAlert.sound === 'silent' ? 'silent' : 'tone',
    subject: { kind: 'renewal' },
  };
}

export function planAlerts(input: AlertPlanInput): PlannedAlert[] {
  const prayerDays = listPrayerDays(input);
  const prayerAlerts = PRAYERS.flatMap((prayer) => listPrayerAlerts(prayer, prayerDays, input));
  const reminders = COLLECTIONS.flatMap((collection) => listReminders(collection, prayerDays, input));

  const endTime = input.now + PLAN_DAY_COUNT * DAY_MS;
  const alerts = [...prayerAlerts, ...reminders.map((reminder) => muteDuringAdhan(reminder, prayerAlerts))]
    .filter(({ time }) => input.now < time && time <= endTime)
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_PENDING_ALERTS - RESERVED_ALERT_COUNT);

  const lastAlert = alerts.at(-1);
  return lastAlert ? [...alerts, createRenewalNotice(lastAlert)] : [];
}
