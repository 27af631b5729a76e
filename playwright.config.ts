// Runs the acceptance tests against the dev export, or against the app already served at APP_URL.
import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './dev/chromium';
import { RECITATION_PORT, SERVER_PORT } from './dev/ports';

const EXPORT_PORT = 8789;
const exportUrl = `http://localhost:${EXPORT_PORT}`;

export default defineConfig({
  testDir: 'test/acceptance',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL ?? exportUrl,
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: process.env.APP_URL
    ? []
    : [
        { command: `sirv dev/dist --single --quiet --port ${EXPORT_PORT}`, port: EXPORT_PORT },
        { command: 'tsx dev/recitationHost.ts', port: RECITATION_PORT, env: { PORT: String(RECITATION_PORT) } },
        {
          command: 'tsx server/main.ts',
          port: SERVER_PORT,
          env: { PORT: String(SERVER_PORT), ALLOWED_ORIGINS: exportUrl },
        },
      ],
});
