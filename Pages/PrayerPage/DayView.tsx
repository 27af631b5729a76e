// Today's six times, with the method and the alert status beneath them.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { getZonedTime } from '../../Rules/dates';
import { resolveConvention } from '../../Rules/prayer/settings';
import { TIME_NAMES, type Location, type PrayerDay } from '../../Rules/prayer/types';
import { ListRow } from '../Components/ListRow';
import { Notice } from '../Components/Notice';
import { PrayerPrompt } from '../Components/PrayerPrompt';
import { ScrollContent } from '../Components/ScrollContent';
import { usePrayerSchedule } from '../Hooks/usePrayerSchedule';
import { AlertStatusRow } from './Alerts/AlertStatusRow';
import { WholeAdhanOffer } from './Alerts/WholeAdhanOffer';
import { TimeRow } from './TimeRow';

interface Props {
  location: Location;
}

export function DayView({ location }: Props) {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const settings = useAppSelector((state) => state.prayer.settings);
  const deviceTimeZone = useAppSelector((state) => state.device.timeZone);
  const { today, next, currentTime } = usePrayerSchedule(location);
  const { method, asrSchool } = resolveConvention(location.countryCode, settings);
  const differsFromDeviceClock =
    getZonedTime(currentTime, location.timeZone).offset !== getZonedTime(currentTime, deviceTimeZone).offset;

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <WholeAdhanOffer />
      <PrayerPrompt location={location} />
      <View>
        {TIME_NAMES.map((name) => (
          <TimeRow
            key={name}
            name={name}
            day={today}
            next={name === next.prayer ? next : null}
            currentTime={currentTime}
            adjustmentMinutes={settings.adjustments[name]}
            timeZone={location.timeZone}
          />
        ))}
      </View>
      <EstimateNotice day={today} />
      {differsFromDeviceClock && (
        <Notice icon="clock-outline" message={t('prayer.notes.localClock', { location: location.name[language] })} />
      )}
      <ListRow
        testID="prayer-settings"
        shape="card"
        title={t(`prayer.settings.summary.${asrSchool}`, { method: t(`prayer.methods.${method}`) })}
        onPress={() => navigation.navigate('PrayerSettings')}
      />
      <AlertStatusRow />
    </ScrollContent>
  );
}

function EstimateNotice({ day: { estimatedTimes, substituteLatitude } }: { day: PrayerDay }) {
  const { t } = useLocale();
  if (estimatedTimes.length === 0) return null;
  const message =
    substituteLatitude === null
      ? t('prayer.notes.shortNight')
      : t('prayer.notes.substituteLatitude', { latitude: Number(Math.abs(substituteLatitude).toFixed(1)) });
  return <Notice message={message} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: 16, gap: 10 },
});
