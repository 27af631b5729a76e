// Adhkar sessions and the streak across midnight and clock changes.
import { loadCompletions } from '../../Database/queries/adhkar';
import { selectCompletedCollections, selectStreak, selectTodayProgress } from '../../Redux/slices/adhkar';
import { openSession, reopenExpiredSession } from '../../Redux/thunks/adhkar';
import { createTestServices, flushPromises, startTestApp, type TestApp } from '../support/testApp';
import { completeCollection, finishCard, finishSession, getShownCard, setClockTime, tapCard } from './support';

const UNCOUNTED_FIRST_CARD = { id: 'sleep:ikhlasAtBedtime', remaining: 3 };

let app: TestApp;

describe('a session last counted at 23:55', () => {
  beforeEach(async () => {
    app = await startTestApp(createTestServices({ time: '2027-01-08T23:55:00+02:00' }));
    await app.store.dispatch(openSession('sleep'));
    await finishCard(app);
    await setClockTime(app, '2027-01-09T00:01:00+02:00');
  });

  test('finishes for the day on which it began', async () => {
    await finishSession(app);
    const completions = await app.database.runQuery((sql) => loadCompletions(sql, '2027-01-01', '2027-01-31'));
    expect(completions).toEqual([{ date: '2027-01-08', collection: 'sleep' }]);
  });

  test('leaves the new day uncounted', async () => {
    await finishSession(app);
    expect(selectTodayProgress(app.store.getState())).toEqual({ remainingById: {}, completedCollections: [] });
  });

  test.each([
    ['00:09:59', '2027-01-08'],
    ['00:10:00', '2027-01-09'],
  ])('and idle until %s counts for %s', async (time, expectedDate) => {
    await setClockTime(app, `2027-01-09T${time}+02:00`);
    app.store.dispatch(reopenExpiredSession());
    expect(app.store.getState().adhkar.session?.date).toBe(expectedDate);
  });

  test('keeps its date for as long as taps continue', async () => {
    await tapCard(app);
    await setClockTime(app, '2027-01-09T00:15:00+02:00');
    await tapCard(app);
    expect(app.store.getState().adhkar.session?.date).toBe('2027-01-08');
  });

  test('does not count a tap that arrives after it has expired', async () => {
    await setClockTime(app, '2027-01-09T00:30:00+02:00');
    await tapCard(app);
    expect(getShownCard(app)).toEqual(UNCOUNTED_FIRST_CARD);
  });

  test('starts the new day after the app was in the background', async () => {
    app.services.lifecycle.setForeground(false);
    app.services.lifecycle.setForeground(true);
    await flushPromises();
    expect(getShownCard(app)).toEqual(UNCOUNTED_FIRST_CARD);
  });

  test('starts the new day when it is opened again', async () => {
    await app.store.dispatch(openSession('sleep'));
    expect(getShownCard(app)).toEqual(UNCOUNTED_FIRST_CARD);
  });

  test('keeps its stored progress after a failed write', async () => {
    app.services.sqlFile.setDiskFull(true);
    await tapCard(app);
    expect(getShownCard(app)).toEqual({ id: 'sleep:falaqAtBedtime', remaining: 3 });
  });
});

describe('after a collection is completed at 01:00 in Tokyo', () => {
  beforeEach(async () => {
    app = await startTestApp(createTestServices({ time: '2027-01-09T01:00:00+09:00', timeZone: 'Asia/Tokyo' }));
    await completeCollection(app, 'sleep');
  });

  test.each([
    ['2027-01-10T23:59:00+09:00', { current: 1, best: 1 }],
    ['2027-01-11T00:00:00+09:00', { current: 0, best: 1 }],
  ])('the streak at %s is %j', async (time, expectedStreak) => {
    await setClockTime(app, time);
    expect(selectStreak(app.store.getState())).toEqual(expectedStreak);
  });

  test('a date that repeats in Honolulu counts once', async () => {
    await setClockTime(app, '2027-01-10T02:00:00+09:00');
    app.services.clock.setTimeZone('Pacific/Honolulu');
    await completeCollection(app, 'evening');
    expect(selectStreak(app.store.getState())).toEqual({ current: 1, best: 1 });
  });

  test('the completion persists when the clock is set ahead and then corrected', async () => {
    await setClockTime(app, '2027-06-01T12:00:00+09:00');
    app = await startTestApp(app.services);
    await setClockTime(app, '2027-01-09T12:00:00+09:00');
    expect(selectCompletedCollections(app.store.getState())).toEqual(['sleep']);
  });
});
