// A bar chart of the last seven days' totals.
import { StyleSheet, View } from 'react-native';
import type { DayTotal } from '../../Database/queries/tasbihHistory';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';

interface Props {
  totals: DayTotal[];
}

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
const LABEL_PROPS = { size: 13, align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

export function WeekChart({ totals }: Props) {
  const { t, formatDate, formatNumber } = useLocale();
  const colors = useColors();
  const weekTotal = totals.reduce((sum, { total }) => sum + total, 0);
  const maxTotal = Math.max(1, ...totals.map(({ total }) => total));
  return (
    <Card testID="tasbih-chart">
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {t('tasbih.history.lastSevenDays')}
        </AppText>
        <AppText isBold tone="accent">
          {t('tasbih.history.total', { total: weekTotal })}
        </AppText>
      </View>
      <View style={styles.columns}>
        {totals.map(({ date, total }) => {
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * total) / maxTotal);
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formatDate(date, { weekday: 'long' })}: ${formatNumber(total)}`}
              style={styles.column}
            >
              {total > 0 && <AppText {...LABEL_PROPS}>{formatNumber(total)}</AppText>}
              <View style={[styles.bar, { height, backgroundColor: total > 0 ? colors.accent : colors.divider }]} />
              <AppText {...LABEL_PROPS} tone="mutedText">
                {formatDate(date, { weekday: 'short' })}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -8 },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  bar: { width: 22, borderRadius: 7 },
});
