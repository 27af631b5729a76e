// The playing order of verse files.
import { SURAHS } from '../../Content/Quran/surahs';
import {
  countSurahFiles,
  createCursor,
  getCursorAudioKey,
  getNextCursor,
  listSurahAudioKeys,
  type PlaylistCursor,
  type Repeat,
} from '../../Rules/recitation/playlist';
import { DEFAULT_RECITATION_SETTINGS, type RecitationSettings } from '../../Rules/recitation/settings';

type PlaylistOptions = Partial<RecitationSettings> & { repeat?: Repeat };

function listCursors(surah: number, verse: number, options: PlaylistOptions = {}, maxCount = 10_000) {
  const { repeat = { mode: 'off' }, ...settings } = options;
  const cursors: PlaylistCursor[] = [];
  let cursor: PlaylistCursor | null = createCursor({ surah, verse });
  while (cursor && cursors.length < maxCount) {
    cursors.push(cursor);
    cursor = getNextCursor(cursor, repeat, { ...DEFAULT_RECITATION_SETTINGS, repeatCount: 2, ...settings });
  }
  return cursors;
}

function formatPlaylist(cursors: PlaylistCursor[]): string {
  return cursors.map((cursor) => (cursor.isBasmala ? 'basmala' : cursor.reference.verse)).join(' ');
}

test('the basmala plays before verse 1', () => {
  expect(formatPlaylist(listCursors(112, 1))).toBe('basmala 1 2 3 4');
});

test.each([1, 9])('surah %d starts without a separate basmala', (surah) => {
  expect(formatPlaylist(listCursors(surah, 1, {}, 2))).toBe('1 2');
});

test('playback from a later verse has no basmala', () => {
  expect(formatPlaylist(listCursors(112, 3))).toBe('3 4');
});

test('verse repeat plays each verse repeatCount times and the basmala once', () => {
  expect(formatPlaylist(listCursors(108, 1, { repeat: { mode: 'verse' } }))).toBe('basmala 1 1 2 2 3 3');
});

test('verse repeat without a count stays on the verse', () => {
  expect(formatPlaylist(listCursors(108, 3, { repeat: { mode: 'verse' }, repeatCount: null }, 5))).toBe('3 3 3 3 3');
});

test('range repeat stops after its last pass, even with continuesToNextSurah', () => {
  const repeat = { mode: 'range', range: { surah: 112, fromVerse: 3, toVerse: 4 } } as const;
  expect(formatPlaylist(listCursors(112, 3, { repeat, repeatCount: 3, continuesToNextSurah: true }))).toBe(
    '3 4 3 4 3 4',
  );
});

test('surah repeat starts each pass with the basmala', () => {
  expect(formatPlaylist(listCursors(108, 2, { repeat: { mode: 'surah' } }))).toBe('2 3 basmala 1 2 3');
});

test('continuous playback covers 6,236 verses and 112 basmalas, then ends', () => {
  const cursors = listCursors(1, 1, { continuesToNextSurah: true });
  expect(new Set(cursors.map(getCursorAudioKey)).size).toBe(6236);
  expect(cursors).toHaveLength(6236 + 112);
});

test('the files of each surah are exactly the files that it plays', () => {
  for (const { number } of SURAHS) {
    expect(listSurahAudioKeys(number)).toEqual(listCursors(number, 1).map(getCursorAudioKey));
    expect(listSurahAudioKeys(number)).toHaveLength(countSurahFiles(number));
  }
});

test('the file list starts at startVerse and wraps around', () => {
  expect(listSurahAudioKeys(108, 2)).toEqual(['108002.mp3', '108003.mp3', '001001.mp3', '108001.mp3']);
});
