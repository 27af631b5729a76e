import { expect, test } from '@playwright/test';
import { dispatchAction, openApp, reopenApp } from './support';

test('the language switches live, with the layout direction', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  expect((await page.getByTestId('back').boundingBox()).x).toBeGreaterThan(300);
});

test('the font scale applies to verses and survives a restart', async ({ page }) => {
  await openApp(page, '/settings', { preferences: { fontScale: 1.9 } });
  await page.getByRole('button', { name: 'Larger text' }).click();
  await reopenApp(page, '/settings');
  await expect(page.getByTestId('verse-preview')).toHaveCSS('font-size', '54px');
});

test('in Arabic the font slider has its maximum on the left', async ({ page }) => {
  await openApp(page, '/settings', { preferences: { language: 'ar' } });
  await page.getByRole('slider').click({ position: { x: 2, y: 20 } });
  await expect(page.getByText('٢٠٠٪')).toBeVisible();
});

test('a failed write is shown and the screen returns to the stored value', async ({ page }) => {
  await openApp(page, '/settings');
  await page.evaluate(() => globalThis.zulfaDev.sqlFile.setDiskFull(true));
  await page.getByRole('radio', { name: 'Night' }).click();
  await expect(page.getByTestId('toast')).toContainText('could not be saved');
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('erasing all data returns to onboarding and cancels every alert', async ({ page }) => {
  const countPendingAlerts = () => page.evaluate(async () => (await globalThis.zulfaDev.scheduler.pending()).length);
  await openApp(page, '/settings');
  await expect.poll(countPendingAlerts).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Erase all data' }).click();
  await page.getByTestId('modal-action').click();
  await expect(page.getByTestId('onboarding-next')).toBeVisible();
  await expect.poll(countPendingAlerts).toBe(0);
});

test('a second tab says why it cannot open the data, and opens it once the first is closed', async ({
  page,
  context,
}) => {
  await openApp(page, '/');
  await expect(page.getByTestId('nav-today')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByTestId('database-error')).toContainText('another tab');
  await page.close();
  await secondPage.getByRole('button', { name: 'Try again' }).click();
  await expect(secondPage.getByTestId('nav-today')).toBeVisible();
});

test('an unknown link offers a way home', async ({ page }) => {
  await openApp(page, '/no/such/page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('nav-today')).toHaveAttribute('aria-selected', 'true');
});

test('a screen that throws offers a way home', async ({ page }) => {
  await openApp(page, '/more');
  await page.evaluate(() => {
    globalThis.zulfaDev.device.keepScreenAwake = () => {
      throw new Error('keepScreenAwake failed');
    };
  });
  await page.getByTestId('more-tasbih').click();
  await page.getByTestId('screen-error').getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('nav-today')).toHaveAttribute('aria-selected', 'true');
});

test('a mini player that throws leaves the tabs usable', async ({ page }) => {
  await openApp(page, '/more');
  await expect(page.getByTestId('more-tasbih')).toBeVisible();

  // The mini player's label throws for a surah that does not exist.
  await dispatchAction(page, { type: 'recitation/recitationRequested', payload: { surah: 999, verse: 2 } });

  await expect(page.getByTestId('toast')).toHaveText('This verse could not be played.');
  await page.getByTestId('nav-adhkar').click();
  await expect(page.getByTestId('collection-morning')).toBeVisible();
});

test('a toast appears above an open modal', async ({ page }) => {
  await openApp(page, '/quran/1');
  await page.getByTestId('reader-options').click();
  await page.evaluate(() => globalThis.zulfaDev.sqlFile.setDiskFull(true));

  await page.getByRole('radio', { name: 'Pickthall' }).click();

  await expect(page.getByRole('dialog').getByTestId('toast')).toBeInViewport();
});

test('a toast stays when the modal that showed it closes', async ({ page }) => {
  const bookmark = { id: 'bookmark', surah: 2, verse: 255, note: null, createdAt: '2027-01-08T09:00:00.000Z' };
  await openApp(page, '/quran');
  await dispatchAction(page, { type: 'quran/bookmarkSaved', payload: bookmark });
  await page.getByTestId('tab-bookmarks').click();
  await page.getByRole('button', { name: 'Edit the note on Al-Baqarah, verse 255' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Delete bookmark' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('toast')).toContainText('Bookmark deleted');
});
