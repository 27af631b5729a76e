// In Ramadan, the end of suhoor (Fajr) and the time of iftar (Maghrib).
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { PrayerDay } from '../../Rules/prayer/types';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { Icon } from '../Components/Icon';

interface Props {
  day: PrayerDay;
  isTomorrow: boolean;
  timeZone: string;
}

const FASTING_EVENTS = [
  { event: 'suhoor', prayer: 'fajr', icon: 'moon-waning-crescent' },
  { event: 'iftar', prayer: 'maghrib', icon: 'weather-sunset-down' },
] as const;

export function FastingRow({ day, isTomorrow, timeZone }: Props) {
  const { t, formatTime } = useLocale();
  return (
    <Card style={styles.row}>
      {FASTING_EVENTS.map(({ event, prayer, icon }) => (
        <View key={event} accessible testID={event} style={styles.event}>
          <Icon name={icon} size={22} tone="accent" />
          <View style={styles.texts}>
            <AppText variant="caption">{t(`prayer.${event}.${isTomorrow ? 'tomorrow' : 'today'}`)}</AppText>
            <AppText isBold>{formatTime(day.times[prayer], timeZone)}</AppText>
            {day.estimatedTimes.includes(prayer) && <AppText variant="caption">{t('prayer.estimated')}</AppText>}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 10, paddingVertical: 8 },
  event: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  texts: { flexShrink: 1 },
});
