// Counts and alerts under a clock that jumps.
import { loadWeekTotals } from '../../Database/queries/tasbihHistory';
import { tapUndone } from '../../Redux/slices/tasbih';
import { openSession } from '../../Redux/thunks/adhkar';
import { deleteOldProgress, saveProgress } from '../../Database/queries/adhkar';
import { countTap } from '../../Redux/thunks/tasbih';
import { addDays, MINUTE_MS } from '../../Rules/dates';
import { DEFAULT_PHRASE_ID } from '../../Rules/tasbih/phrases';
import { completeCollection, getShownCard, setClockTime, tapCard } from '../adhkar/support';
import { findPendingAlert, returnToForeground, startCairoApp } from '../alerts/support';
import { flushPromises, startTestApp } from '../support/testApp';

afterEach(() => jest.useRealTimers());

test('an alert that a fast clock delivered early is rescheduled when the clock is corrected in the foreground', async () => {
  const app = await startCairoApp();
  const { clock, lifecycle } = app.services;
  lifecycle.setForeground(false);
  jest.useFakeTimers();
  clock.setTime(Date.parse('2027-01-07T06:00:00+02:00'));
  await returnToForeground(app);
  expect(await findPendingAlert(app, 'prayer-fajr-2027-01-07')).toBeUndefined();

  clock.setTime(Date.parse('2027-01-07T04:00:00+02:00'));
  jest.advanceTimersByTime(MINUTE_MS);
  await flushPromises();
  expect(await findPendingAlert(app, 'prayer-fajr-2027-01-07')).toBeDefined();
});

test("a completion under a clock set a year ahead keeps the real day's counts", async () => {
  const app = await startTestApp();
  await app.store.dispatch(openSession('sleep'));
  await tapCard(app);
  await setClockTime(app, '2028-01-08T09:00:00+02:00');
  await completeCollection(app, 'sleep');
  await setClockTime(app, '2027-01-08T10:00:00+02:00');

  const restartedApp = await startTestApp(app.services);
  await restartedApp.store.dispatch(openSession('sleep'));
  expect(getShownCard(restartedApp)).toEqual({ id: 'sleep:ikhlasAtBedtime', remaining: 2 });
});

test('card progress is kept for the last 30 dates of use, however far apart', async () => {
  const { database } = await startTestApp();
  const dates = Array.from({ length: 32 }, (_, index) => addDays('2026-01-01', index * 7));
  const rows = await database.runTransaction(async (sql) => {
    for (const date of dates) await saveProgress(sql, { date, itemId: 'sleep:tasbih', remaining: 1 });
    await deleteOldProgress(sql, '2027-01-08');
    return sql.getRows<{ date: string }>('SELECT date FROM dhikr_progress ORDER BY date');
  });
  expect(rows.map(({ date }) => date)).toEqual(dates.slice(2));
});

test('a tasbih undo after the date went back removes the tap from its own date', async () => {
  const app = await startTestApp();
  const steps = [{ id: DEFAULT_PHRASE_ID, text: 'سبحان الله', isPreset: true, goal: 33 }];
  for (const date of ['2027-01-08', '2027-01-09', '2027-01-08']) {
    await setClockTime(app, `${date}T12:00:00+02:00`);
    app.store.dispatch(countTap(steps));
  }
  app.store.dispatch(tapUndone());

  const totals = await app.database.runQuery((sql) => loadWeekTotals(sql, '2027-01-09'));
  expect(totals.slice(-2)).toEqual([
    { date: '2027-01-08', total: 1 },
    { date: '2027-01-09', total: 1 },
  ]);
});
