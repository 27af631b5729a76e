import { expect, test, type Page } from '@playwright/test';
import { ISTANBUL, LONDON, MAKKAH, OSLO } from '../prayer/locations';
import { openApp, reopenApp } from './support';

const CAIRO_TIMES = { fajr: '5:20 AM', dhuhr: '12:01 PM', asr: '2:52 PM', maghrib: '5:11 PM', isha: '6:33 PM' };

async function openFreshInstall(page: Page) {
  await page.clock.install({ time: '2027-01-07T13:27:00+02:00' });
  await page.goto('/');
}

async function allowNotifications(page: Page) {
  await page.getByRole('button', { name: 'Allow notifications' }).click();
}

async function openPrayerTab(page: Page) {
  await page.getByRole('tab', { name: 'Prayer' }).click();
}

async function expectCairoTimes(page: Page) {
  await expect(page.getByRole('heading', { name: 'Cairo' })).toBeVisible();
  for (const [prayer, expectedTime] of Object.entries(CAIRO_TIMES)) {
    await expect(page.getByTestId(`time-${prayer}`)).toHaveText(expectedTime);
  }
}

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 30.0444, longitude: 31.2357 } });

  test('check 1: onboarding completes and Prayer shows five times for the current city', async ({ page }) => {
    await openFreshInstall(page);
    await page.getByTestId('onboarding-next').click();
    await allowNotifications(page);
    await expect(page.getByTestId('next-prayer')).toHaveText(/Asr\s*in 1:2\d:\d\d/);
    await openPrayerTab(page);
    await expectCairoTimes(page);
  });
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('check 2: picking a city from search shows its times', async ({ page }) => {
    await openFreshInstall(page);
    await page.getByTestId('onboarding-next').click();
    await expect(page.getByTestId('location-failure')).toContainText('not allowed');
    await page.getByTestId('city-search').fill('القاهره');
    await page.getByTestId('city-result-0').click();
    await allowNotifications(page);
    await openPrayerTab(page);
    await expectCairoTimes(page);
  });
});

test('no fix in 10 seconds leads to city search', async ({ page }) => {
  await openFreshInstall(page);
  await expect(page.getByTestId('onboarding-next')).toBeVisible();
  await page.evaluate(() => {
    globalThis.zulfaDev.locator.setPermission('granted');
    globalThis.zulfaDev.locator.setPosition('pending');
  });
  await page.getByTestId('onboarding-next').click();
  await expect(page.getByText('Finding your location')).toBeVisible();
  await page.clock.fastForward('10');
  await expect(page.getByTestId('location-failure')).toContainText('could not be found');
  await expect(page.getByTestId('city-search')).toBeVisible();
});

test('skipping the city leaves "Set a location" on Prayer and Qibla', async ({ page }) => {
  await openFreshInstall(page);
  await page.getByTestId('onboarding-city').click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await allowNotifications(page);
  await openPrayerTab(page);
  await expect(page.getByRole('button', { name: 'Set a location' })).toBeVisible();
  await page.getByTestId('tab-qibla').click();
  await page.getByRole('button', { name: 'Set a location' }).click();
  await expect(page.getByTestId('city-search')).toBeVisible();
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("Istanbul's times have Istanbul's date and clock", async ({ page }) => {
    await openApp(page, '/prayer', { time: '2027-06-20T16:00:00-07:00', location: { ...ISTANBUL } });
    await expect(page.getByTestId('prayer-date')).toContainText('21 June');
    await expect(page.getByTestId('time-fajr')).toHaveText('3:24 AM');
  });
});

test('a change of the device zone offers to update the location', async ({ page }) => {
  await openApp(page, '/', { time: '2027-01-07T13:27:00+02:00' });
  await expect(page.getByTestId('next-prayer')).toBeVisible();
  await page.evaluate(() => globalThis.zulfaDev.clock.setTimeZone('Asia/Riyadh'));
  await page.clock.fastForward('01:00');
  await page.getByRole('button', { name: 'Update location' }).click();
  await page.getByTestId('city-search').fill('mecca');
  await page.getByTestId('city-result-0').click();
  await expect(page.getByTestId('home-location')).toContainText('Makkah');
  await expect(page.getByTestId('travel-prompt')).toHaveCount(0);
});

test("a Friday in Ramadan shows Jumu'ah, suhoor, iftar and the labelled later Isha", async ({ page }) => {
  await openApp(page, '/', { time: '2027-02-12T09:00:00+03:00', location: { ...MAKKAH } });
  await expect(page.getByTestId('next-prayer')).toContainText("Jumu'ah");
  await expect(page.getByTestId('suhoor')).toContainText('5:36 AM');
  await expect(page.getByTestId('iftar')).toContainText('6:17 PM');
  await openPrayerTab(page);
  await expect(page.getByTestId('row-isha')).toContainText('2 hours after Maghrib');
});

test('estimated times are labelled in the day list and the month table', async ({ page }) => {
  await openApp(page, '/prayer', { time: '2027-06-21T12:00:00+02:00', location: { ...OSLO } });
  await expect(page.getByTestId('row-fajr')).toContainText('Estimated');
  await page.getByTestId('tab-month').click();
  await expect(page.getByTestId('day-2027-06-21')).toContainText('3:09*');
  await expect(page.getByTestId('day-2027-06-21')).toBeInViewport();
});

test('London invites the choice of Asr school once', async ({ page }) => {
  await openApp(page, '/prayer', { location: { ...LONDON } });
  await page.getByRole('button', { name: 'Choose', exact: true }).click();
  await page.getByTestId('asr-select').click();
  await page.getByTestId('option-hanafi').click();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('prayer-settings')).toContainText('Hanafi Asr');
  await expect(page.getByTestId('invitation-prompt')).toHaveCount(0);
});

test('an adjustment typed as "٢" adds two minutes, and one past the limit changes nothing', async ({ page }) => {
  await openApp(page, '/settings/prayer/adjustments', { time: '2027-01-07T13:27:00+02:00' });
  await page.getByTestId('adjustment-fajr').fill('٢');
  await page.getByTestId('adjustment-isha').clear();
  await page.getByTestId('adjustment-isha').pressSequentially('99');
  await expect(page.getByText('up to 60 either way')).toBeVisible();
  await reopenApp(page, '/prayer');
  await expect(page.getByTestId('time-fajr')).toHaveText('5:22 AM');
  await expect(page.getByTestId('time-isha')).toHaveText(CAIRO_TIMES.isha);
});
