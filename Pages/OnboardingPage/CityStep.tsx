// City search, for a user whose position is refused, unknown or not offered.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { DeviceLocationResult, LocationFailure } from '../../Redux/thunks/deviceLocation';
import type { Location } from '../../Rules/prayer/types';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { Button } from '../Components/Button';
import { CitySearch } from '../Components/CitySearch';
import { LocationFailureNotice } from '../Components/LocationFailureNotice';
import { PositionButton } from '../Components/PositionButton';
import { SheetScreen } from '../Components/SheetScreen';

interface Props {
  failure: LocationFailure | null;
  onChoose: (location: Location) => void;
  onPositionResult: (result: DeviceLocationResult) => void;
  onSkip: () => void;
}

export function CityStep({ failure, onChoose, onPositionResult, onSkip }: Props) {
  const { t } = useLocale();
  return (
    <SheetScreen title={t('onboarding.city.title')} hasBackButton={false}>
      <CitySearch onChoose={onChoose}>
        {failure && <LocationFailureNotice failure={failure} />}
        <PositionButton testID="use-position" onResult={onPositionResult} />
      </CitySearch>
      <Button testID="onboarding-next" kind="plain" label={t('onboarding.skip')} onPress={onSkip} style={styles.skip} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  skip: { marginHorizontal: SCREEN_PADDING, marginBottom: 12 },
});
