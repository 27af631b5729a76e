// Prayer alerts, adhkar reminders and the Qibla compass, in the dev entry.
import { expect, test, type Page } from '@playwright/test';
import { simulateCompassSample } from '../standIns/simulateCompassSample';
import { CAIRO, openApp } from './support';

const CAIRO_FIELD = { declination: 4.8, inclination: 45, strength: 44 };

async function advanceClock(page: Page, isoTime: string) {
  await page.evaluate((time) => globalThis.zulfaDev.clock.setTime(Date.parse(time)), isoTime);
}

async function getPendingSounds(page: Page): Promise<Record<string, string>> {
  const alerts = await page.evaluate(() => globalThis.zulfaDev.scheduler.pending());
  return Object.fromEntries(alerts.map(({ id, sound }) => [id, sound]));
}

async function turnPhone(page: Page, heading: number, field = CAIRO_FIELD) {
  const sample = simulateCompassSample({ heading, pitch: 20 }, field);
  await page.evaluate((pageSample) => globalThis.zulfaDev.compass.setSample(pageSample), sample);
}

test('check 6: a morning reminder set to 06:30 appears then, and opens the morning session', async ({ page }) => {
  await openApp(page, '/reminders', { time: '2027-01-07T06:00:00+02:00' });
  await page.getByRole('switch', { name: 'Morning adhkar' }).click();
  await page.getByTestId('reminder-morning-time').click();
  await page.getByTestId('time-picker-minute').fill('٢٥');
  await page.getByRole('button', { name: 'Increase: Minute' }).click();
  await page.getByTestId('modal-action').click();
  await advanceClock(page, '2027-01-07T06:29:00+02:00');
  expect(await getPendingSounds(page)).toHaveProperty('reminder-morning-2027-01-07');

  await advanceClock(page, '2027-01-07T06:30:00+02:00');
  await page.getByTestId('due-alert').filter({ hasText: 'Morning adhkar' }).click();

  await expect(page).toHaveURL('/adhkar/morning');
  await expect(page.getByTestId('dhikr-card')).toBeVisible();
});

test('check 12: a silent Asr makes no sound, and the other prayers still sound', async ({ page }) => {
  await openApp(page, '/prayer', { time: '2027-01-07T13:00:00+02:00' });
  await page.getByTestId('alert-asr').click();
  await page.getByTestId('sound-silent').click();
  await page.getByTestId('modal-close').click();

  await expect
    .poll(() => getPendingSounds(page))
    .toMatchObject({
      'prayer-asr-2027-01-07': 'silent',
      'prayer-maghrib-2027-01-07': 'adhan',
      'prayer-isha-2027-01-07': 'adhan',
      'prayer-fajr-2027-01-08': 'adhan',
      'prayer-dhuhr-2027-01-08': 'adhan',
    });
  await advanceClock(page, '2027-01-07T14:55:00+02:00');
  await expect(page.getByTestId('due-alert').filter({ hasText: 'Time for Asr' })).toContainText('sound: silent');
});

test('the status row sends a test alert', async ({ page }) => {
  await openApp(page, '/prayer', { time: '2027-01-07T13:00:00+02:00' });
  await page.getByRole('button', { name: 'Alerts are set until 14 January' }).click();
  await page.getByTestId('alert-test').click();
  await advanceClock(page, '2027-01-07T13:10:00+02:00');
  await expect(page.getByTestId('due-alert')).toContainText('Test alert');
});

test('denied notification permission shows a settings link', async ({ page }) => {
  await openApp(page, '/reminders');
  await page.getByTestId('alert-status-card').waitFor();
  await page.evaluate(() => globalThis.zulfaDev.scheduler.setPermission('denied'));
  await page.getByRole('switch', { name: 'Evening adhkar' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('the compass guides a turn to the Qibla and vibrates once', async ({ page }) => {
  await openApp(page, '/prayer/qibla');
  await expect(page.getByTestId('qibla-bearing')).toHaveText('136°');
  await turnPhone(page, 112);
  await expect(page.getByTestId('qibla-guidance')).toHaveText('Turn right 24°');
  await turnPhone(page, 136);
  await expect(page.getByTestId('qibla-guidance')).toHaveText('You are facing the Qibla');
  expect(await page.evaluate(() => globalThis.zulfaDev.haptics.vibrations)).toEqual(['success']);
});

test('a magnet shows the figure-8 hint', async ({ page }) => {
  await openApp(page, '/prayer/qibla');
  await page.getByTestId('qibla-dial').waitFor();
  await turnPhone(page, 0, { ...CAIRO_FIELD, strength: 120 });
  await expect(page.getByTestId('qibla-calibration')).toContainText('figure 8');
});

test('the sensors stop when the Qibla screen is left', async ({ page }) => {
  const getSubscriberCount = () => page.evaluate(() => globalThis.zulfaDev.compass.getSubscriberCount());
  await openApp(page, '/prayer/qibla');
  await expect.poll(getSubscriberCount).toBe(1);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect.poll(getSubscriberCount).toBe(0);
});

test('without a sensor the Qibla is shown in degrees only', async ({ page }) => {
  await openApp(page, '/prayer');
  await page.evaluate(() => globalThis.zulfaDev.compass.setAvailable(false));
  await page.getByRole('tab', { name: 'Qibla' }).click();
  await expect(page.getByTestId('qibla-bearing')).toHaveText('136°');
  await expect(page.getByTestId('qibla-dial')).toHaveCount(0);
});

test('at the Kaaba the Qibla screen says so', async ({ page }) => {
  await openApp(page, '/prayer/qibla', { location: { ...CAIRO, lat: 21.4225, lng: 39.8262, source: 'gps' } });
  await expect(page.getByText('You are at the Kaaba')).toBeVisible();
});
