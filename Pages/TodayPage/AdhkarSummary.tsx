// Home's streak and one progress ring for each adhkar collection.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { COLLECTIONS, type Collection } from '../../Rules/adhkar/collections';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { ProgressRing } from '../Components/ProgressRing';
import { StreakChip } from '../Components/StreakChip';
import { Touchable } from '../Components/Touchable';
import { useCollectionProgress } from '../Hooks/useCollectionProgress';

function CollectionRing({ collection }: { collection: Collection }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { done, total, isCompleted, description } = useCollectionProgress(collection);
  return (
    <Touchable
      testID={`ring-${collection}`}
      aria-label={`${t(`adhkar.names.${collection}`)}, ${description}`}
      onPress={() => navigation.navigate('DhikrSession', { collection })}
      style={styles.ring}
    >
      <ProgressRing progress={done / total} size={90}>
        {isCompleted ? (
          <Icon name="check" size={34} />
        ) : (
          <AppText isBold size={17} align="center" maxFontSizeMultiplier={1.1}>
            {t('adhkar.fraction', { done, total })}
          </AppText>
        )}
      </ProgressRing>
      <AppText variant="label" align="center">
        {t(`adhkar.shortNames.${collection}`)}
      </AppText>
    </Touchable>
  );
}

export function AdhkarSummary() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.summary}>
      <View style={styles.headingRow}>
        <AppText role="heading" variant="heading">
          {t('adhkar.todayHeading')}
        </AppText>
        <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Adhkar' })} style={styles.streakButton}>
          <StreakChip testID="streak-current" />
        </Touchable>
      </View>
      <View style={styles.rings}>
        {COLLECTIONS.map((collection) => (
          <CollectionRing key={collection} collection={collection} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  headingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  streakButton: { justifyContent: 'center' },
  rings: { flexDirection: 'row' },
  ring: { flex: 1, alignItems: 'center', gap: 4 },
});
