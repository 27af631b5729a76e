// Writes test/fixtures/schema-N.sql: a dump of a database that the current code has filled, for later releases to open.
// Run `npx tsx dev/writeReleaseFixture.ts` once for each new schema version. It never overwrites a dump.
import { writeFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '../Database/migrations';
import { openDatabase } from '../Database/openDatabase';
import { saveCompletion, saveProgress } from '../Database/queries/adhkar';
import { savePrayerAlert, saveReminder } from '../Database/queries/alerts';
import { saveChatMessages } from '../Database/queries/assistant';
import { saveAttempt } from '../Database/queries/memorization';
import { saveLocation, savePrayerSettings } from '../Database/queries/prayer';
import { savePreferences } from '../Database/queries/preferences';
import { saveBookmark, saveReaderSettings, saveReadingPosition, saveRecentPositions } from '../Database/queries/quran';
import { saveRecitationSettings } from '../Database/queries/recitation';
import { saveCounter, savePhrase } from '../Database/queries/tasbih';
import { DAY_MS } from '../Rules/dates';
import type { PrayerSettings } from '../Rules/prayer/types';
import type { Sql } from '../Services/Sql';
import { CAIRO } from '../test/prayer/locations';
import { createMemorySqlFile } from '../test/standIns/memorySqlFile';

const ISO_TIMESTAMP = '2027-01-08T06:00:00.000Z';
const TIMESTAMP = Date.parse(ISO_TIMESTAMP);

const PRAYER_SETTINGS: PrayerSettings = {
  method: 'Custom',
  asrSchool: 'hanafi',
  highLatitudeRule: 'twilightAngle',
  customAngles: { fajr: 19.5, isha: 16 },
  adjustments: { fajr: 1, sunrise: -2, dhuhr: 3, asr: -4, maghrib: 5, isha: -6 },
  isRamadanIshaEnabled: false,
  hijriOffsetDays: -1,
};

async function writeSettings(sql: Sql): Promise<void> {
  await savePreferences(sql, {
    theme: 'night',
    accent: 'plum',
    fontScale: 1.4,
    language: 'ar',
    isOnboarded: true,
    hasRemoteConsent: true,
  });
  await saveLocation(sql, { ...CAIRO, updatedAt: TIMESTAMP }, 'Europe/London');
  await savePrayerSettings(sql, PRAYER_SETTINGS, ['method']);
  await savePrayerAlert(sql, 'dhuhr', { enabled: false, sound: 'tone' });
  await saveReminder(sql, 'sleep', { enabled: true, time: '21:45', isAfterPrayer: true });
  await saveReaderSettings(sql, { view: 'flowing', translation: 'pickthall', isTafsirVisible: true });
  await saveRecitationSettings(sql, { speed: 1.25, repeatCount: null, continuesToNextSurah: true });
}

async function writeAdhkar(sql: Sql): Promise<void> {
  for (const date of ['2026-12-01', '2026-12-02', '2026-12-03', '2027-01-07', '2027-01-08']) {
    await saveCompletion(sql, { date, collection: 'morning', timeZone: CAIRO.timeZone }, Date.parse(date));
  }
  await saveProgress(sql, { date: '2027-01-08', itemId: 'sleep:ikhlasAtBedtime', remaining: 0 });
  await saveProgress(sql, { date: '2027-01-08', itemId: 'sleep:falaqAtBedtime', remaining: 2 });
}

async function writeQuran(sql: Sql): Promise<void> {
  await saveReadingPosition(sql, { surah: 2, verse: 255 }, ISO_TIMESTAMP);
  await saveRecentPositions(sql, [
    { surah: 36, verse: 12 },
    { surah: 18, verse: 10 },
  ]);
  await saveBookmark(sql, { id: 'bookmark-1', surah: 18, verse: 1, note: "الجمعة 'Friday'", createdAt: ISO_TIMESTAMP });
  await saveBookmark(sql, { id: 'bookmark-2', surah: 67, verse: 30, note: null, createdAt: ISO_TIMESTAMP });
}

async function writeTasbih(sql: Sql): Promise<void> {
  const phrase = { id: 'phrase-1', text: 'رب اغفر لي', isPreset: false, goal: 70 };
  const session = {
    id: 'session-1',
    phraseId: phrase.id,
    phraseText: phrase.text,
    count: 12,
    goal: phrase.goal,
    startedAt: TIMESTAMP - DAY_MS,
    endedAt: null,
    countsByDate: { '2027-01-07': 5, '2027-01-08': 7 },
  };
  await savePhrase(sql, phrase);
  await saveCounter(sql, phrase.id, { tapCount: session.count, sessions: [session] });
}

async function writeChatAndAttempt(sql: Sql): Promise<void> {
  await saveChatMessages(sql, [
    { id: 'message-1', role: 'user', text: 'Who must fast?', sources: [], createdAt: TIMESTAMP },
    { id: 'message-2', role: 'assistant', text: 'The believers.', sources: ['Quran 2:183'], createdAt: TIMESTAMP },
  ]);
  await saveAttempt(sql, {
    id: 'attempt-1',
    surah: 112,
    fromVerse: 2,
    toVerse: 2,
    score: 50,
    diff: [
      { verse: 2, index: 0, text: 'الله', status: 'correct' },
      { verse: 2, index: 1, text: 'الصمد', status: 'wrong', heard: 'أحد' },
    ],
    createdAt: TIMESTAMP,
  });
}

async function dumpRows(sql: Sql, table: string): Promise<string[]> {
  const columns = await sql.getRows<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table]);
  const quotedColumns = columns.map(({ name }) => `quote("${name}")`).join(', ');
  const rows = await sql.getRows<Record<string, string>>(`SELECT ${quotedColumns} FROM ${table}`);
  return rows.map((row) => `INSERT INTO ${table} VALUES (${Object.values(row).join(', ')})`);
}

async function dumpDatabase(sql: Sql): Promise<string> {
  // Tables come first, so that no trigger runs while the dump is restored.
  const schemaObjects = await sql.getRows<{ type: string; name: string; sql: string }>(
    "SELECT type, name, sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY type <> 'table', rowid",
  );
  const statements = [`PRAGMA user_version = ${SCHEMA_VERSION}`];
  for (const schemaObject of schemaObjects) {
    statements.push(schemaObject.sql);
    if (schemaObject.type === 'table') statements.push(...(await dumpRows(sql, schemaObject.name)));
  }
  return `-- Written by dev/writeReleaseFixture.ts. Never edit the dump of a released version.\n${statements.join(';\n')};\n`;
}

async function writeFixture(): Promise<void> {
  const database = await openDatabase(createMemorySqlFile());
  for (const writeRows of [writeSettings, writeAdhkar, writeQuran, writeTasbih, writeChatAndAttempt]) {
    await database.runTransaction(writeRows);
  }
  const outputPath = `test/fixtures/schema-${SCHEMA_VERSION}.sql`;
  writeFileSync(outputPath, await database.runQuery(dumpDatabase), { flag: 'wx' });
  console.log(`Wrote ${outputPath}.`);
}

void writeFixture();
