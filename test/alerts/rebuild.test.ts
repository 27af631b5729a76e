// Rebuilds of the scheduled alerts, through the real store and database.
import { rebuildAlerts } from '../../Redux/thunks/rebuildAlerts';
import { scheduleTestAlert } from '../../Redux/thunks/testAlert';
import { resetData } from '../../Redux/persistence';
import { cardAdvanced, cardCounted, selectCompletedCollections, sessionOpened } from '../../Redux/slices/adhkar';
import { prayerAlertChanged, reminderChanged, selectAlertProblem } from '../../Redux/slices/alerts';
import { locationChosen, prayerSettingsChanged } from '../../Redux/slices/prayer';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { requestAlertPermission } from '../../Redux/thunks/alertPermission';
import { DAY_MS, SECOND_MS } from '../../Rules/dates';
import { CAIRO, formatLocalTime, LONDON } from '../prayer/locations';
import { dispatchAndFlush, flushPromises, startTestApp } from '../support/testApp';
import { findPendingAlert, returnToForeground, startCairoApp } from './support';

const ASR_ID = 'prayer-asr-2027-01-07';
const MORNING_ID = 'reminder-morning-2027-01-07';
/** Five prayers on seven days, and the renewal notice. */
const DEFAULT_ALERT_COUNT = 36;
const ENABLE_MORNING_REMINDER = reminderChanged({ collection: 'morning', changes: { enabled: true, time: '06:30' } });
const SILENCE_ASR = prayerAlertChanged({ prayer: 'asr', changes: { sound: 'silent' } });

describe('a rebuild follows', () => {
  test('opening the app', async () => {
    const app = await startCairoApp();
    app.services.clock.setTime(app.services.clock.getTime() + 3 * DAY_MS);
    await returnToForeground(app);
    expect(await findPendingAlert(app, 'prayer-isha-2027-01-16')).toBeDefined();
  });

  test('a change of location', async () => {
    const app = await startCairoApp();
    await dispatchAndFlush(app, locationChosen(LONDON));
    expect((await findPendingAlert(app, ASR_ID))?.content.body).toContain('London');
  });

  test('a change of prayer settings', async () => {
    const app = await startCairoApp();
    const standardAsr = await findPendingAlert(app, ASR_ID);
    await dispatchAndFlush(app, prayerSettingsChanged({ asrSchool: 'hanafi' }));
    expect((await findPendingAlert(app, ASR_ID))?.date.getTime()).toBeGreaterThan(standardAsr!.date.getTime());
  });

  test('a change of language', async () => {
    const app = await startCairoApp();
    await dispatchAndFlush(app, preferencesChanged({ language: 'ar' }));
    expect((await findPendingAlert(app, ASR_ID))?.content.title).toBe('حان وقت صلاة العصر');
  });

  test('a change of time zone', async () => {
    const app = await startCairoApp();
    await dispatchAndFlush(app, ENABLE_MORNING_REMINDER);
    app.services.clock.setTimeZone(LONDON.timeZone);
    await returnToForeground(app);
    expect(formatLocalTime((await findPendingAlert(app, MORNING_ID))!.date.getTime(), LONDON)).toBe('06:30');
  });

  test('the completion of a collection', async () => {
    const app = await startCairoApp();
    const timestamp = app.services.clock.getTime();
    const timeZone = app.services.clock.getTimeZone();
    await dispatchAndFlush(app, ENABLE_MORNING_REMINDER);
    await dispatchAndFlush(app, sessionOpened({ collection: 'morning', date: '2027-01-07', timeZone, timestamp }));
    while (selectCompletedCollections(app.store.getState()).length === 0) {
      app.store.dispatch(cardCounted({ timestamp }));
      app.store.dispatch(cardAdvanced());
    }
    await flushPromises();
    expect(await findPendingAlert(app, MORNING_ID)).toBeUndefined();
  });
});

describe('a rebuild', () => {
  test('schedules only the alerts that changed', async () => {
    const app = await startCairoApp();
    const schedule = jest.spyOn(app.services.scheduler, 'schedule');
    await dispatchAndFlush(app, SILENCE_ASR);
    expect(schedule.mock.calls.map(([id]) => id)).toEqual(Array(7).fill(expect.stringContaining('prayer-asr')));
  });

  test('is shared by changes that arrive before it starts', async () => {
    const app = await startCairoApp();
    const readPending = jest.spyOn(app.services.scheduler, 'pending');
    app.store.dispatch(locationChosen(LONDON));
    await dispatchAndFlush(app, SILENCE_ASR);
    expect(readPending).toHaveBeenCalledTimes(1);
  });

  test('that overlaps others ends with the plan of the latest state', async () => {
    const app = await startCairoApp();
    const { scheduler } = app.services;
    const cairoAlerts = await scheduler.pending();
    const { schedule } = scheduler;
    jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async (...parameters) => {
      await dispatchAndFlush(app, locationChosen(CAIRO));
      await schedule(...parameters);
    });
    await dispatchAndFlush(app, locationChosen(LONDON));
    await flushPromises();
    expect(await scheduler.pending()).toEqual(cairoAlerts);
  });

  test('keeps the test alert', async () => {
    const { store, services } = await startCairoApp();
    await store.dispatch(scheduleTestAlert());
    await store.dispatch(rebuildAlerts());
    services.clock.setTime(services.clock.getTime() + 5 * SECOND_MS);
    expect(services.scheduler.takeDeliveredAlerts()).toMatchObject([{ id: 'test', sound: 'adhan' }]);
  });
});

describe.each([0, 1, 20])('a rebuild that is killed after %d schedule calls', (callCount) => {
  async function killRebuild() {
    const app = await startCairoApp();
    const { schedule } = app.services.scheduler;
    const scheduleSpy = jest.spyOn(app.services.scheduler, 'schedule');
    scheduleSpy.mockImplementation((...parameters) =>
      scheduleSpy.mock.calls.length > callCount ? new Promise(() => {}) : schedule(...parameters),
    );
    await dispatchAndFlush(app, locationChosen(LONDON));
    scheduleSpy.mockRestore();
    return app.services;
  }

  test('leaves one alert for each prayer', async () => {
    const { scheduler } = await killRebuild();
    expect(await scheduler.pending()).toHaveLength(DEFAULT_ALERT_COUNT);
  });

  test('is completed by the next start', async () => {
    const { services } = await startTestApp(await killRebuild());
    const londonAlerts = (await services.scheduler.pending()).filter(({ content }) => content.body.includes('London'));
    expect(londonAlerts).toHaveLength(35);
  });
});

describe('when the scheduler rejects one alert', () => {
  async function rejectFirstAlert() {
    const app = await startCairoApp('undetermined');
    jest.spyOn(app.services.scheduler, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await app.store.dispatch(requestAlertPermission());
    await flushPromises();
    return app;
  }

  test('the others are scheduled', async () => {
    const { services } = await rejectFirstAlert();
    expect(await services.scheduler.pending()).toHaveLength(DEFAULT_ALERT_COUNT - 1);
  });

  test('the failure is reported', async () => {
    const { store } = await rejectFirstAlert();
    expect(selectAlertProblem(store.getState())).toBe('failed');
  });

  test('a retry schedules it', async () => {
    const { store, services } = await rejectFirstAlert();
    await store.dispatch(rebuildAlerts());
    expect(await services.scheduler.pending()).toHaveLength(DEFAULT_ALERT_COUNT);
  });
});

describe('permission', () => {
  test('that is denied is reported', async () => {
    const { store } = await startCairoApp('denied');
    expect(selectAlertProblem(store.getState())).toBe('denied');
  });

  test('that is granted in the system settings takes effect on return', async () => {
    const app = await startCairoApp('denied');
    app.services.scheduler.setPermission('granted');
    await returnToForeground(app);
    expect(await app.services.scheduler.pending()).toHaveLength(DEFAULT_ALERT_COUNT);
  });

  test('is requested when a reminder is turned on', async () => {
    const app = await startCairoApp('undetermined');
    await dispatchAndFlush(app, ENABLE_MORNING_REMINDER);
    expect(await findPendingAlert(app, MORNING_ID)).toBeDefined();
  });

  test('that was revoked leaves no alert for a previous location', async () => {
    const app = await startCairoApp();
    app.services.scheduler.setPermission('denied');
    await dispatchAndFlush(app, locationChosen(LONDON));
    expect(await app.services.scheduler.pending()).toEqual([]);
  });
});

describe('the settings', () => {
  test('persist across a restart', async () => {
    const app = await startCairoApp();
    await dispatchAndFlush(app, SILENCE_ASR);
    await dispatchAndFlush(
      app,
      reminderChanged({ collection: 'sleep', changes: { enabled: true, time: '23:05', isAfterPrayer: true } }),
    );
    const restartedApp = await startTestApp(app.services);
    expect(restartedApp.store.getState().alerts).toEqual(app.store.getState().alerts);
  });

  test('revert in the scheduler when their write fails', async () => {
    const app = await startCairoApp();
    app.services.sqlFile.setDiskFull(true);
    await dispatchAndFlush(app, SILENCE_ASR);
    expect((await findPendingAlert(app, ASR_ID))?.sound).toBe('adhan');
  });

  test('use defaults for unknown stored values', async () => {
    const app = await startCairoApp();
    await app.database.runQuery((sql) =>
      sql.executeScript(`
        INSERT INTO prayer_alerts VALUES ('asr', 1, 'siren'), ('witr', 1, 'tone');
        INSERT INTO reminders VALUES ('morning', 0, '25:99', 0), ('travel', 1, '06:00', 0);`),
    );
    const restartedApp = await startTestApp(app.services);
    expect(restartedApp.store.getState().alerts).toEqual(app.store.getState().alerts);
  });
});

test('a data reset cancels every alert', async () => {
  const { store, services } = await startCairoApp();
  await store.dispatch(scheduleTestAlert());
  await store.dispatch(resetData());
  await flushPromises();
  expect(await services.scheduler.pending()).toEqual([]);
});
