// The table of a month's times, with buttons for the months before and after.
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatHijriMonth } from '../../Language/prayerLabels';
import { useAppSelector } from '../../Redux/hooks';
import type { IsoDate } from '../../Rules/dates';
import { calculatePrayerMonth } from '../../Rules/prayer/prayerMonth';
import type { Location } from '../../Rules/prayer/types';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { IconButton } from '../Components/IconButton';
import { MonthTable } from './MonthTable';

interface Props {
  location: Location;
  today: IsoDate;
}

export const MonthView = memo(function MonthView({ location, today }: Props) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const settings = useAppSelector((state) => state.prayer.settings);
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDate, days } = calculatePrayerMonth(today, monthOffset, location, settings);
  const hijriMonths = new Set(days.map((day) => formatHijriMonth(day.date, settings.hijriOffsetDays, locale)));

  return (
    <>
      <View style={styles.monthBar}>
        <IconButton
          testID="previous-month"
          icon="chevron-left"
          isDirectional
          label={t('prayer.month.previous')}
          onPress={() => setMonthOffset((offset) => offset - 1)}
        />
        <View aria-live="polite" style={styles.monthNames}>
          <AppText role="heading" variant="heading" align="center">
            {formatDate(firstDate, { month: 'long', year: 'numeric' })}
          </AppText>
          <AppText variant="caption" tone="mutedText" align="center">
            {[...hijriMonths].join(' – ')}
          </AppText>
        </View>
        <IconButton
          testID="next-month"
          icon="chevron-right"
          isDirectional
          label={t('prayer.month.next')}
          onPress={() => setMonthOffset((offset) => offset + 1)}
        />
      </View>
      <MonthTable
        key={firstDate}
        days={days}
        today={today}
        timeZone={location.timeZone}
        hijriOffsetDays={settings.hijriOffsetDays}
      />
      {days.some((day) => day.estimatedTimes.length > 0) && (
        <AppText variant="caption" align="center" style={styles.footnote}>
          {t('prayer.estimatedFootnote')}
        </AppText>
      )}
      {days.some((day) => day.hasRamadanIsha) && (
        <AppText variant="caption" align="center" style={styles.footnote}>
          {t('prayer.month.ramadanIsha')}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  monthBar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SCREEN_PADDING, paddingTop: 12 },
  monthNames: { flex: 1 },
  footnote: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
});
