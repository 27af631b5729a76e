import { expect, test, type Page } from '@playwright/test';
import { openApp, reopenApp } from './support';

const IKHLAS_PATH = '/memorize?surah=112&from=1&to=4';

/** Opens `path` with the stand-ins of the server and the microphone. */
async function openWithStandIns(page: Page, path = IKHLAS_PATH) {
  await openApp(page, path);
  await expect(page.getByTestId('memorize-record')).toBeVisible();
  await page.evaluate(() => {
    zulfaDev.remoteAI.setMode('fixed');
    zulfaDev.recorder.setMode('simulated');
  });
}

async function consentAndRecord(page: Page) {
  await page.getByTestId('memorize-record').click();
  await page.getByTestId('modal-action').click();
}

async function recordAndStop(page: Page) {
  await consentAndRecord(page);
  await page.getByTestId('memorize-stop').click();
}

test('check 11: an omitted word of 112:1-4 shows as missing, and the score is below 100', async ({ page }) => {
  await openWithStandIns(page);
  await recordAndStop(page);

  await expect(page.getByTestId('word-missing')).toHaveText(['يَكُن']);
  await expect(page.getByText('يَكُن', { exact: true })).toHaveCSS('text-decoration-line', 'line-through');
  await expect(page.getByTestId('word-correct')).toHaveCount(14);
  await expect(page.getByTestId('memorize-score')).toHaveText('93%');
});

test('a missed word appears in the history, and opens its verse', async ({ page }) => {
  await openWithStandIns(page);
  await recordAndStop(page);
  await expect(page.getByTestId('memorize-score')).toBeVisible();
  await reopenApp(page, '/memorize/history');

  await expect(page.getByTestId('range-112:1-4')).toContainText('93%');
  await page.getByTestId('tab-missedWords').click();
  await page.getByTestId('missed-word').click();
  await expect(page).toHaveURL(/surah=112&from=4&to=4/);
});

test('leaving the screen releases the microphone', async ({ page }) => {
  await openWithStandIns(page);
  await consentAndRecord(page);
  await expect(page.getByTestId('memorize-stop')).toBeEnabled();
  await page.getByTestId('back').click();

  await expect.poll(() => page.evaluate(() => zulfaDev.recorder.isRecording())).toBe(false);
});

test('a retry after a timeout scores the same recording', async ({ page }) => {
  await openWithStandIns(page);
  await page.evaluate(() => {
    zulfaDev.remoteAI.setMode('timeout');
    zulfaDev.remoteAI.setTimeoutMs(1);
  });
  await recordAndStop(page);
  await expect(page.getByTestId('memorize-failure-timeout')).toBeVisible();
  await page.evaluate(() => zulfaDev.remoteAI.setMode('fixed'));
  await page.getByTestId('memorize-resend').click();

  await expect(page.getByTestId('memorize-score')).toHaveText('93%');
});

test('a refused microphone shows a settings link', async ({ page }) => {
  await openWithStandIns(page);
  await page.evaluate(() => zulfaDev.recorder.setMode('denied'));
  await consentAndRecord(page);

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('offline, recording is disabled and practice still reveals one word a tap', async ({ page }) => {
  await openWithStandIns(page);
  await page.evaluate(() => zulfaDev.network.setOnline(false));
  await expect(page.getByTestId('remote-offline')).toBeVisible();
  await expect(page.getByTestId('memorize-record')).toBeDisabled();

  await page.getByTestId('memorize-practice').click();
  await page.getByTestId('word-hidden').last().click();
  await page.getByTestId('practice-next').click();
  await expect(page.getByTestId('word-revealed')).toHaveCount(2);
});

test('a range that will not fit 120 s shows a warning that can shorten it', async ({ page }) => {
  await openWithStandIns(page, '/memorize?surah=2&from=1&to=50');
  await page.getByTestId('memorize-too-long').getByRole('button').click();

  await expect(page.getByTestId('memorize-too-long')).toBeHidden();
});
