// The validation of the server's environment variables.
import { parseSettings } from '../../server/settings';

test('the defaults are loopback, no browser origin and no model', () => {
  const settings = parseSettings({ PORT: '', ASSISTANT_MODEL_URL: ' ' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8787, ALLOWED_ORIGINS: [] });
  expect(settings.ASSISTANT_MODEL_URL).toBeUndefined();
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['ALLOWED_ORIGINS', 'https://app.example/path'],
  ['ALLOWED_ORIGINS', '*'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['ASSISTANT_MODEL_URL', 'localhost:8080'],
  ['ASSISTANT_MODEL_TIMEOUT_MS', '30000'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name);
});
