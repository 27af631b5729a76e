// The Quran index, reader, bookmarks and resume, in a browser.
import { expect, test, type Page } from '@playwright/test';
import { dispatchAction, openApp, reopenApp } from './support';

const VIEWS = ['verses', 'flowing'] as const;

function setReadingPosition(page: Page, surah: number, verse: number) {
  return dispatchAction(page, { type: 'quran/readingPositionChanged', payload: { surah, verse } });
}

function setReaderView(page: Page, view: (typeof VIEWS)[number]) {
  return dispatchAction(page, { type: 'quran/readerSettingsChanged', payload: { view } });
}

function getReadingPosition(page: Page) {
  return page.evaluate(async () => (await globalThis.zulfaDev.getApp()).store.getState().quran.position);
}

async function lookUpVerse(page: Page, surah: number, verse: number) {
  await page.getByTestId('quran-search').fill(`${surah}:${verse}`);
  await page.getByTestId(`result-${surah}-${verse}`).click();
  await expect(page.getByTestId(`verse-${surah}-${verse}`)).toBeInViewport();
}

async function scrollUntilSaved(page: Page, surah: number, minVerse: number) {
  await page.getByTestId('verse-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    const position = await getReadingPosition(page);
    expect(position?.surah).toBe(surah);
    expect(position?.verse).toBeGreaterThanOrEqual(minVerse);
  }).toPass({ intervals: [100], timeout: 15_000 });
}

test('check 8: a bookmark on 2:255 appears under Bookmarks, and deleting it removes it', async ({ page }) => {
  await openApp(page, '/quran/2?verse=255');
  await page.getByTestId('verse-2-255').hover();
  await page.mouse.down();
  await expect(page.getByTestId('action-bar')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();

  await reopenApp(page, '/quran');
  await page.getByTestId('tab-bookmarks').click();
  await expect(page.getByTestId('bookmark-2-255')).toContainText('Al-Baqarah, verse 255');
  await page.getByRole('button', { name: 'Delete bookmark' }).click();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
});

test('undo restores a deleted bookmark with its note', async ({ page }) => {
  await openApp(page, '/quran');
  await lookUpVerse(page, 112, 2);
  await page.getByTestId('verse-112-2').press('Enter');
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await page.getByRole('button', { name: 'Edit bookmark' }).click();
  await page.getByTestId('bookmark-note').fill('After Fajr');
  await page.getByTestId('modal-action').click();
  await page.getByTestId('back').click();
  await page.getByTestId('tab-bookmarks').click();

  await page.getByRole('button', { name: 'Delete bookmark' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('bookmark-112-2')).toContainText('After Fajr');
});

test('check 9: the Quran text opens offline', async ({ page }) => {
  await openApp(page, '/quran');
  await page.getByTestId('surah-2').waitFor();
  await page.evaluate(() => globalThis.zulfaDev.network.setOnline(false));
  await page.getByTestId('surah-2').click();
  await expect(page.getByTestId('verse-2-2')).toContainText('This is the Book');
});

test('an Arabic phrase lists its verses', async ({ page }) => {
  await openApp(page, '/quran');
  await page.getByTestId('quran-search').fill('آمنوا بالله ورسوله');
  await expect(page.getByTestId('result-4-136')).toBeVisible();
  await expect(page.getByTestId('result-57-7')).toBeVisible();
});

test('a link to a missing verse gives the verse count and opens the surah', async ({ page }) => {
  await openApp(page, '/quran/2?verse=999');
  await expect(page.getByTestId('invalid-reference')).toContainText('Al-Baqarah has 286 verses.');
  await page.getByRole('button', { name: 'Open Al-Baqarah' }).click();
  await expect(page.getByTestId('verse-2-1')).toBeInViewport();
});

test('a look-up does not move the reading position', async ({ page }) => {
  await openApp(page, '/quran');
  await setReadingPosition(page, 5, 20);
  await lookUpVerse(page, 2, 255);
  await reopenApp(page, '/');
  await expect(page.getByTestId('continue-quran')).toContainText("Al-Ma'idah, verse 20");
});

for (const view of VIEWS) {
  test(`${view} view: reading on from a look-up keeps the former position one tap away`, async ({ page }) => {
    await openApp(page, '/quran');
    await setReaderView(page, view);
    await setReadingPosition(page, 5, 20);
    await lookUpVerse(page, 2, 255);
    await scrollUntilSaved(page, 2, 256);

    await page.getByTestId('back').click();
    await page.getByTestId('tab-surahs').click();
    await page.getByTestId('recent-5-20').click();
    await expect(page.getByTestId('verse-5-20')).toBeInViewport({ ratio: 0.9 });
  });
}

test('the last verse of a surah is saved by scrolling and resumes', async ({ page }) => {
  await openApp(page, '/quran/67?verse=25');
  await scrollUntilSaved(page, 67, 30);
  await reopenApp(page, '/');
  await page.getByTestId('continue-quran').click();
  await expect(page.getByTestId('verse-67-30')).toBeInViewport({ ratio: 0.9 });
});

test('changing the font scale, theme, language or view keeps the verse in view', async ({ page }) => {
  await openApp(page, '/quran/4?verse=27');
  const verse = page.getByTestId('verse-4-27');
  await expect(verse).toBeInViewport();
  for (const payload of [{ fontScale: 2 }, { theme: 'night' }, { language: 'ar' }]) {
    await dispatchAction(page, { type: 'preferences/preferencesChanged', payload });
    await expect(verse).toBeInViewport({ ratio: 0.4 });
  }
  await setReaderView(page, 'flowing');
  await expect(verse).toBeInViewport({ ratio: 0.4 });
});

test('opening and closing the reader ten times does not move the reading position', async ({ page }) => {
  await openApp(page, '/');
  await setReadingPosition(page, 2, 255);
  for (let count = 0; count < 10; count++) {
    await page.getByTestId('continue-quran').click();
    await expect(page.getByTestId('verse-2-255')).toBeInViewport({ ratio: 0.5 });
    await page.getByTestId('back').click();
  }
  expect(await getReadingPosition(page)).toEqual({ surah: 2, verse: 255 });
});

test('returning from "Memorize from here" shows the same verse', async ({ page }) => {
  await openApp(page, '/quran/2?verse=150');
  await page.getByTestId('verse-2-150').click();
  await page.getByRole('button', { name: 'Memorize from here' }).click();
  await expect(page).toHaveURL(/memorize\?surah=2&from=150/);
  await page.goBack();
  await expect(page.getByTestId('verse-2-150')).toBeInViewport({ ratio: 0.5 });
});

test('the reader follows the recitation into the next surah', async ({ page }) => {
  await openApp(page, '/quran/77?verse=50');
  await dispatchAction(page, { type: 'recitation/recitationSettingsChanged', payload: { continuesToNextSurah: true } });
  await page.getByTestId('verse-77-50').click();
  await page.getByRole('button', { name: 'Play from here' }).click();
  await expect(page.getByTestId('verse-78-1')).toHaveAttribute('aria-current', 'true');
});

test('a verse among much longer ones opens in view at the largest font', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 720 });

  await openApp(page, '/quran/4?verse=27', { preferences: { fontScale: 2 } });

  await expect(page.getByTestId('verse-4-27')).toBeInViewport();
});
