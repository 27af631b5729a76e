// Says why notifications are needed before the system asks for them, and ends onboarding.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { requestAlertPermission } from '../../Redux/thunks/alertPermission';
import { Button } from '../Components/Button';
import { LocationRow } from '../Components/LocationRow';
import { StepScreen } from './StepScreen';

interface Props {
  onChangeLocation: () => void;
}

export function AlertsStep({ onChangeLocation }: Props) {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const [isRequesting, setIsRequesting] = useState(false);

  function finishOnboarding() {
    dispatch(preferencesChanged({ isOnboarded: true }));
  }

  async function requestPermission() {
    setIsRequesting(true);
    await dispatch(requestAlertPermission());
    setIsRequesting(false);
    finishOnboarding();
  }

  return (
    <StepScreen
      stepNumber={2}
      icon="bell-ring-outline"
      title={t('onboarding.alerts.title')}
      message={t('onboarding.alerts.message')}
      topControl={<LocationRow onPress={onChangeLocation} />}
    >
      <Button
        testID="onboarding-next"
        label={t('onboarding.alerts.allow')}
        disabled={isRequesting}
        onPress={() => void requestPermission()}
      />
      <Button testID="onboarding-skip" kind="plain" label={t('onboarding.skip')} onPress={finishOnboarding} />
    </StepScreen>
  );
}
