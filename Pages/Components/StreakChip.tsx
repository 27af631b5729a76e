// The current streak in a small capsule.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectStreak } from '../../Redux/slices/adhkar';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  testID?: string;
}

export function StreakChip({ testID }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const { current: dayCount } = useAppSelector(selectStreak);
  return (
    <View style={[styles.chip, { backgroundColor: colors.card }]}>
      <Icon name="sprout" size={18} tone="accent" />
      <AppText testID={testID} variant="caption">
        {t('adhkar.streak.chip', { count: dayCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14, borderRadius: 19 },
});
