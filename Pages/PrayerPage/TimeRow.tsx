// One of today's times, with its labels and its alert button.
import { StyleSheet, View } from 'react-native';
import type { Locale } from '../../Language/locale';
import { useLocale } from '../../Language/LocaleProvider';
import { formatRemainingTime, formatSignedNumber, formatTimeName } from '../../Language/prayerLabels';
import type { PrayerOccurrence } from '../../Rules/prayer/schedule';
import type { PrayerDay, TimeName } from '../../Rules/prayer/types';
import { CARD_RADIUS, TOUCH_TARGET } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import type { IconName } from '../Components/Icon';
import { ListRow } from '../Components/ListRow';
import { StarBadge } from '../Components/StarBadge';
import { PrayerAlertButton } from './Alerts/PrayerAlertButton';

interface Props {
  name: TimeName;
  day: PrayerDay;
  /** The next prayer if it has this row's name; otherwise null. It can belong to yesterday or tomorrow. */
  next: PrayerOccurrence | null;
  currentTime: number;
  adjustmentMinutes: number;
  timeZone: string;
}

const TIME_ICONS: Record<TimeName, IconName> = {
  fajr: 'weather-sunset-up',
  sunrise: 'white-balance-sunny',
  dhuhr: 'weather-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

function formatLabels({ name, day, next, currentTime, adjustmentMinutes, timeZone }: Props, locale: Locale): string[] {
  const { t, formatTime } = locale;
  const labels: string[] = [];
  if (next && next.day.date !== day.date) {
    const key = next.day.date > day.date ? 'prayer.tomorrowAt' : 'prayer.tonightAt';
    labels.push(t(key, { time: formatTime(next.time, timeZone) }));
  }
  if (next) labels.push(formatRemainingTime(next.time - currentTime, locale));
  const isEstimated = day.estimatedTimes.includes(name) || next?.day.estimatedTimes.includes(name);
  if (isEstimated) labels.push(t('prayer.estimated'));
  if (name === 'isha' && day.hasRamadanIsha) labels.push(t('prayer.ramadanIsha'));
  if (adjustmentMinutes !== 0) {
    labels.push(t('prayer.adjusted', { minutes: formatSignedNumber(adjustmentMinutes, locale) }));
  }
  return labels;
}

export function TimeRow(props: Props) {
  const { name, day, next, timeZone } = props;
  const locale = useLocale();
  const colors = useColors();
  const tone = next ? 'accent' : undefined;
  return (
    <ListRow
      testID={`row-${name}`}
      tone={tone}
      start={<StarBadge icon={TIME_ICONS[name]} tone={tone} />}
      title={formatTimeName(name, day.date, locale)}
      subtitle={formatLabels(props, locale).join('\n') || undefined}
      style={next && [styles.nextRow, { backgroundColor: colors.card }]}
      end={
        <View style={styles.end}>
          <AppText testID={`time-${name}`} isBold size={locale.isRtl ? 21 : 18} tone={tone}>
            {locale.formatTime(day.times[name], timeZone)}
          </AppText>
          <View style={styles.alert}>{name !== 'sunrise' && <PrayerAlertButton prayer={name} tone={tone} />}</View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  nextRow: { marginHorizontal: -10, paddingHorizontal: 10, borderRadius: CARD_RADIUS, borderBottomWidth: 0 },
  end: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  alert: { width: TOUCH_TARGET, marginEnd: -6 },
});
