// A tour of every screen that checks accessibility, page errors and which requests leave the app.
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { RECITATION_PORT, SERVER_PORT } from '../../dev/ports';
import { CAIRO, dispatchAction, openApp, storeInitialState } from './support';
import { ONBOARDING_SCREEN, SCREENS_BY_AREA, visitScreen } from './tourScreens';

const SERVER_ORIGIN = `http://127.0.0.1:${SERVER_PORT}`;
const RECITATION_ORIGIN = `http://127.0.0.1:${RECITATION_PORT}`;

const PREFERENCES_BY_MODE = {
  'English day': { language: 'en', theme: 'day' },
  'Arabic night': { language: 'ar', theme: 'night' },
};

async function expectNoSeriousViolations(page: Page) {
  // axe would measure the contrast of a modal that is still fading in. Spinners never finish.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity),
  );
  // The app has no frames, so legacy mode runs the same rules without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations).toEqual([]);
}

function recordPageErrors(page: Page): Error[] {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  return errors;
}

/** Records the URL of each request of the page or its workers to an origin other than that of `appUrl`. */
function recordExternalRequests(page: Page, appUrl = ''): URL[] {
  const urls: URL[] = [];
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    if (url.origin !== new URL(appUrl).origin) urls.push(url);
  });
  return urls;
}

test.describe('privacy', () => {
  test.use({ permissions: ['microphone'] });

  test('a tour of every screen makes no request outside the origin of the app', async ({ page, baseURL }) => {
    const requests = recordExternalRequests(page, baseURL);

    await visitScreen(page, ONBOARDING_SCREEN);
    await dispatchAction(page, { type: 'prayer/locationChosen', payload: CAIRO });
    for (const screen of Object.values(SCREENS_BY_AREA).flat()) await visitScreen(page, screen);

    expect(requests).toEqual([]);
  });

  test('playback makes requests to the recitation host only', async ({ page, baseURL }) => {
    const requests = recordExternalRequests(page, baseURL);
    await openApp(page, '/quran/1');

    await page.getByTestId('player-toggle').click();
    await expect(page.getByTestId('player-position')).toHaveText(/Verse [2-7] of 7/);

    expect(new Set(requests.map(({ origin }) => origin))).toEqual(new Set([RECITATION_ORIGIN]));
  });

  test('declining consent to a question and to a recording makes no request', async ({ page, baseURL }) => {
    const requests = recordExternalRequests(page, baseURL);
    await openApp(page, '/more');

    await page.getByTestId('more-assistant').click();
    await page.getByTestId('starter-wudu').click();
    await page.getByRole('button', { name: 'Not now' }).click();
    await page.getByTestId('back').click();
    await page.getByTestId('more-memorize').click();
    await page.getByTestId('memorize-record').click();
    await page.getByRole('button', { name: 'Not now' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    expect(requests).toEqual([]);
  });

  test('after consent, the only requests are /health, /assistant and /transcribe', async ({ page, baseURL }) => {
    const requests = recordExternalRequests(page, baseURL);
    // The test server has no speech model, and the app records only if /health lists the feature.
    await page.route('**/health', async (route) => {
      const json = { status: 'ok', features: ['assistant', 'transcribe'] };
      await route.fulfill({ response: await route.fetch(), json });
    });
    await openApp(page, '/more');

    await page.getByTestId('more-assistant').click();
    await page.getByTestId('starter-wudu').click();
    await page.getByRole('button', { name: 'I agree' }).click();
    await expect(page.getByTestId('chat-answer')).toBeVisible();
    await page.getByTestId('back').click();
    await page.getByTestId('more-memorize').click();
    await page.getByTestId('memorize-record').click();
    await expect(page.getByTestId('memorize-timer')).toHaveText(/[1-9]/);
    const transcribeResponse = page.waitForResponse('**/transcribe');
    await page.getByTestId('memorize-stop').click();
    await transcribeResponse;

    const expectedUrls = ['/health', '/assistant', '/transcribe'].map((path) => SERVER_ORIGIN + path);
    expect(new Set(requests.map(({ href }) => href))).toEqual(new Set(expectedUrls));
  });
});

for (const [mode, preferences] of Object.entries(PREFERENCES_BY_MODE)) {
  test.describe(`in ${mode}, no serious axe violation or page error occurs`, () => {
    test('in onboarding', async ({ page }) => {
      const pageErrors = recordPageErrors(page);
      await storeInitialState(page, { location: null, preferences: { ...preferences, isOnboarded: false } });

      await visitScreen(page, ONBOARDING_SCREEN, expectNoSeriousViolations);

      expect(pageErrors).toEqual([]);
    });

    for (const [area, screens] of Object.entries(SCREENS_BY_AREA)) {
      test(`in ${area}`, async ({ page }) => {
        const pageErrors = recordPageErrors(page);
        await storeInitialState(page, { preferences });

        for (const screen of screens) await visitScreen(page, screen, expectNoSeriousViolations);

        expect(pageErrors).toEqual([]);
      });
    }
  });
}
