// Changes the location: by city search, by coordinates or from the device's position.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import type { LocationFailure } from '../../Redux/thunks/deviceLocation';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { locationChosen } from '../../Redux/slices/prayer';
import type { StackPageProps } from '../../routes';
import type { Location } from '../../Rules/prayer/types';
import { CitySearch } from '../Components/CitySearch';
import { LocationFailureNotice } from '../Components/LocationFailureNotice';
import { LocationRow } from '../Components/LocationRow';
import { PositionButton } from '../Components/PositionButton';
import { SheetScreen } from '../Components/SheetScreen';

export function LocationPage({ navigation }: StackPageProps<'Location'>) {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const hasLocation = useAppSelector((state) => state.prayer.location !== null);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  function chooseLocation(location: Location) {
    // A second tap can arrive while the page is closing.
    if (!navigation.isFocused()) return;
    dispatch(locationChosen(location));
    navigation.goBack();
  }

  return (
    <SheetScreen title={t('prayer.location.title')}>
      <CitySearch onChoose={chooseLocation}>
        {hasLocation && <LocationRow />}
        {failure && <LocationFailureNotice failure={failure} />}
        <PositionButton
          testID="use-position"
          onResult={(result) => (result.ok ? chooseLocation(result.location) : setFailure(result.failure))}
        />
      </CitySearch>
    </SheetScreen>
  );
}
