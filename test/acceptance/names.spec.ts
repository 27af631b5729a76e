// The list of the 99 Names and a Name's detail page.
import { expect, test } from '@playwright/test';
import { openApp } from './support';

test('a Name found by search opens its verse in the reader', async ({ page }) => {
  await openApp(page, '/names');
  await page.getByTestId('names-search').fill('wadood');
  await page.getByTestId('name-48').click();
  await page.getByTestId('name-verse').click();
  await expect(page.getByTestId('verse-85-14')).toBeInViewport();
});

test('Next moves to the last Name and is then disabled', async ({ page }) => {
  await openApp(page, '/names/98');
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByTestId('name-transliteration')).toHaveText('As-Sabur');
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});
