// The tasbih counter, through the real store and database.
import fc from 'fast-check';
import { AFTER_PRAYER_ROUND, getRoundSteps, listPhrases, PRESETS } from '../../Content/Tasbih/presets';
import { HISTORY_PAGE_SIZE, loadHistoryPage, loadWeekTotals } from '../../Database/queries/tasbihHistory';
import { counterReset, phraseDeleted, phraseSaved, phraseSelected, tapUndone } from '../../Redux/slices/tasbih';
import { countTap } from '../../Redux/thunks/tasbih';
import { refreshDeviceState } from '../../Redux/thunks/watchDevice';
import { DAY_MS } from '../../Rules/dates';
import { getRoundPosition } from '../../Rules/tasbih/counter';
import { flushPromises, startTestApp, type TestApp } from '../support/testApp';

const CUSTOM_PHRASE = { id: 'custom', text: 'رب اغفر لي', isPreset: false, goal: 7 };

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

function getSteps() {
  const { selectedId, storedPhrases } = app.store.getState().tasbih;
  return getRoundSteps(selectedId, listPhrases(storedPhrases));
}

function getShownPosition() {
  return getRoundPosition(getSteps(), app.store.getState().tasbih.counter.tapCount);
}

function tapCounter(tapCount: number): void {
  for (let index = 0; index < tapCount; index++) app.store.dispatch(countTap(getSteps()));
}

function setGoal(goal: number): void {
  app.store.dispatch(phraseSaved({ ...getSteps()[0], goal }));
}

function advanceOneDay(): void {
  app.services.clock.setTime(app.services.clock.getTime() + DAY_MS);
  app.store.dispatch(refreshDeviceState());
}

async function restartApp(): Promise<void> {
  await flushPromises();
  app = await startTestApp(app.services);
}

/** Returns the newest sessions first. */
async function loadSessions() {
  const entries = await app.database.runQuery((sql) => loadHistoryPage(sql));
  return entries.map(({ count, goal, endedAt }) => ({ count, goal, isEnded: endedAt !== null }));
}

describe('reaching the goal', () => {
  test('saves one ended session', async () => {
    tapCounter(33);
    expect(await loadSessions()).toEqual([{ count: 33, goal: 33, isEnded: true }]);
  });

  test('vibrates distinctly', () => {
    tapCounter(34);
    expect(app.services.haptics.vibrations.slice(-3)).toEqual(['tick', 'success', 'tick']);
  });

  test('is followed by a new session on the next tap', async () => {
    tapCounter(34);
    expect((await loadSessions()).map(({ count }) => count)).toEqual([1, 33]);
  });

  test('a second time after an undo saves no second session', async () => {
    tapCounter(33);
    app.store.dispatch(tapUndone());
    tapCounter(1);
    expect(await loadSessions()).toEqual([{ count: 33, goal: 33, isEnded: true }]);
  });
});

describe('taps that arrive faster than writes complete', () => {
  test('share one transaction', () => {
    const initialTransactionCount = app.database.getTransactionCount();
    tapCounter(20);
    expect(app.database.getTransactionCount() - initialTransactionCount).toBe(1);
  });

  test('are all stored, including those that arrive during a write', async () => {
    setGoal(10_000);
    for (let index = 0; index < 1000; index++) {
      tapCounter(1);
      await Promise.resolve();
    }
    await restartApp();
    expect(getShownPosition().count).toBe(1000);
  });
});

describe('a partial count', () => {
  test.each([
    ['a reset', counterReset()],
    ['a change of phrase', phraseSelected(PRESETS[1].id)],
  ])('stays in history after %s', async (_name, action) => {
    tapCounter(21);
    app.store.dispatch(action);
    expect(await loadSessions()).toEqual([{ count: 21, goal: 33, isEnded: true }]);
  });

  test('continues towards a raised goal', async () => {
    tapCounter(21);
    setGoal(100);
    tapCounter(20);
    expect(await loadSessions()).toEqual([{ count: 41, goal: 100, isEnded: false }]);
  });

  test('is ended by a goal that it has already passed', async () => {
    tapCounter(21);
    setGoal(10);
    expect(await loadSessions()).toEqual([{ count: 21, goal: 33, isEnded: true }]);
  });

  test('leaves no history once it is fully undone', async () => {
    tapCounter(1);
    app.store.dispatch(tapUndone());
    expect(await loadSessions()).toEqual([]);
  });

  test('persists across a restart', async () => {
    setGoal(100);
    tapCounter(57);
    await restartApp();
    expect(getShownPosition()).toMatchObject({ count: 57, phrase: { goal: 100 } });
  });

  test('returns to its stored value after a failed write', async () => {
    tapCounter(5);
    await flushPromises();
    app.services.sqlFile.setDiskFull(true);
    tapCounter(3);
    await flushPromises();
    expect(getShownPosition().count).toBe(5);
  });
});

describe('the after-prayer round', () => {
  beforeEach(() => void app.store.dispatch(phraseSelected(AFTER_PRAYER_ROUND.id)));

  test('stores 33, 33, 33 and 1', async () => {
    tapCounter(100);
    expect((await loadSessions()).map(({ count }) => count)).toEqual([1, 33, 33, 33]);
  });

  test('resumes at the same step after a restart', async () => {
    tapCounter(40);
    await restartApp();
    expect(getShownPosition()).toMatchObject({ stepIndex: 1, count: 7 });
  });
});

describe('a custom phrase', () => {
  beforeEach(() => {
    app.store.dispatch(phraseSaved(CUSTOM_PHRASE));
    app.store.dispatch(phraseSelected(CUSTOM_PHRASE.id));
    tapCounter(3);
  });

  test('keeps its count when its text is edited', async () => {
    app.store.dispatch(phraseSaved({ ...CUSTOM_PHRASE, text: "Allah's mercy" }));
    await restartApp();
    expect(getShownPosition()).toMatchObject({ count: 3, phrase: { text: "Allah's mercy" } });
  });

  test('stays in history after it is deleted', async () => {
    app.store.dispatch(phraseDeleted(CUSTOM_PHRASE.id));
    const entries = await app.database.runQuery((sql) => loadHistoryPage(sql));
    expect(entries).toMatchObject([{ phraseText: CUSTOM_PHRASE.text, count: 3 }]);
  });
});

describe('history', () => {
  test('splits the count of a session by date', async () => {
    tapCounter(3);
    advanceOneDay();
    tapCounter(30);
    const totals = await app.database.runQuery((sql) => loadWeekTotals(sql, '2027-01-09'));
    expect(totals.map(({ total }) => total)).toEqual([0, 0, 0, 0, 0, 3, 30]);
  });

  test('totals a day whose sessions span several pages', async () => {
    tapCounter(1000);
    const [newestEntry] = await app.database.runQuery((sql) => loadHistoryPage(sql));
    expect(newestEntry.dayTotal).toBe(1000);
  });

  test('continues on the next page without a gap or an overlap', async () => {
    setGoal(1);
    tapCounter(HISTORY_PAGE_SIZE + 2);
    const firstPage = await app.database.runQuery((sql) => loadHistoryPage(sql));
    const secondPage = await app.database.runQuery((sql) => loadHistoryPage(sql, firstPage.at(-1)));
    expect(secondPage.map(({ id }) => id)).toEqual([2, 1]);
  });

  test('holds exactly the taps that were not undone, after any sequence of actions', async () => {
    let expectedTotal: number;
    const commands = {
      tapTwice() {
        tapCounter(2);
        expectedTotal += 2;
      },
      undoTap() {
        if (app.store.getState().tasbih.counter.sessions.length > 0) expectedTotal -= 1;
        app.store.dispatch(tapUndone());
      },
      resetCounter: () => app.store.dispatch(counterReset()),
      setLowGoal: () => setGoal(3),
      setHighGoal: () => setGoal(5),
      selectAnotherPhrase: () => app.store.dispatch(phraseSelected(PRESETS[1].id)),
      advanceOneDay,
      restartApp,
    };
    const namesArbitrary = fc.array(fc.constantFrom(...(Object.keys(commands) as (keyof typeof commands)[])), {
      maxLength: 40,
      size: 'max',
    });
    const property = fc.asyncProperty(namesArbitrary, async (names) => {
      app = await startTestApp();
      expectedTotal = 0;
      for (const name of names) await commands[name]();
      const [totals] = await app.database.runQuery((sql) =>
        sql.getRows(
          'SELECT (SELECT total(count) FROM tasbih_session) AS bySession, (SELECT total(count) FROM tasbih_daily_count) AS byDay',
        ),
      );
      expect(totals).toEqual({ bySession: expectedTotal, byDay: expectedTotal });
    });
    await fc.assert(property, { seed: 597, numRuns: 50 });
  });
});
