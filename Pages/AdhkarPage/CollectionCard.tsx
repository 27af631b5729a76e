// A pale card that shows today's progress in a collection and opens its session.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { Collection } from '../../Rules/adhkar/collections';
import { CARD_RADIUS } from '../../Theme/metrics';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { COLLECTION_ICONS } from '../Components/collectionIcons';
import { Icon } from '../Components/Icon';
import { ProgressBar } from '../Components/ProgressBar';
import { StarBadge } from '../Components/StarBadge';
import { Touchable } from '../Components/Touchable';
import { useCollectionProgress } from '../Hooks/useCollectionProgress';

interface Props {
  collection: Collection;
  onPress: () => void;
}

export function CollectionCard({ collection, onPress }: Props) {
  const { t } = useLocale();
  const { palette } = useTheme();
  const { done, total, isCompleted, description } = useCollectionProgress(collection);
  const name = t(`adhkar.names.${collection}`);
  return (
    <SurfaceContext value="page">
      <Touchable
        testID={`collection-${collection}`}
        aria-label={`${name}, ${description}`}
        onPress={onPress}
        style={[styles.card, { backgroundColor: palette.page }]}
      >
        <StarBadge icon={COLLECTION_ICONS[collection]} size={52} tone="accent" />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" tone="mutedText">
              {t('adhkar.fraction', { done, total })}
            </AppText>
          </View>
          <ProgressBar progress={done / total} label={description} />
        </View>
        {isCompleted ? (
          <Icon name="check-circle" tone="accent" />
        ) : (
          <Icon name="chevron-right" tone="mutedText" isDirectional />
        )}
      </Touchable>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, borderRadius: CARD_RADIUS },
  details: { flex: 1, gap: 4, paddingBottom: 6 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
