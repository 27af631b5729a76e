// Runs the compass while the screen is visible, and vibrates once on facing the Qibla.
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useServices } from '../../../Redux/hooks';
import { applyCompassSample, INITIAL_COMPASS_READING } from '../../../Rules/qibla/compassReading';
import type { GeomagneticField } from '../../../Rules/qibla/geomagneticField';
import { COMPASS_SAMPLE_INTERVAL_MS } from '../../../Services/Compass';
import { useIsVisible } from '../../Hooks/useIsVisible';

const ANIMATION_OPTIONS = {
  duration: COMPASS_SAMPLE_INTERVAL_MS,
  easing: Easing.linear,
  useNativeDriver: Platform.OS !== 'web',
};

/** The heading is an animated value, so a sample re-renders the caller only if it changes the text. */
export function useCompass(qiblaBearing: number, field: GeomagneticField) {
  const { compass, haptics } = useServices();
  const isVisible = useIsVisible();
  const [animatedHeading] = useState(() => new Animated.Value(0));
  const [guidance, setGuidance] = useState(INITIAL_COMPASS_READING.guidance);
  const [turnDegrees, setTurnDegrees] = useState(0);
  const [needsCalibration, setNeedsCalibration] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    let reading = INITIAL_COMPASS_READING;

    return compass.subscribeToSamples((sample) => {
      const previous = reading;
      reading = applyCompassSample(previous, sample, field, qiblaBearing);

      if (reading.heading !== null && reading.heading !== previous.heading) {
        Animated.timing(animatedHeading, { ...ANIMATION_OPTIONS, toValue: reading.heading }).start();
      }
      if (reading.guidance === 'facing' && previous.guidance !== 'facing') haptics.playVibration('success');
      setGuidance(reading.guidance);
      setTurnDegrees(Math.round(Math.abs(reading.turnDegrees)));
      setNeedsCalibration(reading.needsCalibration);
    });
  }, [isVisible, compass, haptics, field, qiblaBearing, animatedHeading]);

  return { animatedHeading, guidance, turnDegrees, needsCalibration };
}
