// `npm run dev`: starts the server, the stand-in recitation host and the dev entry, all on loopback.
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';
import { APP_PORT, RECITATION_PORT, SERVER_PORT } from './ports';

// Expo reads .env from the dev workspace only, and the server reads none.
if (existsSync('.env')) process.loadEnvFile('.env');

const { result } = concurrently(
  [
    {
      name: 'app',
      command: `expo start dev --web --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
    {
      name: 'server',
      command: 'npm run --silent server',
      env: { PORT: SERVER_PORT, ALLOWED_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}` },
    },
    { name: 'recitation', command: 'tsx dev/recitationHost.ts', env: { PORT: RECITATION_PORT } },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
