// A repeating timer aligned to the clock, so that a countdown changes on the second and a day on the minute.
import type { Clock } from '../Services/Clock';
import type { Unsubscribe } from '../Services/types';

export function watchClockTicks(clock: Clock, intervalMs: number, listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    const delayMs = intervalMs - (clock.getTime() % intervalMs);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}
