// The current time for a component, updated only while its screen is visible.
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../Redux/hooks';
import { watchClockTicks } from '../../Rules/clockTicks';
import { useIsVisible } from './useIsVisible';

/** Returns epoch milliseconds rounded down to a multiple of `intervalMs`, and re-renders at each multiple. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const subscribe = useCallback(
    (onTick: () => void) => (isVisible ? watchClockTicks(clock, intervalMs, onTick) : () => {}),
    [clock, intervalMs, isVisible],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.getTime() / intervalMs) * intervalMs);
}
