// The results of a city search: matching cities, or the location at typed coordinates.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Locale } from '../../Language/locale';
import { useLocale } from '../../Language/LocaleProvider';
import { useServices } from '../../Redux/hooks';
import { createCityLocation, type City } from '../../Rules/cities/city';
import { searchCities } from '../../Rules/cities/citySearch';
import { parseCoordinates } from '../../Rules/cities/coordinateInput';
import { reverseGeocodeCoordinates } from '../../Rules/cities/nearestCity';
import { calculateDistanceKm } from '../../Rules/geo';
import type { Location } from '../../Rules/prayer/types';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  cities: City[];
  query: string;
  onChoose: (location: Location) => void;
}

/** Returns the text that disambiguates `city`, for example "MI · United States". */
function formatCityRegion(city: City, cities: City[], { t, language }: Locale): string {
  const landmark = city.landmarkIndex === null ? undefined : cities[city.landmarkIndex];
  const landmarkText =
    landmark &&
    t('prayer.location.landmark', {
      distance: Math.round(calculateDistanceKm(city, landmark)),
      location: landmark.name[language],
    });
  return [city.stateCode, city.countryName[language], landmarkText].filter(Boolean).join(t('prayer.separator'));
}

export const CityList = memo(function CityList({ cities, query, onChoose }: Props) {
  const locale = useLocale();
  const { t, language } = locale;
  const { clock } = useServices();

  const coordinates = parseCoordinates(query);
  if (coordinates) {
    const description = reverseGeocodeCoordinates(cities, coordinates, null);
    return (
      <ListRow
        testID="coordinates-result"
        title={t('prayer.location.useCoordinates')}
        subtitle={t('prayer.location.near', { location: description.name[language] })}
        onPress={() => onChoose({ ...coordinates, ...description, source: 'manual', updatedAt: clock.getTime() })}
      />
    );
  }

  const results = searchCities(cities, query);
  if (results.length === 0) return <EmptyState icon="map-search-outline" message={t('prayer.location.noResults')} />;
  return (
    <View>
      {results.map((city, rank) => (
        // Keyed by rank, so that a keystroke updates the rows instead of remounting them.
        <CityRow
          key={rank}
          rank={rank}
          city={city}
          region={formatCityRegion(city, cities, locale)}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
});

interface CityRowProps extends Pick<Props, 'onChoose'> {
  rank: number;
  city: City;
  region: string;
}

// Lighter than ListRow, because a keystroke can render every row.
const CityRow = memo(function CityRow({ rank, city, region, onChoose }: CityRowProps) {
  const { language } = useLocale();
  const { clock } = useServices();
  const colors = useColors();
  return (
    <Touchable
      testID={`city-result-${rank}`}
      onPress={() => onChoose(createCityLocation(city, clock.getTime()))}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <AppText isBold>{city.name[language]}</AppText>
      <AppText variant="caption" tone="mutedText">
        {region}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 9, borderBottomWidth: 1 },
});
