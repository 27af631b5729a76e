// A clock that tests and the dev panel can set. It advances as its base clock does.
import type { Clock } from '../../Services/Clock';

export interface FakeClock extends Clock {
  setTime(timestamp: number): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(baseClock: Clock): FakeClock {
  let offsetMs = 0;
  let timeZoneOverride: string | null = null;
  return {
    getTime: () => baseClock.getTime() + offsetMs,
    getTimeZone: () => timeZoneOverride ?? baseClock.getTimeZone(),
    setTime(timestamp) {
      offsetMs = timestamp - baseClock.getTime();
    },
    setTimeZone(timeZone) {
      timeZoneOverride = timeZone;
    },
  };
}

/** Creates a clock that stays at `isoDateTime` until `setTime` is called. */
export function createFrozenClock(isoDateTime: string, timeZone: string): FakeClock {
  return createFakeClock({ getTime: () => Date.parse(isoDateTime), getTimeZone: () => timeZone });
}
