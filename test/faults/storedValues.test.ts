// Each case corrupts the fixture with one statement before the app starts.
import { loadChatPage } from '../../Database/queries/assistant';
import { loadRangeSummaries, loadRecentAttempts } from '../../Database/queries/memorization';
import { loadHistoryPage } from '../../Database/queries/tasbihHistory';
import { selectCompletedCollections, selectStreak } from '../../Redux/slices/adhkar';
import { openSession } from '../../Redux/thunks/adhkar';
import { getShownCard } from '../adhkar/support';
import { createTestServices, startTestApp } from '../support/testApp';
import { restoreFixture } from './support';

/** Starts the app on the fixture as changed by `statement`, and returns what its screens would read. */
async function loadScreenData(statement = '') {
  const services = createTestServices();
  services.scheduler.setPermission('granted');
  const fixtureSql = await restoreFixture(services);
  await fixtureSql.executeScript(statement);
  const app = await startTestApp(services);
  await app.store.dispatch(openSession('sleep'));
  const state = app.store.getState();
  return app.database.runQuery(async (sql) => ({
    preferences: state.preferences,
    card: getShownCard(app),
    completedCollections: selectCompletedCollections(state),
    streak: selectStreak(state),
    prayer: state.prayer,
    prayerAlerts: state.alerts.prayerAlerts,
    reminders: state.alerts.reminders,
    scheduleStatus: state.alerts.scheduleStatus.kind,
    ...state.quran,
    recitationSettings: state.recitation.settings,
    tasbih: { ...state.tasbih, history: await loadHistoryPage(sql) },
    messages: (await loadChatPage(sql)).messages,
    memorization: { attempts: await loadRecentAttempts(sql, 10), summaries: await loadRangeSummaries(sql, 10) },
  }));
}

type ScreenData = Awaited<ReturnType<typeof loadScreenData>>;

/** The statement, and the only field that it may change. */
const CASES: [statement: string, expectedChange: Partial<Record<keyof ScreenData, unknown>>][] = [
  ["UPDATE preferences SET font_scale = 'large'", { preferences: { fontScale: 1, theme: 'night' } }],
  [
    "UPDATE dhikr_progress SET remaining = 'two' WHERE remaining = 2",
    { card: { id: 'sleep:falaqAtBedtime', remaining: 3 } },
  ],
  ['UPDATE dhikr_progress SET remaining = 1.5 WHERE remaining = 2', { card: { remaining: 3 } }],
  ['UPDATE dhikr_progress SET remaining = 99 WHERE remaining = 2', { card: { remaining: 3 } }],
  ["INSERT INTO dhikr_progress VALUES ('2027-01-08', 'sleep:unknown', 1)", {}],
  ["INSERT INTO day_completion VALUES ('2027-01-08', 'noon', 0, 0)", {}],
  ["INSERT INTO day_completion VALUES ('someday', 'sleep', 0, 0)", {}],
  ["INSERT INTO streak_run VALUES ('2020-01-01', 'someday', 9)", {}],
  ["INSERT INTO streak_run VALUES ('2020-01-01', '2020-01-09', 'nine')", {}],
  ["UPDATE day_completion SET utc_offset_ms = 'east'", {}],
  ["UPDATE location SET time_zone = 'Mars/Olympus'", { prayer: { location: null, settings: { method: 'Custom' } } }],
  ["UPDATE location SET country_code = 'ZZ'", { prayer: { location: { lat: 30.0444, countryCode: 'ZZ' } } }],
  ["UPDATE prayer_settings SET asr_school = 'other'", { prayer: { settings: { asrSchool: null, method: 'Custom' } } }],
  [
    'UPDATE prayer_settings SET fajr_adjustment = 900',
    { prayer: { settings: { adjustments: { fajr: 0, isha: -6 } } } },
  ],
  ["UPDATE prayer_alerts SET sound = 'bell'", { prayerAlerts: { dhuhr: { enabled: false, sound: 'adhan' } } }],
  ["INSERT INTO prayer_alerts VALUES ('duha', 1, 'tone')", {}],
  ["UPDATE reminders SET time = '25:61'", { reminders: { sleep: { enabled: true, time: '22:00' } } }],
  ["UPDATE reading_position SET verse = 'last'", { position: null }],
  ['UPDATE recent_positions SET surah = 999 WHERE surah = 36', { recentPositions: [{ surah: 18, verse: 10 }] }],
  ['UPDATE bookmarks SET verse = 31 WHERE surah = 67', { bookmarks: [{ id: 'bookmark-1' }] }],
  ["UPDATE reader_settings SET view = 'scroll'", { readerSettings: { view: 'verses', translation: 'pickthall' } }],
  ['UPDATE recitation_settings SET speed = 0', { recitationSettings: { speed: 1, continuesToNextSurah: true } }],
  ['UPDATE tasbih_phrase SET is_preset = 7', {}],
  ["UPDATE tasbih_counter SET tap_count = 'twelve'", {}],
  ['UPDATE tasbih_counter SET tap_count = -1', {}],
  ["UPDATE tasbih_counter SET last_session_id = 'unknown'", { tasbih: { counter: { tapCount: 12, sessions: [] } } }],
  ["UPDATE tasbih_session SET count = 'twelve'", { tasbih: { counter: { tapCount: 12, sessions: [{ count: 12 }] } } }],
  [
    "UPDATE tasbih_daily_count SET date = '07/01/2027' WHERE count = 5",
    { tasbih: { history: [{ date: '2027-01-08', dailyCount: 7 }] } },
  ],
  ["UPDATE chat_messages SET role = 'system' WHERE role = 'assistant'", { messages: [{ id: 'message-1' }] }],
  ["UPDATE chat_messages SET sources = '{}'", { messages: [{ sources: [] }, { sources: [] }] }],
  ["UPDATE memorization_attempt SET diff = '[{'", { memorization: { attempts: [], summaries: [{ bestScore: 50 }] } }],
  ["UPDATE memorization_attempt SET diff = 'null'", { memorization: { attempts: [], summaries: [{ bestScore: 50 }] } }],
  ['UPDATE memorization_attempt SET surah = 999', { memorization: { attempts: [], summaries: [] } }],
];

test.each(CASES)('the app starts with all other data after %s', async (statement, expectedChange) => {
  const intactData = await loadScreenData();
  expect(await loadScreenData(statement)).toMatchObject({ ...intactData, ...expectedChange });
});
