// The current and the best streak, with the rule that keeps a streak going.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectStreak } from '../../Redux/slices/adhkar';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { Icon, type IconName } from '../Components/Icon';

interface FigureProps {
  testID: string;
  icon: IconName;
  label: string;
  dayCount: number;
}

function StreakFigure({ testID, icon, label, dayCount }: FigureProps) {
  const { isRtl, formatNumber } = useLocale();
  return (
    <View accessible style={styles.figure}>
      <View style={styles.valueRow}>
        <Icon name={icon} size={22} tone="accent" />
        <AppText testID={testID} isBold size={isRtl ? 32 : 26} tone="accent">
          {formatNumber(dayCount)}
        </AppText>
      </View>
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function StreakCard() {
  const { t } = useLocale();
  const streak = useAppSelector(selectStreak);
  return (
    <Card>
      <View style={styles.figures}>
        <StreakFigure
          testID="adhkar-streak"
          icon="sprout"
          label={t('adhkar.streak.current')}
          dayCount={streak.current}
        />
        <StreakFigure testID="streak-best" icon="palm-tree" label={t('adhkar.streak.best')} dayCount={streak.best} />
      </View>
      {streak.current === 0 && (
        <AppText variant="caption" tone="mutedText" align="center">
          {t('adhkar.streak.rule')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: 12 },
  figure: { flex: 1, alignItems: 'center' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
