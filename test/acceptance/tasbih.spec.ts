import { expect, test, type Page } from '@playwright/test';
import { openApp, reopenApp } from './support';

async function tapCounter(page: Page, tapCount: number) {
  await page.getByTestId('tasbih-tap').click({ clickCount: tapCount });
}

async function submitGoal(page: Page, goalInput: string) {
  await page.getByTestId('tasbih-goal').click();
  await page.getByTestId('tasbih-goal-input').fill(goalInput);
  await page.getByTestId('modal-action').click();
}

test.beforeEach(({ page }) => openApp(page, '/tasbih'));

test('check 10: the 33rd tap shows the goal as reached and saves the session', async ({ page }) => {
  await tapCounter(page, 32);
  await expect(page.getByTestId('tasbih-tap')).toHaveAccessibleName('32 of 33');

  await tapCounter(page, 1);

  await expect(page.getByText('Goal reached')).toBeVisible();
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('tasbih-session')).toContainText('Goal of 33 reached');
});

test('57 taps are still there after the app is reopened', async ({ page }) => {
  await tapCounter(page, 57);

  await reopenApp(page, '/tasbih');

  await expect(page.getByTestId('tasbih-count')).toHaveText('57');
});

test('a goal can be typed in Arabic-Indic digits', async ({ page }) => {
  await submitGoal(page, '١٠٠');

  await expect(page.getByTestId('tasbih-goal')).toContainText('Goal 100');
});

test('a goal out of range gets a message that names the range', async ({ page }) => {
  await submitGoal(page, '10001');

  await expect(page.getByText('Enter a whole number from 1 to 10,000.')).toBeVisible();
});

test('history outlives a deleted custom phrase', async ({ page }) => {
  await page.getByTestId('tasbih-phrase').click();
  await page.getByTestId('tasbih-add').click();
  await page.getByTestId('tasbih-phrase-input').fill('رب اغفر لي');
  await page.getByTestId('modal-action').click();
  await tapCounter(page, 3);

  await page.getByTestId('tasbih-phrase').click();
  await page.getByRole('button', { name: 'Edit رب اغفر لي' }).click();
  await page.getByRole('button', { name: 'Delete phrase' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByTestId('modal-close').click();

  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('tasbih-session')).toContainText('رب اغفر لي');
});
