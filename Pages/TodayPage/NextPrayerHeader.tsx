// Home's header: the next prayer and its day's times, or the way to set a location.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatRemainingTime, formatSpokenTime, formatTimeName } from '../../Language/prayerLabels';
import { useAppSelector } from '../../Redux/hooks';
import type { Location } from '../../Rules/prayer/types';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { PrayerPrompt } from '../Components/PrayerPrompt';
import { Touchable } from '../Components/Touchable';
import { usePrayerSchedule } from '../Hooks/usePrayerSchedule';
import { Countdown } from './Countdown';
import { FastingRow } from './FastingRow';
import { LocationDateRow } from './LocationDateRow';
import { PrayerTimesRow } from './PrayerTimesRow';

export function NextPrayerHeader() {
  const location = useAppSelector((state) => state.prayer.location);
  return <View style={styles.header}>{location ? <Schedule location={location} /> : <MissingLocation />}</View>;
}

function Schedule({ location }: { location: Location }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { today, next, fastingDay, currentTime } = usePrayerSchedule(location);
  return (
    <>
      <LocationDateRow location={location} date={today.date} />
      <Touchable
        testID="next-prayer"
        aria-label={locale.t('prayer.nextPrayerLabel', {
          prayer: formatSpokenTime(next.day, next.prayer, location.timeZone, locale),
          remainingTime: formatRemainingTime(next.time - currentTime, locale),
        })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Prayer', params: { tab: undefined } })}
        style={styles.main}
      >
        <AppText variant="display" align="center">
          {formatTimeName(next.prayer, next.day.date, locale)}
        </AppText>
        <Countdown targetTime={next.time} />
      </Touchable>
      <PrayerTimesRow next={next} timeZone={location.timeZone} />
      {fastingDay && (
        <FastingRow day={fastingDay} isTomorrow={fastingDay.date > today.date} timeZone={location.timeZone} />
      )}
      <PrayerPrompt location={location} />
    </>
  );
}

function MissingLocation() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useAppSelector((state) => state.device.today);
  return (
    <>
      <LocationDateRow location={null} date={today} />
      <View style={[styles.main, styles.missingLocation]}>
        <AppText role="heading" variant="title" align="center">
          {t('prayer.title')}
        </AppText>
        <AppText align="center">{t('prayer.location.missing')}</AppText>
        <Button
          testID="set-location"
          icon="map-marker-outline"
          label={t('prayer.location.set')}
          onPress={() => navigation.navigate('Location')}
          style={styles.locationButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 16 },
  main: { flexGrow: 1, justifyContent: 'center' },
  missingLocation: { gap: 10 },
  locationButton: { alignSelf: 'center', marginVertical: 8 },
});
