// The streak of a traveller who crosses the date line. 11 January 2027 is a Monday.
import { selectStreak } from '../../Redux/slices/adhkar';
import { openSession } from '../../Redux/thunks/adhkar';
import { flushPromises, startTestApp, type TestApp } from '../support/testApp';
import { completeCollection, finishSession, setClockTime } from './support';

const LOS_ANGELES = 'America/Los_Angeles';
const SYDNEY = 'Australia/Sydney';

let app: TestApp;

function getStreak() {
  return selectStreak(app.store.getState());
}

async function setClock(isoDateTime: string, timeZone: string): Promise<void> {
  app.services.clock.setTimeZone(timeZone);
  await setClockTime(app, isoDateTime);
}

async function completeDay(isoDateTime: string, timeZone: string): Promise<void> {
  await setClock(isoDateTime, timeZone);
  await completeCollection(app, 'sleep');
}

beforeEach(async () => {
  app = await startTestApp();
});

describe('with Sunday and Monday completed in Los Angeles', () => {
  /** Changes the clock without notifying the app. */
  function setClockToWednesdayInSydney(): void {
    app.services.clock.setTimeZone(SYDNEY);
    app.services.clock.setTime(Date.parse('2027-01-13T08:30+11:00'));
  }

  beforeEach(async () => {
    await completeDay('2027-01-10T20:00-08:00', LOS_ANGELES);
    await completeDay('2027-01-11T20:00-08:00', LOS_ANGELES);
  });

  test('the streak is unchanged on Wednesday in Sydney if the app was closed during the flight', async () => {
    setClockToWednesdayInSydney();
    app = await startTestApp(app.services);
    expect(getStreak()).toEqual({ current: 2, best: 2 });
  });

  test('the streak is unchanged on Wednesday in Sydney if the app was in the background', async () => {
    app.services.lifecycle.setForeground(false);
    setClockToWednesdayInSydney();
    app.services.lifecycle.setForeground(true);
    await flushPromises();
    expect(getStreak()).toEqual({ current: 2, best: 2 });
  });

  test('the streak is unchanged on Wednesday in Sydney if the app ran on Los Angeles time until landing', async () => {
    await setClock('2027-01-12T13:29-08:00', LOS_ANGELES);
    await setClock('2027-01-13T08:30+11:00', SYDNEY);
    expect(getStreak()).toEqual({ current: 2, best: 2 });
  });

  test('completing Wednesday in Sydney adds one day', async () => {
    await completeDay('2027-01-13T20:00+11:00', SYDNEY);
    expect(getStreak()).toEqual({ current: 3, best: 3 });
  });

  test('the streak continues on Thursday after a restart', async () => {
    await completeDay('2027-01-13T20:00+11:00', SYDNEY);
    app = await startTestApp(app.services);
    await completeDay('2027-01-14T20:00+11:00', SYDNEY);
    expect(getStreak()).toEqual({ current: 4, best: 4 });
  });

  test('the best streak excludes Tuesday after the run has ended', async () => {
    await completeDay('2027-01-13T20:00+11:00', SYDNEY);
    await setClock('2027-02-01T09:00-08:00', LOS_ANGELES);
    expect(getStreak()).toEqual({ current: 0, best: 3 });
  });

  test('Tuesday counts if it is completed during the flight', async () => {
    await completeDay('2027-01-12T06:00-08:00', LOS_ANGELES);
    await completeDay('2027-01-13T20:00+11:00', SYDNEY);
    expect(getStreak()).toEqual({ current: 4, best: 4 });
  });

  test('the skipped Tuesday counts if it is completed after crossing back', async () => {
    await completeDay('2027-01-13T08:30+11:00', SYDNEY);
    await completeDay('2027-01-12T23:00-10:00', 'Pacific/Honolulu');
    expect(getStreak()).toEqual({ current: 4, best: 4 });
  });

  describe.each([
    ['Thursday in Sydney', '2027-01-14T08:30+11:00', SYDNEY],
    ['Wednesday in Los Angeles', '2027-01-13T08:30-08:00', LOS_ANGELES],
    ['Wednesday in Makkah, 11 hours ahead', '2027-01-13T08:30+03:00', 'Asia/Riyadh'],
  ])('and no completion until %s', (_title, isoDateTime, timeZone) => {
    test('the streak is reset', async () => {
      await setClock(isoDateTime, timeZone);
      expect(getStreak()).toEqual({ current: 0, best: 2 });
    });

    test('a completion starts a new streak', async () => {
      await completeDay(isoDateTime, timeZone);
      expect(getStreak()).toEqual({ current: 1, best: 2 });
    });
  });
});

describe('with Monday completed in Sydney and again in Los Angeles', () => {
  beforeEach(async () => {
    await completeDay('2027-01-11T08:00+11:00', SYDNEY);
    await setClock('2027-01-11T08:00-08:00', LOS_ANGELES);
    await completeCollection(app, 'morning');
  });

  test('Monday counts once', () => {
    expect(getStreak()).toEqual({ current: 1, best: 1 });
  });

  test('missing Tuesday in Los Angeles resets the streak', async () => {
    await setClock('2027-01-13T08:00-08:00', LOS_ANGELES);
    expect(getStreak()).toEqual({ current: 0, best: 1 });
  });

  test('a return flight that skips Tuesday continues the streak', async () => {
    await completeDay('2027-01-13T08:30+11:00', SYDNEY);
    expect(getStreak()).toEqual({ current: 2, best: 2 });
  });
});

test('an offset increase of exactly 12 hours skips a date', async () => {
  await completeDay('2027-07-12T20:00-04:00', 'America/New_York');
  await completeDay('2027-07-14T08:00+08:00', 'Asia/Manila');
  expect(getStreak()).toEqual({ current: 2, best: 2 });
});

test('a session that is open during the zone change completes in the zone where it began', async () => {
  await setClock('2027-01-11T23:30-11:00', 'Pacific/Pago_Pago');
  await app.store.dispatch(openSession('sleep'));
  await setClock('2027-01-13T00:31+14:00', 'Pacific/Kiritimati');
  await finishSession(app);
  expect(getStreak()).toEqual({ current: 1, best: 1 });
});
