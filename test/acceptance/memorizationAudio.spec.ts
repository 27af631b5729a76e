// The whole audio path: Chromium's microphone plays tones, which /transcribe recognizes with the tone model.
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../dev/chromium';
import { encodeWav } from '../../scripts/adhan/wav';
import { parseSettings } from '../../server/settings';
import { startServer, type RunningServer } from '../../server/startServer';
import { concatenateSamples, SAMPLE_RATE } from '../../server/transcribe/audio';
import { createTranscribeEndpoint } from '../../server/transcribe/endpoint';
import { createToneModelDirectory, synthesizeTones } from '../memorization/toneModel';
import { openApp } from './support';

const microphonePath = join(tmpdir(), `zulfa-microphone-${process.pid}.wav`);
let modelDirectory: string;
let server: RunningServer;

test.use({
  permissions: ['microphone'],
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [...CHROMIUM_LAUNCH_OPTIONS.args, `--use-file-for-fake-audio-capture=${microphonePath}`],
  },
});

test.beforeAll(async () => {
  const samples = concatenateSamples([new Float32Array(SAMPLE_RATE / 2), synthesizeTones(' ولم له كفوا أحد ')]);
  writeFileSync(microphonePath, encodeWav(samples, SAMPLE_RATE));
  modelDirectory = createToneModelDirectory();
  const transcribe = await createTranscribeEndpoint({ SPEECH_MODEL_DIR: modelDirectory });
  server = await startServer(parseSettings({ PORT: '0' }), { transcribe });
});

test.afterAll(async () => {
  await server.close();
  rmSync(modelDirectory, { recursive: true });
  rmSync(microphonePath);
});

test('a word omitted from the audio shows as missing, through the recorder and the endpoint', async ({ page }) => {
  await openApp(page, '/memorize?surah=112&from=4&to=4');
  await page.route(/\/(health|transcribe)$/, async (route) => {
    const url = server.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.getByTestId('memorize-record').click();
  await page.getByTestId('modal-action').click();
  // Chromium loops the 3 s file. Two passes let the comparison discard a word garbled by a capture underrun.
  await expect(page.getByTestId('memorize-timer')).toHaveText(/0:(0[6-9]|[1-5]\d)/);
  await page.getByTestId('memorize-stop').click();

  await expect(page.getByTestId('word-missing')).toHaveText(['يَكُن']);
  await expect(page.getByTestId('memorize-score')).toHaveText('80%');
});
