// A data reset on the release fixture.
import { readAudioUsage } from '../../Redux/thunks/audioCache';
import { resetData } from '../../Redux/persistence';
import { selectStreak } from '../../Redux/slices/adhkar';
import { loadHistoryOnce } from '../../Redux/thunks/assistant';
import { completeCollection } from '../adhkar/support';
import { createTestServices, flushPromises, startTestApp } from '../support/testApp';
import { startAppProcess } from './appProcess';
import { readAllTables, restoreFixture, startFixtureApp } from './support';

/** Returns the rows that remain after a restart, or null if the reset needed no more than `callCount` calls. */
async function killDuringReset(callCount: number) {
  const services = createTestServices();
  await restoreFixture(services);
  const app = await startAppProcess(services);
  app.killAfterCalls('database', callCount);
  void app.store.dispatch(resetData());
  await flushPromises();
  const wasInterrupted = app.isKilled();
  app.killProcess();
  return wasInterrupted ? readAllTables(await startTestApp(services)) : null;
}

test('the fixture of the current schema has rows in every table', async () => {
  const tables = Object.entries(await readAllTables(await startFixtureApp()));
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

describe('a data reset with every table filled', () => {
  test('leaves the tables of a new install', async () => {
    const app = await startFixtureApp();
    await app.store.dispatch(resetData());
    await flushPromises();
    expect(await readAllTables(app)).toEqual(await readAllTables(await startTestApp()));
  });

  test('leaves the state of a new install', async () => {
    const { store } = await startFixtureApp();
    await store.dispatch(loadHistoryOnce());
    await store.dispatch(resetData());
    await flushPromises();
    const newInstall = await startTestApp();
    await newInstall.store.dispatch(readAudioUsage());
    expect(store.getState()).toEqual(newInstall.store.getState());
  });

  test('lets a new streak start', async () => {
    const app = await startFixtureApp();
    await app.store.dispatch(resetData());
    await completeCollection(app, 'sleep');
    expect(selectStreak(app.store.getState())).toEqual({ current: 1, best: 1 });
  });

  test('deletes everything or nothing, at whichever statement the app is killed', async () => {
    const filledTables = await readAllTables(await startFixtureApp());
    const emptyTables = await readAllTables(await startTestApp());
    expect.hasAssertions();
    for (let callCount = 0; ; callCount++) {
      const remainingTables = await killDuringReset(callCount);
      if (!remainingTables) break;
      expect([filledTables, emptyTables]).toContainEqual(remainingTables);
    }
  });
});
