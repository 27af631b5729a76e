// How the acceptance tests and the benchmarks launch the installed Chromium.
import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--autoplay-policy=no-user-gesture-required', '--use-fake-device-for-media-stream'],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Africa/Cairo',
};
