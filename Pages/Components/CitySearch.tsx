// A search box over the bundled cities, with its results.
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadCities } from '../../Content/Cities/cities';
import { useLocale } from '../../Language/LocaleProvider';
import type { Location } from '../../Rules/prayer/types';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { useAsync } from '../Hooks/useAsync';
import { AppText } from './AppText';
import { CityList } from './CityList';
import { LoadingState } from './LoadingState';
import { ScrollContent } from './ScrollContent';
import { SearchField } from './SearchField';

interface Props {
  onChoose: (location: Location) => void;
  /** Shown instead of the results while the search box is empty. */
  children?: ReactNode;
}

export function CitySearch({ onChoose, children }: Props) {
  const { t } = useLocale();
  const cities = useAsync(loadCities);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function renderContent() {
    if (deferredQuery === '') {
      return (
        <>
          <AppText variant="caption" tone="mutedText" align="center">
            {t('prayer.location.searchHint')}
          </AppText>
          {children}
        </>
      );
    }
    if (!cities.data) return <LoadingState result={cities} />;
    return <CityList cities={cities.data} query={deferredQuery} onChoose={onChoose} />;
  }

  return (
    <View style={styles.search}>
      <SearchField
        testID="city-search"
        placeholder={t('prayer.location.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <ScrollContent contentContainerStyle={styles.content}>{renderContent()}</ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  field: { marginTop: SCREEN_PADDING, marginHorizontal: SCREEN_PADDING },
  content: { paddingTop: 10 },
});
