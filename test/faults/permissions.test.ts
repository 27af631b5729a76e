// A refused permission that is later granted in the system settings. Notifications: test/alerts/rebuild.test.ts.
import { findDeviceLocation } from '../../Redux/thunks/deviceLocation';
import { recordingRequested, recordingStopped, selectCheck } from '../../Redux/slices/memorization';
import { dispatchAndFlush } from '../support/testApp';
import { startFixtureApp } from './support';

test('the location is found once its permission is granted', async () => {
  const { store, services } = await startFixtureApp();
  services.locator.setPosition({ lat: 21.4225, lng: 39.8262 });
  services.locator.setPermission('denied');
  expect(await store.dispatch(findDeviceLocation())).toEqual({ ok: false, failure: 'denied' });

  services.locator.setPermission('granted');
  expect(await store.dispatch(findDeviceLocation())).toMatchObject({ ok: true, location: { countryCode: 'SA' } });
});

test('a recitation is scored once the microphone permission is granted', async () => {
  const app = await startFixtureApp();
  const request = recordingRequested({ surah: 112, fromVerse: 1, toVerse: 4 });
  app.services.recorder.setMode('denied');
  await dispatchAndFlush(app, request);
  expect(selectCheck(app.store.getState())).toMatchObject({ abortReason: 'microphoneDenied' });

  app.services.recorder.setMode('simulated');
  await dispatchAndFlush(app, request);
  await dispatchAndFlush(app, recordingStopped());
  expect(selectCheck(app.store.getState()).status).toBe('scored');
});
