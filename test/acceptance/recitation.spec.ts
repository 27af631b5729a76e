// Recitation through the real player and HTTP adapter, with the stand-in host's tones.
import { expect, test, type Page } from '@playwright/test';
import { dispatchAction, openApp, reopenApp } from './support';

const DOUBLE_SPEED = { type: 'recitation/recitationSettingsChanged', payload: { speed: 2 } };

/** Records which verse is highlighted each time that an audio file plays to its end. */
async function recordRecitedVerses(page: Page): Promise<string[]> {
  const recitedVerses: string[] = [];
  await page.exposeFunction('recordVerse', (testId: string) => recitedVerses.push(testId));
  await page.addInitScript(`
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        let isRecorded = false;
        this.addEventListener('timeupdate', () => {
          if (!this.ended || isRecorded) return;
          isRecorded = true;
          recordVerse(document.querySelector('[data-testid^="verse-"][aria-current="true"]')?.dataset.testid);
        });
      }
    };
  `);
  return recitedVerses;
}

test('check 7: each verse of surah 1 is highlighted as recited, and Continue points to the last', async ({ page }) => {
  const recitedVerses = await recordRecitedVerses(page);
  await openApp(page, '/quran/1');
  await dispatchAction(page, DOUBLE_SPEED);
  await page.getByTestId('player-toggle').click();
  await expect
    .poll(() => recitedVerses, { timeout: 40_000 })
    .toEqual([1, 2, 3, 4, 5, 6, 7].map((verse) => `verse-1-${verse}`));

  await reopenApp(page, '/');
  await expect(page.getByTestId('continue-quran')).toContainText('Al-Fatihah, verse 7');
});

test('audio resumes from the saved verse after a restart', async ({ page }) => {
  const recitedVerses = await recordRecitedVerses(page);
  await openApp(page, '/');
  await dispatchAction(page, { type: 'quran/readingPositionChanged', payload: { surah: 112, verse: 4 } });
  await reopenApp(page, '/quran/112');
  await page.getByTestId('player-toggle').click();
  await expect.poll(() => recitedVerses).toEqual(['verse-112-4']);
});

test('a range repeats the chosen number of times', async ({ page }) => {
  const recitedVerses = await recordRecitedVerses(page);
  await openApp(page, '/quran/112');
  await dispatchAction(page, DOUBLE_SPEED);
  await page.getByTestId('player-repeat').click();
  await page.getByRole('radio', { name: 'Range' }).click();
  await page.getByLabel('From verse', { exact: true }).fill('٢');
  await page.getByLabel('To verse', { exact: true }).fill('3');
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await page.getByTestId('modal-action').click();

  await expect.poll(() => recitedVerses.length).toBeGreaterThan(0);
  await expect(page.getByTestId('player-toggle')).toHaveAccessibleName('Play');
  expect(recitedVerses).toEqual(['verse-112-2', 'verse-112-3', 'verse-112-2', 'verse-112-3']);
});

test('a downloaded surah plays offline', async ({ page, context }) => {
  const recitedVerses = await recordRecitedVerses(page);
  await openApp(page, '/quran/112?verse=4');
  await page.getByRole('button', { name: 'Download Al-Ikhlas' }).click();
  await expect(page.getByTestId('download-112')).toHaveAccessibleName(/plays offline/);
  await context.setOffline(true);
  await page.getByTestId('player-toggle').click();
  await expect.poll(() => recitedVerses).toEqual(['verse-112-4']);
});

test('an uncached surah needs a connection, and plays on retry', async ({ page, context }) => {
  const recitedVerses = await recordRecitedVerses(page);
  await openApp(page, '/quran/112?verse=4');
  await expect(page.getByTestId('verse-112-4')).toBeVisible();
  await context.setOffline(true);
  await page.getByTestId('player-toggle').click();
  const player = page.getByTestId('docked-player');
  await expect(player.getByText('Audio needs a connection.')).toBeVisible();

  await context.setOffline(false);
  await player.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => recitedVerses).toEqual(['verse-112-4']);
});

test('recitation carries on in the mini player on another tab', async ({ page }) => {
  await openApp(page, '/more');
  await dispatchAction(page, { type: 'recitation/recitationRequested', payload: { surah: 2, verse: 9 } });
  await expect(page.getByTestId('mini-player')).toContainText(/Al-Baqarah, verse \d\d/);
});

test('Storage downloads a surah and deletes it', async ({ page }) => {
  await openApp(page, '/storage');
  await page.getByRole('button', { name: 'Choose surahs' }).click();
  await page.getByRole('button', { name: 'Download Al-Fatihah' }).click();
  await expect(page.getByTestId('storage-1')).toContainText('Plays offline · 0.1 MB');
  await page.getByRole('button', { name: 'Delete the audio of Al-Fatihah' }).click();
  await page.getByTestId('modal-action').click();
  await expect(page.getByTestId('storage-total')).toHaveText('0 MB');
});
