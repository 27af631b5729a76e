// Reads and writes prayer alerts and adhkar reminders.
import { isCollection, type Collection } from '../../Rules/adhkar/collections';
import { ALERT_SOUNDS } from '../../Rules/alerts/scheduledAlert';
import {
  DEFAULT_ALERT_SETTINGS,
  type AlertSettings,
  type PrayerAlert,
  type Reminder,
} from '../../Rules/alerts/settings';
import { isTimeOfDay } from '../../Rules/alerts/timeOfDay';
import { PRAYERS, type Prayer } from '../../Rules/prayer/types';
import type { Sql, SqlValue } from '../../Services/Sql';
import { parseEnum } from '../storedValues';

async function loadPrayerAlerts(sql: Sql): Promise<AlertSettings['prayerAlerts']> {
  const prayerAlerts = { ...DEFAULT_ALERT_SETTINGS.prayerAlerts };
  for (const row of await sql.getRows<Record<string, SqlValue>>('SELECT * FROM prayer_alerts')) {
    const prayer = parseEnum(row.prayer, PRAYERS, null);
    if (!prayer) continue;
    prayerAlerts[prayer] = {
      enabled: row.enabled !== 0,
      sound: parseEnum(row.sound, ALERT_SOUNDS, prayerAlerts[prayer].sound),
    };
  }
  return prayerAlerts;
}

async function loadReminders(sql: Sql): Promise<AlertSettings['reminders']> {
  const reminders = { ...DEFAULT_ALERT_SETTINGS.reminders };
  for (const row of await sql.getRows<Record<string, SqlValue>>('SELECT * FROM reminders')) {
    if (!isCollection(row.collection)) continue;
    const storedTime = String(row.time);
    reminders[row.collection] = {
      enabled: row.enabled === 1,
      time: isTimeOfDay(storedTime) ? storedTime : reminders[row.collection].time,
      isAfterPrayer: row.is_after_prayer === 1,
    };
  }
  return reminders;
}

export async function loadAlertsState(sql: Sql): Promise<AlertSettings> {
  return { prayerAlerts: await loadPrayerAlerts(sql), reminders: await loadReminders(sql) };
}

export function savePrayerAlert(sql: Sql, prayer: Prayer, { enabled, sound }: PrayerAlert): Promise<void> {
  return sql.runStatement('INSERT OR REPLACE INTO prayer_alerts (prayer, enabled, sound) VALUES (?, ?, ?)', [
    prayer,
    Number(enabled),
    sound,
  ]);
}

export function saveReminder(sql: Sql, collection: Collection, reminder: Reminder): Promise<void> {
  return sql.runStatement(
    'INSERT OR REPLACE INTO reminders (collection, enabled, time, is_after_prayer) VALUES (?, ?, ?, ?)',
    [collection, Number(reminder.enabled), reminder.time, Number(reminder.isAfterPrayer)],
  );
}
