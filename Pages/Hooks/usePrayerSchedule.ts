// Today's times and the next prayer at a location, updated each minute while the screen is visible.
import { useMemo } from 'react';
import { useAppSelector } from '../../Redux/hooks';
import { MINUTE_MS } from '../../Rules/dates';
import { calculateSchedule, type PrayerSchedule } from '../../Rules/prayer/schedule';
import type { Location } from '../../Rules/prayer/types';
import { useCurrentTime } from './useCurrentTime';

export function usePrayerSchedule(location: Location): PrayerSchedule & { currentTime: number } {
  const settings = useAppSelector((state) => state.prayer.settings);
  const currentTime = useCurrentTime(MINUTE_MS);
  return useMemo(
    () => ({ ...calculateSchedule(currentTime, location, settings), currentTime }),
    [currentTime, location, settings],
  );
}
