// Today's date at the chosen location, which can differ from the device's date.
import { useAppSelector } from '../../Redux/hooks';
import { getIsoDate, MINUTE_MS, type IsoDate } from '../../Rules/dates';
import { useCurrentTime } from './useCurrentTime';

/** Uses the device's zone until a location is set. */
export function useLocationDate(): IsoDate {
  const timeZone = useAppSelector((state) => state.prayer.location?.timeZone ?? state.device.timeZone);
  return getIsoDate(useCurrentTime(MINUTE_MS), timeZone);
}
