// The alert plan.
import fc from 'fast-check';
import { planAlerts, type AlertPlanInput, type PlannedAlert } from '../../Rules/alerts/plan';
import { DEFAULT_ALERT_SETTINGS, type Reminder } from '../../Rules/alerts/settings';
import { DAY_MS, MINUTE_MS } from '../../Rules/dates';
import { DEFAULT_PRAYER_SETTINGS } from '../../Rules/prayer/settings';
import type { Location } from '../../Rules/prayer/types';
import {
  APIA,
  CAIRO,
  formatLocalDateTime,
  ISTANBUL,
  LONDON,
  MAKKAH,
  parseLocalDateTime,
  REYKJAVIK,
  TROMSO,
} from '../prayer/locations';

const { prayerAlerts, reminders } = DEFAULT_ALERT_SETTINGS;
const AFTER_PRAYER: Reminder = { enabled: true, time: '12:00', isAfterPrayer: true };

function createReminder(time: string): Reminder {
  return { enabled: true, time, isAfterPrayer: false };
}

function createInput(dateTime: string, location: Location, overrides: Partial<AlertPlanInput> = {}): AlertPlanInput {
  return {
    ...DEFAULT_ALERT_SETTINGS,
    now: parseLocalDateTime(dateTime, location),
    deviceTimeZone: location.timeZone,
    location,
    prayerSettings: DEFAULT_PRAYER_SETTINGS,
    completion: { date: dateTime.slice(0, 10), collections: [] },
    ...overrides,
  };
}

function planCairoAlerts(overrides: Partial<AlertPlanInput> = {}): PlannedAlert[] {
  return planAlerts(createInput('2027-01-07T04:00', CAIRO, overrides));
}

function getAlert(plan: PlannedAlert[], id: string): PlannedAlert {
  const alert = plan.find((candidate) => candidate.id === id);
  if (!alert) throw new Error(`The plan has no alert with id "${id}".`);
  return alert;
}

function filterByPrefix(plan: PlannedAlert[], idPrefix: string): PlannedAlert[] {
  return plan.filter(({ id }) => id.startsWith(idPrefix));
}

describe('prayer alerts', () => {
  test('cover five prayers on seven days', () => {
    expect(filterByPrefix(planCairoAlerts(), 'prayer-')).toHaveLength(35);
  });

  test('are silent only for the prayer that is set to silent', () => {
    const plan = planCairoAlerts({ prayerAlerts: { ...prayerAlerts, asr: { enabled: true, sound: 'silent' } } });
    expect(plan.filter(({ sound }) => sound === 'silent')).toEqual(filterByPrefix(plan, 'prayer-asr'));
  });

  test('omit a disabled prayer', () => {
    const plan = planCairoAlerts({ prayerAlerts: { ...prayerAlerts, fajr: { enabled: false, sound: 'adhan' } } });
    expect(filterByPrefix(plan, 'prayer-fajr')).toEqual([]);
  });

  test.each([
    ['before a clock change', CAIRO, '2027-04-28T12:00', 'prayer-fajr-2027-04-29', '2027-04-29T03:40'],
    ['after a clock change', CAIRO, '2027-04-28T12:00', 'prayer-fajr-2027-04-30', '2027-04-30T04:39'],
    ['on the first day of Ramadan', MAKKAH, '2027-02-05T12:00', 'prayer-isha-2027-02-08', '2027-02-08T20:15'],
  ])('are on time %s', (_name, location, dateTime, id, expected) => {
    const { time } = getAlert(planAlerts(createInput(dateTime, location)), id);
    expect(formatLocalDateTime(time, location)).toBe(expected);
  });

  test("start with yesterday's Isha when it falls after midnight", () => {
    expect(planAlerts(createInput('2027-06-22T00:15', REYKJAVIK))[0]?.id).toBe('prayer-isha-2027-06-21');
  });

  test("do not depend on the device's time zone", () => {
    const input = createInput('2027-06-21T01:00', ISTANBUL);
    expect(planAlerts({ ...input, deviceTimeZone: 'America/Los_Angeles' })).toEqual(planAlerts(input));
  });
});

describe('reminders', () => {
  const morningAt0630 = { ...reminders, morning: createReminder('06:30') };

  test("use the device's clock, not the location's", () => {
    const plan = planCairoAlerts({ reminders: morningAt0630, deviceTimeZone: LONDON.timeZone });
    expect(formatLocalDateTime(getAlert(plan, 'reminder-morning-2027-01-07').time, LONDON)).toBe('2027-01-07T06:30');
  });

  test('need no location', () => {
    expect(filterByPrefix(planCairoAlerts({ reminders: morningAt0630, location: null }), 'reminder-')).toHaveLength(7);
  });

  test.each([
    ['06:30', '2027-04-30T06:30'],
    ['00:30', '2027-04-30T01:30'],
  ])('set to %s are due at %s on the day that skips 00:00 to 01:00', (time, expected) => {
    const input = createInput('2027-04-28T12:00', CAIRO, { reminders: { ...reminders, sleep: createReminder(time) } });
    expect(formatLocalDateTime(getAlert(planAlerts(input), 'reminder-sleep-2027-04-30').time, CAIRO)).toBe(expected);
  });

  test.each([
    ['morning', 'fajr'],
    ['evening', 'asr'],
    ['sleep', 'isha'],
  ])('for %s follow %s by 30 minutes', (collection, prayer) => {
    const plan = planCairoAlerts({ reminders: { ...reminders, [collection]: AFTER_PRAYER } });
    const prayerTime = getAlert(plan, `prayer-${prayer}-2027-01-07`).time;
    expect(getAlert(plan, `reminder-${collection}-2027-01-07`).time).toBe(prayerTime + 30 * MINUTE_MS);
  });

  test('that follow a prayer use their fixed time while there is no location', () => {
    const plan = planCairoAlerts({ reminders: { ...reminders, morning: AFTER_PRAYER }, location: null });
    expect(formatLocalDateTime(getAlert(plan, 'reminder-morning-2027-01-07').time, CAIRO)).toBe('2027-01-07T12:00');
  });

  test('start tomorrow for a collection that is complete today', () => {
    const completion = { date: '2027-01-07', collections: ['morning'] as const };
    const plan = planCairoAlerts({ reminders: morningAt0630, completion });
    expect(filterByPrefix(plan, 'reminder-')[0]?.id).toBe('reminder-morning-2027-01-08');
  });

  test('are silent while an adhan plays', () => {
    const plan = planCairoAlerts({ reminders: { ...reminders, morning: createReminder('05:22') } });
    expect(getAlert(plan, 'reminder-morning-2027-01-07').sound).toBe('silent');
  });
});

describe('the renewal notice', () => {
  test('is the last entry', () => {
    expect(planCairoAlerts().at(-1)?.subject).toEqual({ kind: 'renewal' });
  });

  test('is absent when there is nothing to renew', () => {
    expect(planCairoAlerts({ location: null })).toEqual([]);
  });
});

describe('at any time, location and device time zone', () => {
  const inputs = fc
    .record({
      now: fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) }),
      location: fc.constantFrom(APIA, CAIRO, LONDON, REYKJAVIK, TROMSO),
      deviceTimeZone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Africa/Cairo'),
    })
    .map((values) =>
      createInput('2027-01-01T00:00', values.location, {
        ...values,
        reminders: { morning: createReminder('06:30'), evening: AFTER_PRAYER, sleep: AFTER_PRAYER },
      }),
    );
  const samples = fc
    .sample(fc.noBias(inputs), { seed: 1, numRuns: 150 })
    .map((input) => ({ now: input.now, plan: planAlerts(input) }));

  test('the plan is sorted nearest first', () => {
    for (const { plan } of samples) {
      const times = plan.map(({ time }) => time);
      expect(times).toEqual([...times].sort((first, second) => first - second));
    }
  });

  test('no alert is in the past', () => {
    for (const { now, plan } of samples) expect(plan[0]?.time).toBeGreaterThan(now);
  });

  test('the last prayer or reminder is on the seventh day', () => {
    for (const { now, plan } of samples) expect(Math.ceil((plan.at(-2)!.time - now) / DAY_MS)).toBe(7);
  });

  test('there are at most 64 alerts', () => {
    for (const { plan } of samples) expect(plan.length).toBeLessThanOrEqual(64);
  });

  test('IDs are unique', () => {
    for (const { plan } of samples) expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
  });
});
