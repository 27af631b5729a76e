// Updates of the device's date and time zone in the store.
import { createTestServices, startTestApp } from '../support/testApp';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

test('the day changes at local midnight while the app is open', async () => {
  const { store, services } = await startTestApp(createTestServices({ time: '2027-01-08T23:59:30+02:00' }));
  services.clock.setTime(Date.parse('2027-01-09T00:00:00+02:00'));
  jest.advanceTimersByTime(30_000);
  expect(store.getState().device.today).toBe('2027-01-09');
});

test('no timer runs in the background', async () => {
  const { services } = await startTestApp();
  services.lifecycle.setForeground(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('a zone change is read on return to the foreground', async () => {
  const { store, services } = await startTestApp();
  services.lifecycle.setForeground(false);
  services.clock.setTimeZone('Pacific/Honolulu');
  services.lifecycle.setForeground(true);
  expect(store.getState().device).toMatchObject({ timeZone: 'Pacific/Honolulu', today: '2027-01-07' });
});
