// Every screen of the app with its tabs and modals, and the function that visits them.
import { expect, test, type Page } from '@playwright/test';
import { waitForWrites } from './support';

export interface TourScreen {
  path: string;
  /** The testIDs that must each be visible exactly once when `path` has loaded. */
  testIds: string[];
  /** Further states of the screen, in order. `click` and `expected` are testIDs. */
  states?: { click: string[]; expected: string }[];
}

const PRAYER_TIME_TEST_IDS = ['time-fajr', 'time-sunrise', 'time-dhuhr', 'time-asr', 'time-maghrib', 'time-isha'];

export const ONBOARDING_SCREEN: TourScreen = {
  path: '/',
  testIds: ['onboarding-next'],
  states: [
    { click: ['onboarding-city'], expected: 'city-search' },
    { click: ['onboarding-next'], expected: 'onboarding-skip' },
    { click: ['onboarding-skip'], expected: 'set-location' },
  ],
};

export const SCREENS_BY_AREA: Record<string, TourScreen[]> = {
  'Home and adhkar': [
    { path: '/', testIds: ['next-prayer', 'streak-current', 'continue-quran'] },
    { path: '/adhkar', testIds: ['collection-morning'] },
    {
      path: '/adhkar/morning',
      testIds: ['dhikr-card', 'dhikr-remaining'],
      states: [{ click: ['dhikr-overview'], expected: 'overview-1' }],
    },
    {
      path: '/reminders',
      testIds: ['reminder-morning'],
      states: [{ click: ['reminder-morning-enabled', 'reminder-morning-time'], expected: 'time-picker-hour' }],
    },
  ],
  Quran: [
    {
      path: '/quran',
      testIds: ['quran-search', 'surah-2'],
      states: [
        { click: ['tab-juz'], expected: 'juz-1' },
        { click: ['tab-bookmarks'], expected: 'empty-state' },
      ],
    },
    {
      path: '/quran/2?verse=255',
      testIds: ['verse-2-255', 'player-toggle'],
      states: [
        { click: ['reader-options'], expected: 'modal-close' },
        { click: ['modal-close', 'player-repeat'], expected: 'modal-action' },
      ],
    },
    {
      path: '/memorize?surah=112&from=1&to=4',
      testIds: ['memorize-verse-4'],
      states: [{ click: ['memorize-practice'], expected: 'practice-next' }],
    },
    { path: '/memorize/history', testIds: ['empty-state'] },
  ],
  prayer: [
    {
      path: '/prayer',
      testIds: PRAYER_TIME_TEST_IDS,
      states: [
        { click: ['alert-asr'], expected: 'alert-enabled' },
        { click: ['modal-close', 'tab-month'], expected: 'next-month' },
      ],
    },
    { path: '/prayer/qibla', testIds: ['qibla-bearing'] },
    {
      path: '/settings/prayer',
      testIds: ['method-select'],
      states: [{ click: ['asr-select'], expected: 'option-hanafi' }],
    },
    { path: '/settings/prayer/adjustments', testIds: ['adjustment-fajr'] },
    { path: '/location', testIds: ['city-search'] },
  ],
  'tasbih, Names and assistant': [
    {
      path: '/tasbih',
      testIds: ['tasbih-tap', 'tasbih-count'],
      states: [
        { click: ['tasbih-phrase'], expected: 'tasbih-add' },
        { click: ['modal-close', 'tasbih-tap', 'tab-history'], expected: 'tasbih-chart' },
      ],
    },
    { path: '/names', testIds: ['name-2'], states: [{ click: ['name-2'], expected: 'name-verse' }] },
    {
      path: '/assistant',
      testIds: ['assistant-question'],
      states: [{ click: ['starter-wudu'], expected: 'modal-action' }],
    },
  ],
  'More and settings': [
    { path: '/more', testIds: ['more-settings'] },
    { path: '/settings', testIds: ['verse-preview'] },
    { path: '/storage', testIds: ['empty-state'], states: [{ click: ['tab-all'], expected: 'storage-1' }] },
    { path: '/privacy', testIds: ['privacy-device'] },
    { path: '/about', testIds: ['about-notice'] },
    { path: '/no/such/page', testIds: ['empty-state'] },
  ],
};

// Screens beneath the top one stay mounted, so a testID is unique only among the visible elements.
function getVisibleByTestId(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Opens `screen` by its path, and calls `inspectState` in each of its states. */
export async function visitScreen(page: Page, screen: TourScreen, inspectState?: (page: Page) => Promise<void>) {
  await test.step(screen.path, async () => {
    await page.goto(screen.path);
    for (const testId of screen.testIds) await expect(getVisibleByTestId(page, testId)).toHaveCount(1);
    await inspectState?.(page);
  });
  for (const { click, expected } of screen.states ?? []) {
    await test.step(`${screen.path} after ${click.join(', ')}`, async () => {
      for (const testId of click) await getVisibleByTestId(page, testId).click();
      await expect(getVisibleByTestId(page, expected)).toHaveCount(1);
      await inspectState?.(page);
    });
  }
  await waitForWrites(page);
}
