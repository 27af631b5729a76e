// First launch: asks for the position, falls back to city search, then asks for notifications.
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { DeviceLocationResult, LocationFailure } from '../../Redux/thunks/deviceLocation';
import { useAppDispatch } from '../../Redux/hooks';
import { locationChosen } from '../../Redux/slices/prayer';
import type { Location } from '../../Rules/prayer/types';
import { AlertsStep } from './AlertsStep';
import { CityStep } from './CityStep';
import { PositionStep } from './PositionStep';

export function OnboardingPage() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'position' | 'city' | 'alerts'>('position');
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  // Android's back button returns to the first step instead of closing the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || step === 'position') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('position');
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  function chooseLocation(location: Location) {
    dispatch(locationChosen(location));
    setFailure(null);
    setStep('alerts');
  }

  function handlePositionResult(result: DeviceLocationResult) {
    if (result.ok) {
      chooseLocation(result.location);
    } else {
      setFailure(result.failure);
      setStep('city');
    }
  }

  switch (step) {
    case 'position':
      return <PositionStep onResult={handlePositionResult} onSearch={() => setStep('city')} />;
    case 'city':
      return (
        <CityStep
          failure={failure}
          onChoose={chooseLocation}
          onPositionResult={handlePositionResult}
          onSkip={() => setStep('alerts')}
        />
      );
    case 'alerts':
      return <AlertsStep onChangeLocation={() => setStep('city')} />;
  }
}
