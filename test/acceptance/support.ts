// Opens the dev entry in a known state, for Playwright.
import type { Page } from '@playwright/test';

export const CAIRO = {
  lat: 30.0444,
  lng: 31.2357,
  name: { en: 'Cairo', ar: 'القاهرة' },
  countryCode: 'EG',
  timeZone: 'Africa/Cairo',
  source: 'manual',
  updatedAt: 0,
};

interface OpenOptions {
  /** ISO time at which the page's clock starts. It keeps running, across reloads too. */
  time?: string;
  preferences?: Record<string, unknown>;
  location?: Record<string, unknown> | null;
}

/** Dispatches `action` in the running app and waits until it is stored. */
export async function dispatchAction(page: Page, action: { type: string; payload?: unknown }) {
  await page.waitForFunction(() => globalThis.zulfaDev);
  await page.evaluate(
    async (pageAction) => void (await globalThis.zulfaDev.getApp()).store.dispatch(pageAction),
    action,
  );
  await waitForWrites(page);
}

export async function waitForWrites(page: Page) {
  await page.evaluate(async () => (await globalThis.zulfaDev.getApp()).database.runQuery(async () => {}));
}

/** Stores the state of a user in Cairo who has finished onboarding. */
export async function storeInitialState(page: Page, { time, preferences, location = CAIRO }: OpenOptions = {}) {
  if (time) await page.clock.install({ time });
  await page.goto('/');
  if (location) await dispatchAction(page, { type: 'prayer/locationChosen', payload: location });
  await dispatchAction(page, {
    type: 'preferences/preferencesChanged',
    payload: { isOnboarded: true, ...preferences },
  });
}

/** Opens `path` after `storeInitialState`. */
export async function openApp(page: Page, path: string, options?: OpenOptions) {
  await storeInitialState(page, options);
  await page.goto(path);
}

/** Closes the app once its queued writes are done, and opens it again at `path`. */
export async function reopenApp(page: Page, path: string) {
  await waitForWrites(page);
  await page.goto(path);
}
