// The five times of the next prayer's day, side by side. After Isha they are tomorrow's.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatCompactTime, formatSpokenTime, formatTimeName } from '../../Language/prayerLabels';
import type { PrayerOccurrence } from '../../Rules/prayer/schedule';
import { PRAYERS } from '../../Rules/prayer/types';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';

interface Props {
  next: PrayerOccurrence;
  timeZone: string;
}

// Five columns leave no room to wrap, so large system text shrinks to fit.
const CELL_TEXT_PROPS = { align: 'center', numberOfLines: 1, adjustsFontSizeToFit: true } as const;

export function PrayerTimesRow({ next, timeZone }: Props) {
  const locale = useLocale();
  const colors = useColors();
  const { day } = next;
  return (
    <View>
      <View style={styles.row}>
        {PRAYERS.map((prayer) => {
          const isNext = prayer === next.prayer;
          const tone = isNext ? 'accent' : 'text';
          return (
            <View
              key={prayer}
              accessible
              role="group"
              aria-label={formatSpokenTime(day, prayer, timeZone, locale)}
              style={[styles.cell, isNext && { backgroundColor: colors.card }]}
            >
              <AppText variant="caption" tone={tone} {...CELL_TEXT_PROPS}>
                {formatTimeName(prayer, day.date, locale)}
              </AppText>
              <AppText isBold tone={tone} {...CELL_TEXT_PROPS}>
                {formatCompactTime(day, prayer, timeZone, locale)}
              </AppText>
            </View>
          );
        })}
      </View>
      {day.estimatedTimes.length > 0 && (
        <AppText variant="caption" align="center">
          {locale.t('prayer.estimatedFootnote')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, paddingVertical: 8, borderRadius: 16 },
});
