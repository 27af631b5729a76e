// Finds the device's location on request, for a screen that may close before the fix arrives.
import { useEffect, useEffectEvent, useState } from 'react';
import { findDeviceLocation, type DeviceLocationResult } from '../../Redux/thunks/deviceLocation';
import { useAppDispatch } from '../../Redux/hooks';

/** `onResult` is not called after the component unmounts, so a late fix never replaces a city chosen meanwhile. */
export function useDeviceLocation(onResult: (result: DeviceLocationResult) => void) {
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isLocating) return;
    let isCurrent = true;
    void dispatch(findDeviceLocation()).then((result) => {
      if (!isCurrent) return;
      setIsLocating(false);
      handleResult(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isLocating]);

  return { isLocating, startLocating: () => setIsLocating(true) };
}
