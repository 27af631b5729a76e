// Each kind of write, on a full disk, with rows in every table.
import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { resetData, writeFailed } from '../../Redux/persistence';
import { prayerAlertChanged, reminderChanged } from '../../Redux/slices/alerts';
import {
  invitationDismissed,
  locationChosen,
  prayerSettingsChanged,
  timeZoneAcknowledged,
} from '../../Redux/slices/prayer';
import { preferencesChanged } from '../../Redux/slices/preferences';
import {
  bookmarkDeleted,
  bookmarkSaved,
  readerSettingsChanged,
  readingPositionChanged,
  readingPositionScrolled,
} from '../../Redux/slices/quran';
import { recitationSettingsChanged } from '../../Redux/slices/recitation';
import { counterReset, phraseDeleted, phraseSaved, phraseSelected, tapUndone } from '../../Redux/slices/tasbih';
import { countCard, openSession, resetCard } from '../../Redux/thunks/adhkar';
import { countTap } from '../../Redux/thunks/tasbih';
import type { AppThunk } from '../../Redux/types';
import { DEFAULT_PHRASE_ID } from '../../Rules/tasbih/phrases';
import { LONDON } from '../prayer/locations';
import { flushPromises, startTestApp, type TestApp } from '../support/testApp';
import { getStoredFields, readAllTables, startFixtureApp } from './support';

const PHRASE = { id: 'phrase-1', text: 'رب اغفر لي', isPreset: false, goal: 70 };
const BOOKMARK = { id: 'bookmark-3', surah: 1, verse: 1, note: null, createdAt: '2027-01-08T07:00:00.000Z' };

const ACTIONS_BY_TITLE: Record<string, UnknownAction | AppThunk<unknown>> = {
  'changing a preference': preferencesChanged({ theme: 'day' }),
  'counting a card': countCard(),
  'resetting a card': resetCard(),
  'choosing a location': locationChosen(LONDON),
  'acknowledging a time zone': timeZoneAcknowledged('Asia/Tokyo'),
  'changing a prayer setting': prayerSettingsChanged({ method: 'MWL' }),
  'dismissing an invitation': invitationDismissed('asrSchool'),
  'changing a prayer alert': prayerAlertChanged({ prayer: 'fajr', changes: { sound: 'tone' } }),
  'changing a reminder': reminderChanged({ collection: 'sleep', changes: { time: '23:00' } }),
  'jumping to a verse': readingPositionChanged({ surah: 55, verse: 13 }),
  'scrolling to a verse': readingPositionScrolled({ surah: 2, verse: 256 }),
  'saving a bookmark': bookmarkSaved(BOOKMARK),
  'deleting a bookmark': bookmarkDeleted({ id: 'bookmark-1' }),
  'changing a reader setting': readerSettingsChanged({ view: 'verses' }),
  'changing the playback speed': recitationSettingsChanged({ speed: 2 }),
  'counting a tasbih tap': countTap([PHRASE]),
  'undoing a tasbih tap': tapUndone(),
  'resetting the tasbih': counterReset(),
  'selecting a phrase': phraseSelected(DEFAULT_PHRASE_ID),
  'editing a phrase': phraseSaved({ ...PHRASE, goal: 100 }),
  'deleting a phrase': phraseDeleted(PHRASE.id),
  'resetting all data': resetData(),
};

describe.each(Object.entries(ACTIONS_BY_TITLE))('%s on a full disk', (_title, action) => {
  let app: TestApp;

  async function dispatchAction(): Promise<void> {
    app.store.dispatch(action);
    await flushPromises();
  }

  beforeEach(async () => {
    app = await startFixtureApp();
    await app.store.dispatch(openSession('sleep'));
    app.services.sqlFile.setDiskFull(true);
  });

  test('is reported once', async () => {
    const effect = jest.fn();
    app.store.dispatch(addListener({ actionCreator: writeFailed, effect }));
    await dispatchAction();
    expect(effect).toHaveBeenCalledTimes(1);
  });

  test('changes neither the state nor the database', async () => {
    const expected = { state: getStoredFields(app), tables: await readAllTables(app) };
    await dispatchAction();
    expect({ state: getStoredFields(app), tables: await readAllTables(app) }).toEqual(expected);
  });

  test('is stored when it is repeated with free space', async () => {
    const originalState = getStoredFields(app);
    await dispatchAction();
    app.services.sqlFile.setDiskFull(false);
    await dispatchAction();
    const changedState = getStoredFields(app);
    expect(changedState).not.toEqual(originalState);
    expect(getStoredFields(await startTestApp(app.services))).toEqual(changedState);
  });
});
