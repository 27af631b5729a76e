// Says why the position is needed before the system asks for it.
import { useLocale } from '../../Language/LocaleProvider';
import type { DeviceLocationResult } from '../../Redux/thunks/deviceLocation';
import { Button } from '../Components/Button';
import { LanguagePicker } from '../Components/LanguagePicker';
import { PositionButton } from '../Components/PositionButton';
import { StepScreen } from './StepScreen';

interface Props {
  onResult: (result: DeviceLocationResult) => void;
  onSearch: () => void;
}

export function PositionStep({ onResult, onSearch }: Props) {
  const { t } = useLocale();
  return (
    <StepScreen
      stepNumber={1}
      icon="map-marker-outline"
      title={t('onboarding.position.title')}
      message={t('onboarding.position.message')}
      topControl={<LanguagePicker />}
    >
      <PositionButton testID="onboarding-next" onResult={onResult} />
      <Button testID="onboarding-city" kind="plain" label={t('onboarding.position.chooseCity')} onPress={onSearch} />
    </StepScreen>
  );
}
