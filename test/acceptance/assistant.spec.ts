import { expect, test, type Page } from '@playwright/test';
import type { RemoteMode } from '../standIns/fakeRemoteAI';
import { openApp, reopenApp } from './support';

const WITH_CONSENT = { preferences: { hasRemoteConsent: true } };

async function askQuestion(page: Page, question: string) {
  await page.getByTestId('assistant-question').fill(question);
  await page.getByTestId('assistant-send').click();
}

async function setRemoteMode(page: Page, mode: RemoteMode) {
  await page.evaluate((remoteMode) => globalThis.zulfaDev.remoteAI.setMode(remoteMode), mode);
}

function getRemoteCalls(page: Page) {
  return page.evaluate(() => globalThis.zulfaDev.remoteAI.getCalls());
}

test('check 9: offline, the assistant is disabled with a message', async ({ page, context }) => {
  await openApp(page, '/assistant');
  await page.getByTestId('assistant-question').fill('How do I make wudu?');

  await context.setOffline(true);

  await expect(page.getByText('You are offline. The assistant needs a connection.')).toBeVisible();
  await expect(page.getByTestId('assistant-send')).toBeDisabled();
  await expect(page.getByTestId('starter-wudu')).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByTestId('assistant-send')).toBeEnabled();
});

test('an unreachable server disables the assistant until a retry reaches it', async ({ page }) => {
  await page.route('**/health', (route) => route.abort());
  await openApp(page, '/assistant', WITH_CONSENT);
  await expect(page.getByTestId('remote-unreachable')).toBeVisible();
  await expect(page.getByTestId('starter-wudu')).toBeDisabled();

  await page.unroute('**/health');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('starter-wudu')).toBeEnabled();
});

test('a refused question disables the assistant, and a retry sends it again', async ({ page }) => {
  await openApp(page, '/assistant', WITH_CONSENT);
  await expect.poll(() => getRemoteCalls(page)).toEqual(['health']);
  await setRemoteMode(page, 'refused');
  await askQuestion(page, 'Is fasting required?');
  await expect(page.getByTestId('remote-refused')).toBeVisible();
  await expect(page.getByTestId('assistant-question')).not.toBeEditable();

  await setRemoteMode(page, 'fixed');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('chat-answer')).toBeVisible();
});

test('nothing is sent until the user consents', async ({ page }) => {
  await openApp(page, '/assistant');
  await askQuestion(page, 'I ate by mistake while fasting');
  await page.getByRole('button', { name: 'Not now' }).click();
  expect(await getRemoteCalls(page)).toEqual([]);

  await page.getByTestId('assistant-send').click();
  await page.getByRole('button', { name: 'I agree' }).click();

  await expect(page.getByTestId('chat-source').first()).toHaveText('Bukhari 1933');
  await expect(page.getByTestId('assistant-disclaimer')).toBeInViewport();
});

test('a verse is drawn in the Quran font, and its source opens the reader', async ({ page }) => {
  await openApp(page, '/assistant', WITH_CONSENT);
  await page.getByTestId('starter-verse').click();
  await expect(page.getByTestId('quoted-verse').first()).toHaveCSS('font-family', /hafs/i);

  await page.getByRole('button', { name: 'Al-Baqarah 2:255' }).click();

  await expect(page).toHaveURL(/\/quran\/2\?verse=255$/);
});

test('history survives a restart until it is cleared', async ({ page }) => {
  await openApp(page, '/assistant', WITH_CONSENT);
  await askQuestion(page, 'how do I cook kabsa');
  await expect(page.getByTestId('chat-answer')).toBeVisible();

  await reopenApp(page, '/assistant');
  await expect(page.getByTestId('chat-answer')).toContainText('No source found — consult a scholar.');

  await page.getByTestId('assistant-clear').click();
  await page.getByTestId('modal-action').click();
  await expect(page.getByTestId('starter-wudu')).toBeVisible();
});

test('after 30 s the question is kept and can be retried', async ({ page }) => {
  await openApp(page, '/assistant', { ...WITH_CONSENT, time: '2027-01-08T09:00:00+02:00' });
  await expect(page.getByTestId('assistant-question')).toBeVisible();
  await setRemoteMode(page, 'timeout');
  await askQuestion(page, 'Is fasting required?');
  await expect(page.getByTestId('assistant-waiting')).toBeVisible();

  await page.clock.fastForward(30_000);
  await expect(page.getByText('No answer came within 30 seconds.')).toBeVisible();
  await setRemoteMode(page, 'fixed');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('chat-question')).toHaveText(['Is fasting required?']);
  await expect(page.getByTestId('chat-source')).toContainText('Al-Baqarah 2:183');
  await expect(page.getByTestId('remote-badge')).toBeVisible();
});

test('a question over 500 characters is kept whole and cannot be sent', async ({ page }) => {
  await openApp(page, '/assistant', WITH_CONSENT);

  await page.getByTestId('assistant-question').fill('a'.repeat(501));

  await expect(page.getByTestId('assistant-counter')).toHaveText('501 / 500');
  await expect(page.getByText('Shorten your question to 500 characters.')).toBeVisible();
  await expect(page.getByTestId('assistant-send')).toBeDisabled();
});
