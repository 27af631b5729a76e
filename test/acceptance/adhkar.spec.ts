import { expect, test, type Page } from '@playwright/test';
import { CARDS } from '../../Content/Adhkar/cards';
import { openApp, reopenApp } from './support';

const EVENING_TIME = '2027-01-08T18:00:00+02:00';

/** `dates` must be consecutive and in ascending order. */
async function storeCompletedDays(page: Page, dates: string[]) {
  await page.evaluate(async (completedDates) => {
    const { database } = await globalThis.zulfaDev.getApp();
    await database.runTransaction(async (sql) => {
      for (const date of completedDates) {
        await sql.runStatement("INSERT INTO day_completion VALUES (?, 'morning', 0, 0)", [date]);
      }
      await sql.runStatement('INSERT INTO streak_run SELECT min(date), max(date), count(*) FROM day_completion');
    });
  }, dates);
}

async function selectCard(page: Page, order: number) {
  await page.getByTestId('dhikr-overview').click();
  await page.getByTestId(`overview-${order}`).click();
  await expect(page.getByTestId('dhikr-position')).toContainText(`${order} of`);
}

/** Taps the centre of the card without Playwright's checks between taps. */
async function tapCard(page: Page, tapCount: number) {
  await page.getByTestId('dhikr-card').click({ clickCount: tapCount });
}

/** Stops the page's timers, so that a finished card stays on screen until the clock is resumed. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt('2027-01-08T18:10:00+02:00');
}

test('check 3: three taps on a repeat-3 card reach zero, vibrate and show the next card', async ({ page }) => {
  await openApp(page, '/adhkar/morning', { time: EVENING_TIME });
  await selectCard(page, 14);
  await expect(page.getByTestId('dhikr-remaining')).toHaveText('3');
  await pauseClock(page);

  await tapCard(page, 3);

  await expect(page.getByTestId('dhikr-remaining')).toHaveText('0');
  expect(await page.evaluate(() => globalThis.zulfaDev.haptics.vibrations)).toEqual(['tick', 'tick', 'success']);
  await page.clock.resume();
  await expect(page.getByTestId('dhikr-position')).toHaveText('15 of 25');
});

test('check 4: finishing the evening adhkar raises a streak of 2 to 3', async ({ page }) => {
  await openApp(page, '/', { time: EVENING_TIME });
  await storeCompletedDays(page, ['2027-01-06', '2027-01-07']);
  await reopenApp(page, '/');
  await expect(page.getByTestId('streak-current')).toHaveText('2-day streak');

  await page.getByTestId('ring-evening').click();
  for (const { order, repeat } of CARDS.evening) {
    await expect(page.getByTestId('dhikr-position')).toHaveText(`${order} of 22`);
    await tapCard(page, repeat);
    await page.clock.fastForward(1000);
  }
  await page.getByTestId('dhikr-done').click();

  await expect(page.getByTestId('streak-current')).toHaveText('3-day streak');
  await reopenApp(page, '/');
  await expect(page.getByTestId('streak-current')).toHaveText('3-day streak');
});

test('check 5: a skipped day resets the current streak and keeps the best', async ({ page }) => {
  await openApp(page, '/', { time: EVENING_TIME });
  await storeCompletedDays(page, ['2027-01-04', '2027-01-05', '2027-01-06']);
  await reopenApp(page, '/');

  await expect(page.getByTestId('streak-current')).toHaveText('0-day streak');
  await page.getByTestId('streak-current').click();
  await expect(page.getByTestId('streak-best')).toHaveText('3');
  await expect(page.getByTestId('calendar-2027-01-06')).toHaveAccessibleName('6 January: Morning adhkar');
});

test('four quick taps on a repeat-3 card leave the next card untouched', async ({ page }) => {
  await openApp(page, '/adhkar/sleep', { time: EVENING_TIME });
  await expect(page.getByTestId('dhikr-remaining')).toHaveText('3');
  await pauseClock(page);

  await tapCard(page, 3);
  await page.clock.runFor(300);
  await tapCard(page, 1);
  await page.clock.resume();

  await expect(page.getByTestId('dhikr-position')).toHaveText('2 of 18');
  await expect(page.getByTestId('dhikr-remaining')).toHaveText('3');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a long card scrolls without counting', async ({ page }) => {
    await openApp(page, '/adhkar/sleep');
    await selectCard(page, 17);

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 195, y: 550 }] });
    for (const y of [500, 400, 300, 200]) {
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 195, y }] });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(page.getByText('Surat al-Mulk')).not.toBeInViewport();
    await expect(page.getByTestId('dhikr-remaining')).toHaveText('1');
  });
});
