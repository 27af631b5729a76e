// The location and prayer settings, through the real store and database.
import { findDeviceLocation, POSITION_TIMEOUT_MS } from '../../Redux/thunks/deviceLocation';
import { resetData } from '../../Redux/persistence';
import {
  invitationDismissed,
  locationChosen,
  prayerSettingsChanged,
  prayerSlice,
  selectHasTimeZoneChanged,
  selectInvitedSetting,
  timeZoneAcknowledged,
} from '../../Redux/slices/prayer';
import type { Location, PrayerSettings } from '../../Rules/prayer/types';
import { flushPromises, startTestApp } from '../support/testApp';
import { CAIRO, ISTANBUL, LONDON, PARIS } from './locations';

const CUSTOM_SETTINGS: PrayerSettings = {
  method: 'Custom',
  asrSchool: 'hanafi',
  highLatitudeRule: 'twilightAngle',
  customAngles: { fajr: 12, isha: 15.5 },
  adjustments: { fajr: -1, sunrise: 2, dhuhr: -3, asr: 4, maghrib: 5, isha: 6 },
  isRamadanIshaEnabled: false,
  hijriOffsetDays: -2,
};

/** Starts the app on a device in Africa/Cairo, with `location` stored. */
async function startAppAt(location: Location) {
  const app = await startTestApp();
  app.store.dispatch(locationChosen(location));
  await flushPromises();
  return app;
}

describe('storage', () => {
  test('the location persists across a restart', async () => {
    const { services } = await startAppAt(CAIRO);
    const { store } = await startTestApp(services);
    expect(store.getState().prayer.location).toEqual(CAIRO);
  });

  test('every setting persists across a restart', async () => {
    const { store, services } = await startTestApp();
    store.dispatch(prayerSettingsChanged(CUSTOM_SETTINGS));
    await flushPromises();
    expect((await startTestApp(services)).store.getState().prayer.settings).toEqual(CUSTOM_SETTINGS);
  });

  test('an unknown stored method follows the country', async () => {
    const { store, database, services } = await startTestApp();
    store.dispatch(prayerSettingsChanged(CUSTOM_SETTINGS));
    await database.runTransaction((sql) => sql.runStatement("UPDATE prayer_settings SET method = 'Unknown'"));
    expect((await startTestApp(services)).store.getState().prayer.settings.method).toBeNull();
  });

  test('a failed write restores the stored location', async () => {
    const { store, services } = await startAppAt(CAIRO);
    services.sqlFile.setDiskFull(true);
    store.dispatch(locationChosen(LONDON));
    await flushPromises();
    expect(store.getState().prayer.location).toEqual(CAIRO);
  });

  test('a data reset clears the location and the settings', async () => {
    const { store } = await startAppAt(CAIRO);
    store.dispatch(prayerSettingsChanged(CUSTOM_SETTINGS));
    await store.dispatch(resetData());
    expect(store.getState().prayer).toEqual(prayerSlice.getInitialState());
  });
});

describe('the offer to update the location', () => {
  test('does not follow from choosing a city in another zone', async () => {
    const { store } = await startAppAt(ISTANBUL);
    expect(selectHasTimeZoneChanged(store.getState())).toBe(false);
  });

  test.each([
    ['Europe/London', true],
    ['Europe/Istanbul', false],
  ])('with Istanbul chosen, after a restart in %s, is %s', async (timeZone, expected) => {
    const { services } = await startAppAt(ISTANBUL);
    services.clock.setTimeZone(timeZone);
    expect(selectHasTimeZoneChanged((await startTestApp(services)).store.getState())).toBe(expected);
  });

  test('stays declined after a restart', async () => {
    const { store, services } = await startAppAt(CAIRO);
    services.clock.setTimeZone('Europe/London');
    store.dispatch(timeZoneAcknowledged('Europe/London'));
    await flushPromises();
    expect(selectHasTimeZoneChanged((await startTestApp(services)).store.getState())).toBe(false);
  });
});

describe('the invitation to choose a setting', () => {
  test('stays dismissed after a restart', async () => {
    const { store, services } = await startAppAt(LONDON);
    store.dispatch(invitationDismissed('asrSchool'));
    await flushPromises();
    expect(selectInvitedSetting((await startTestApp(services)).store.getState())).toBeNull();
  });

  test('is dismissed separately for each setting', async () => {
    const { store } = await startAppAt(PARIS);
    store.dispatch(invitationDismissed('asrSchool'));
    expect(selectInvitedSetting(store.getState())).toBe('method');
  });
});

describe('findDeviceLocation', () => {
  afterEach(() => jest.useRealTimers());

  test("keeps the fix's coordinates and takes the city's name, country and zone", async () => {
    const { store, services } = await startTestApp();
    services.locator.setPosition({ lat: 51.5175, lng: -0.0653 });
    expect(await store.dispatch(findDeviceLocation())).toEqual({
      ok: true,
      location: {
        lat: 51.5175,
        lng: -0.0653,
        name: { en: 'London', ar: 'لندن' },
        countryCode: 'GB',
        timeZone: 'Europe/London',
        source: 'gps',
        updatedAt: services.clock.getTime(),
      },
    });
  });

  test('reports a refused permission', async () => {
    const { store, services } = await startTestApp();
    services.locator.setPermission('denied');
    expect(await store.dispatch(findDeviceLocation())).toEqual({ ok: false, failure: 'denied' });
  });

  test('reports disabled location services', async () => {
    const { store, services } = await startTestApp();
    services.locator.setPosition('unavailable');
    expect(await store.dispatch(findDeviceLocation())).toEqual({ ok: false, failure: 'noFix' });
  });

  test('times out after 10 seconds without a fix, and not before', async () => {
    const { store, services } = await startTestApp();
    const handleResult = jest.fn();
    jest.useFakeTimers();
    services.locator.setPosition('pending');
    void store.dispatch(findDeviceLocation()).then(handleResult);

    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS - 1);
    expect(handleResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleResult).toHaveBeenCalledWith({ ok: false, failure: 'noFix' });
  });
});
