// The Prayer tab: today's times, the month's table and the Qibla.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatHijriDate } from '../../Language/prayerLabels';
import { useAppSelector } from '../../Redux/hooks';
import type { TabPageProps } from '../../routes';
import type { Location } from '../../Rules/prayer/types';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { DomedTabs } from '../Components/DomedTabs';
import { EmptyState } from '../Components/EmptyState';
import { IconButton } from '../Components/IconButton';
import { LoadingState } from '../Components/LoadingState';
import { SheetScreen } from '../Components/SheetScreen';
import { useAsync } from '../Hooks/useAsync';
import { useLocationDate } from '../Hooks/useLocationDate';
import { DayView } from './DayView';
import { MonthView } from './MonthView';

const TABS = ['today', 'month', 'qibla'] as const;

export function PrayerPage({ navigation, route }: TabPageProps<'Prayer'>) {
  const locale = useLocale();
  const { t, language, formatDate } = locale;
  const location = useAppSelector((state) => state.prayer.location);
  const hijriOffsetDays = useAppSelector((state) => state.prayer.settings.hijriOffsetDays);
  const today = useLocationDate();
  const selectedTab = TABS.find((tab) => tab === route.params?.tab) ?? 'today';
  const openLocationPage = () => navigation.navigate('Location');

  const header = (
    <>
      <AppText testID="prayer-date" variant="caption" align="center" style={styles.date}>
        {formatDate(today, { weekday: 'long', day: 'numeric', month: 'long' })}
        {t('prayer.separator')}
        {formatHijriDate(today, hijriOffsetDays, locale)}
      </AppText>
      <DomedTabs
        options={TABS.map((value) => ({ value, label: t(`prayer.tabs.${value}`) }))}
        value={selectedTab}
        onChange={(tab) => navigation.setParams({ tab: tab === 'today' ? undefined : tab })}
      />
    </>
  );

  if (!location) {
    return (
      <SheetScreen title={t('prayer.title')} header={header}>
        <EmptyState
          icon="map-marker-outline"
          message={t('prayer.location.missing')}
          action={{ label: t('prayer.location.set'), onPress: openLocationPage }}
        />
      </SheetScreen>
    );
  }

  const locationButton = (
    <IconButton
      testID="change-location"
      icon="map-marker-outline"
      label={t('prayer.location.change', { location: location.name[language] })}
      onPress={openLocationPage}
    />
  );
  return (
    <SheetScreen title={location.name[language]} header={header} headerEnd={locationButton}>
      {selectedTab === 'today' && <DayView location={location} />}
      {selectedTab === 'month' && <MonthView location={location} today={today} />}
      {selectedTab === 'qibla' && <LazyQiblaView location={location} />}
    </SheetScreen>
  );
}

// The compass needs the geomagnetic model, which the other two tabs do not.
const importQiblaView = () => import('./Qibla/QiblaView');

function LazyQiblaView({ location }: { location: Location }) {
  const result = useAsync(importQiblaView);
  return result.data ? <result.data.QiblaView location={location} /> : <LoadingState result={result} />;
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
});
