// The Quran slice with its listeners and the real schema.
import { resetData } from '../../Redux/persistence';
import { preferencesChanged } from '../../Redux/slices/preferences';
import {
  bookmarkDeleted,
  bookmarkSaved,
  readerSettingsChanged,
  readingPositionChanged,
  readingPositionScrolled,
  selectTranslation,
} from '../../Redux/slices/quran';
import type { Bookmark } from '../../Rules/quran/bookmarks';
import { DEFAULT_READER_SETTINGS } from '../../Rules/quran/readerSettings';
import { hasReadBeyondLookup, MAX_RECENT_POSITIONS } from '../../Rules/quran/readingPosition';
import { formatVerseReference, type VerseReference } from '../../Rules/quran/verseReference';
import { flushPromises, startTestApp, type TestApp } from '../support/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

function parseReference(text: string): VerseReference {
  const [surah = NaN, verse = NaN] = text.split(':').map(Number);
  return { surah, verse };
}

function movePosition(...references: string[]): void {
  references.forEach((reference) => app.store.dispatch(readingPositionChanged(parseReference(reference))));
}

function createBookmark(reference: string, overrides: Partial<Bookmark> = {}): Bookmark {
  return {
    id: reference,
    ...parseReference(reference),
    note: null,
    createdAt: '2027-01-08T07:00:00.000Z',
    ...overrides,
  };
}

async function getStateAfterRestart() {
  await flushPromises();
  return (await startTestApp(app.services)).store.getState().quran;
}

describe('reading position', () => {
  test('persists across a restart', async () => {
    movePosition('5:20');
    expect((await getStateAfterRestart()).position).toEqual({ surah: 5, verse: 20 });
  });

  test('a fling stores its last verse', async () => {
    for (let verse = 1; verse <= 30; verse++) app.store.dispatch(readingPositionScrolled({ surah: 2, verse }));
    expect((await getStateAfterRestart()).position).toEqual({ surah: 2, verse: 30 });
  });

  test('a scroll that follows a queued scroll and a queued jump is stored last', async () => {
    app.store.dispatch(readingPositionScrolled({ surah: 2, verse: 5 }));
    movePosition('18:10');
    app.store.dispatch(readingPositionScrolled({ surah: 18, verse: 11 }));
    expect((await getStateAfterRestart()).position).toEqual({ surah: 18, verse: 11 });
  });

  test('reverts to the stored position when the write fails', async () => {
    movePosition('5:20');
    await flushPromises();
    app.services.sqlFile.setDiskFull(true);
    movePosition('5:21');
    await flushPromises();
    expect(app.store.getState().quran.position).toEqual({ surah: 5, verse: 20 });
  });

  test('a stored position that refers to no verse is ignored', async () => {
    await app.database.runQuery((sql) => sql.runStatement("INSERT INTO reading_position VALUES (1, 2, 999, '')"));
    expect((await getStateAfterRestart()).position).toBeNull();
  });

  test.each([
    [255, false],
    [253, false],
    [256, true],
    [240, true],
  ])('hasReadBeyondLookup(255, %p) is %p', (verse, expected) => {
    expect(hasReadBeyondLookup(255, verse)).toBe(expected);
  });
});

describe('recent positions', () => {
  test.each([
    ['a jump keeps the former position', ['5:20', '2:256'], ['5:20']],
    ['the next verse is not a jump', ['5:20', '5:21'], []],
    ['the next surah is not a jump after the last verse', ['1:7', '2:1'], []],
    ['verse 1 is not kept', ['5:20', '18:1', '36:1'], ['5:20']],
    ['returning swaps the two positions', ['5:20', '2:256', '5:20'], ['2:256']],
    [
      'one surah keeps at most three',
      ['5:20', '2:10', '2:20', '2:30', '2:40', '2:50'],
      ['2:40', '2:30', '2:20', '5:20'],
    ],
  ])('%s', async (_title, references, expected) => {
    movePosition(...references);
    expect((await getStateAfterRestart()).recentPositions.map(formatVerseReference)).toEqual(expected);
  });

  test('scrolling past many verses is not a jump', () => {
    movePosition('2:10');
    app.store.dispatch(readingPositionScrolled({ surah: 2, verse: 60 }));
    expect(app.store.getState().quran.recentPositions).toEqual([]);
  });

  test('the list is limited to MAX_RECENT_POSITIONS', () => {
    movePosition(...Array.from({ length: 20 }, (_, index) => `${index + 1}:5`));
    expect(app.store.getState().quran.recentPositions).toHaveLength(MAX_RECENT_POSITIONS);
  });
});

describe('bookmarks', () => {
  test('are in Quran order', () => {
    ['36:1', '2:255', '2:30'].forEach((reference) => app.store.dispatch(bookmarkSaved(createBookmark(reference))));
    expect(app.store.getState().quran.bookmarks.map(formatVerseReference)).toEqual(['2:30', '2:255', '36:1']);
  });

  test('a note is stored verbatim', async () => {
    const bookmark = createBookmark('2:255', { note: "آيَة '); DROP TABLE bookmarks; -- 🌙" });
    app.store.dispatch(bookmarkSaved(bookmark));
    expect((await getStateAfterRestart()).bookmarks).toEqual([bookmark]);
  });

  test('a second bookmark on a verse replaces the first', async () => {
    app.store.dispatch(bookmarkSaved(createBookmark('2:255', { id: 'first' })));
    app.store.dispatch(bookmarkSaved(createBookmark('2:255', { id: 'second' })));
    expect((await getStateAfterRestart()).bookmarks).toMatchObject([{ id: 'second' }]);
  });

  test('a deletion persists across a restart', async () => {
    app.store.dispatch(bookmarkSaved(createBookmark('2:255')));
    app.store.dispatch(bookmarkDeleted({ id: '2:255' }));
    expect((await getStateAfterRestart()).bookmarks).toEqual([]);
  });
});

describe('reader settings', () => {
  test('persist across a restart', async () => {
    const settings = { view: 'flowing', translation: 'pickthall', isTafsirVisible: true } as const;
    app.store.dispatch(readerSettingsChanged(settings));
    expect((await getStateAfterRestart()).readerSettings).toEqual(settings);
  });

  test.each([
    ['en', 'itani'],
    ['ar', 'none'],
  ] as const)('the default translation in %s is %s', (language, expected) => {
    app.store.dispatch(preferencesChanged({ language }));
    expect(selectTranslation(app.store.getState())).toBe(expected);
  });
});

test('a data reset clears the slice', async () => {
  movePosition('5:20', '2:256');
  app.store.dispatch(bookmarkSaved(createBookmark('2:255')));
  await app.store.dispatch(resetData());
  expect(app.store.getState().quran).toEqual({
    position: null,
    recentPositions: [],
    bookmarks: [],
    readerSettings: DEFAULT_READER_SETTINGS,
  });
});
