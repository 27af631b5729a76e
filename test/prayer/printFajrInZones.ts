// For each device zone given as an argument, prints Istanbul's next Fajr at 02:00 on 2027-06-21, Istanbul time.
import { createLocale } from '../../Language/locale';
import { calculateSchedule } from '../../Rules/prayer/schedule';
import { DEFAULT_PRAYER_SETTINGS } from '../../Rules/prayer/settings';
import { ISTANBUL } from './locations';

for (const deviceTimeZone of process.argv.slice(2)) {
  process.env.TZ = deviceTimeZone;
  const { today, next } = calculateSchedule(Date.parse('2027-06-20T23:00Z'), ISTANBUL, DEFAULT_PRAYER_SETTINGS);
  console.log(today.date, createLocale('en', true).formatTime(next.time, ISTANBUL.timeZone));
}
