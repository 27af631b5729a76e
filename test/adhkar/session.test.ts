// An adhkar session, through the real store and database.
import { cardAdvanced, selectCompletedCollections, selectStreak } from '../../Redux/slices/adhkar';
import { openSession, resetCard, showCard, undoChange } from '../../Redux/thunks/adhkar';
import { flushPromises, startTestApp, type TestApp } from '../support/testApp';
import { finishCard, finishSession, getShownCard, tapCard } from './support';

let app: TestApp;

// The sleep collection opens with three repeat-3 cards.
beforeEach(async () => {
  app = await startTestApp();
  await app.store.dispatch(openSession('sleep'));
});

describe('counting', () => {
  test('each tap ticks, and the last one vibrates distinctly', async () => {
    await tapCard(app, 4);
    expect(app.services.haptics.vibrations).toEqual(['tick', 'tick', 'success']);
  });

  test('a fourth quick tap on a repeat-3 card leaves the next card unchanged', async () => {
    await tapCard(app, 4);
    app.store.dispatch(cardAdvanced());
    expect(getShownCard(app)).toEqual({ id: 'sleep:falaqAtBedtime', remaining: 3 });
  });

  test('finishing the last card returns to a skipped one', async () => {
    app.store.dispatch(showCard(17));
    await finishCard(app);
    expect(getShownCard(app)?.id).toBe('sleep:ikhlasAtBedtime');
  });

  test('a restart reopens the first unfinished card with its remaining count', async () => {
    await finishCard(app);
    await tapCard(app);
    app = await startTestApp(app.services);
    await app.store.dispatch(openSession('sleep'));
    expect(getShownCard(app)).toEqual({ id: 'sleep:falaqAtBedtime', remaining: 2 });
  });

  test('a failed write restores the stored count', async () => {
    await tapCard(app, 2);
    app.services.sqlFile.setDiskFull(true);
    await finishCard(app);
    expect(getShownCard(app)).toEqual({ id: 'sleep:ikhlasAtBedtime', remaining: 1 });
  });
});

describe('undo and reset', () => {
  test('undo returns to a card that has just been finished', async () => {
    await finishCard(app);
    app.store.dispatch(undoChange());
    expect(getShownCard(app)).toEqual({ id: 'sleep:ikhlasAtBedtime', remaining: 1 });
  });

  test('reset restores the full count', async () => {
    await tapCard(app, 2);
    app.store.dispatch(resetCard());
    expect(getShownCard(app)?.remaining).toBe(3);
  });

  test('undo reverses a reset', async () => {
    await tapCard(app, 2);
    app.store.dispatch(resetCard());
    app.store.dispatch(undoChange());
    expect(getShownCard(app)?.remaining).toBe(1);
  });
});

describe('completion', () => {
  test('finishing every card completes the collection', async () => {
    await finishSession(app);
    expect(selectCompletedCollections(app.store.getState())).toEqual(['sleep']);
  });

  test('the completed collections keep their identity while cards are counted', async () => {
    const initialCollections = selectCompletedCollections(app.store.getState());
    await finishCard(app);
    expect(selectCompletedCollections(app.store.getState())).toBe(initialCollections);
  });

  test('a reset after completion keeps the streak', async () => {
    await finishSession(app);
    app.store.dispatch(showCard(0));
    app.store.dispatch(resetCard());
    await flushPromises();
    app = await startTestApp(app.services);
    expect(selectStreak(app.store.getState())).toEqual({ current: 1, best: 1 });
  });

  test('finishing a collection again stores no second completion', async () => {
    await finishSession(app);
    app.store.dispatch(showCard(0));
    app.store.dispatch(resetCard());
    await finishSession(app);
    expect(await app.database.runQuery((sql) => sql.getRows('SELECT * FROM day_completion'))).toHaveLength(1);
  });
});
