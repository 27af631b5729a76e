// Every later release must open a database of schema version 1 with all of its data.
import { getSchemaVersion, MIGRATIONS, SCHEMA_VERSION } from '../../Database/migrations';
import { loadChatPage } from '../../Database/queries/assistant';
import { loadRecentAttempts } from '../../Database/queries/memorization';
import { selectCompletedCollections, selectStreak } from '../../Redux/slices/adhkar';
import { openSession } from '../../Redux/thunks/adhkar';
import type { Sql } from '../../Services/Sql';
import { getShownCard } from '../adhkar/support';
import { createMemorySqlFile } from '../standIns/memorySqlFile';
import { createTestServices, type TestApp } from '../support/testApp';
import { restoreFixture, startFixtureApp } from './support';

async function readSchema(sql: Sql): Promise<string[]> {
  const rows = await sql.getRows<{ sql: string }>('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name');
  return rows.map((row) => row.sql.replace(/\s+/g, ' '));
}

test('migration 1 still creates the schema of the fixture', async () => {
  const sql = await createMemorySqlFile().openConnection();
  await sql.executeScript(MIGRATIONS[0]!.scripts.join(';'));
  expect(await readSchema(sql)).toEqual(await readSchema(await restoreFixture(createTestServices(), 1)));
});

describe('a database of schema version 1', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await startFixtureApp(1);
  });

  test('is migrated to the current version', async () => {
    expect(await app.database.runQuery(getSchemaVersion)).toBe(SCHEMA_VERSION);
  });

  test('keeps the preferences', () => {
    expect(app.store.getState().preferences).toMatchObject({
      theme: 'night',
      accent: 'plum',
      fontScale: 1.4,
      language: 'ar',
      isOnboarded: true,
      hasRemoteConsent: true,
    });
  });

  test('keeps the streak', () => {
    expect(selectStreak(app.store.getState())).toEqual({ current: 2, best: 3 });
  });

  test("keeps today's completed collections", () => {
    expect(selectCompletedCollections(app.store.getState())).toEqual(['morning']);
  });

  test('keeps the count of an unfinished card', async () => {
    await app.store.dispatch(openSession('sleep'));
    expect(getShownCard(app)).toEqual({ id: 'sleep:falaqAtBedtime', remaining: 2 });
  });

  test('keeps the location', () => {
    expect(app.store.getState().prayer).toMatchObject({
      location: {
        lat: 30.0444,
        lng: 31.2357,
        name: { en: 'Cairo', ar: 'القاهرة' },
        countryCode: 'EG',
        timeZone: 'Africa/Cairo',
        source: 'manual',
        updatedAt: 1_799_388_000_000,
      },
      acknowledgedTimeZone: 'Europe/London',
    });
  });

  test('keeps the prayer settings', () => {
    expect(app.store.getState().prayer).toMatchObject({
      settings: {
        method: 'Custom',
        asrSchool: 'hanafi',
        highLatitudeRule: 'twilightAngle',
        customAngles: { fajr: 19.5, isha: 16 },
        adjustments: { fajr: 1, sunrise: -2, dhuhr: 3, asr: -4, maghrib: 5, isha: -6 },
        isRamadanIshaEnabled: false,
        hijriOffsetDays: -1,
      },
      dismissedInvitations: ['method'],
    });
  });

  test('keeps the alert settings', () => {
    expect(app.store.getState().alerts).toMatchObject({
      prayerAlerts: { fajr: { enabled: true, sound: 'adhan' }, dhuhr: { enabled: false, sound: 'tone' } },
      reminders: { morning: { enabled: false }, sleep: { enabled: true, time: '21:45', isAfterPrayer: true } },
    });
  });

  test('keeps the reading positions', () => {
    expect(app.store.getState().quran).toMatchObject({
      position: { surah: 2, verse: 255 },
      recentPositions: [
        { surah: 36, verse: 12 },
        { surah: 18, verse: 10 },
      ],
    });
  });

  test('keeps the bookmarks', () => {
    expect(app.store.getState().quran.bookmarks).toMatchObject([
      { id: 'bookmark-1', surah: 18, verse: 1, note: "الجمعة 'Friday'", createdAt: '2027-01-08T06:00:00.000Z' },
      { id: 'bookmark-2', surah: 67, verse: 30, note: null, createdAt: '2027-01-08T06:00:00.000Z' },
    ]);
  });

  test('keeps the reader settings', () => {
    const { readerSettings } = app.store.getState().quran;
    expect(readerSettings).toMatchObject({ view: 'flowing', translation: 'pickthall', isTafsirVisible: true });
  });

  test('keeps the recitation settings', () => {
    const { settings } = app.store.getState().recitation;
    expect(settings).toMatchObject({ speed: 1.25, repeatCount: null, continuesToNextSurah: true });
  });

  test('keeps the tasbih phrase and its count', () => {
    expect(app.store.getState().tasbih).toMatchObject({
      storedPhrases: [{ id: 'phrase-1', text: 'رب اغفر لي', isPreset: false, goal: 70 }],
      selectedId: 'phrase-1',
      counter: {
        tapCount: 12,
        sessions: [
          {
            id: 'session-1',
            phraseId: 'phrase-1',
            phraseText: 'رب اغفر لي',
            count: 12,
            goal: 70,
            startedAt: 1_799_301_600_000,
            endedAt: null,
            countsByDate: { '2027-01-07': 5, '2027-01-08': 7 },
          },
        ],
      },
    });
  });

  test('keeps the chat history', async () => {
    const { messages } = await app.database.runQuery((sql) => loadChatPage(sql));
    expect(messages).toMatchObject([
      { id: 'message-1', role: 'user', text: 'Who must fast?', sources: [], createdAt: 1_799_388_000_000 },
      { id: 'message-2', role: 'assistant', text: 'The believers.', sources: ['Quran 2:183'] },
    ]);
  });

  test('keeps the memorization attempts', async () => {
    expect(await app.database.runQuery((sql) => loadRecentAttempts(sql, 10))).toMatchObject([
      {
        id: 'attempt-1',
        surah: 112,
        fromVerse: 2,
        toVerse: 2,
        score: 50,
        diff: [
          { verse: 2, index: 0, text: 'الله', status: 'correct' },
          { verse: 2, index: 1, text: 'الصمد', status: 'wrong', heard: 'أحد' },
        ],
        createdAt: 1_799_388_000_000,
      },
    ]);
  });
});
