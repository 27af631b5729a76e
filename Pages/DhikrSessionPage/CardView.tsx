// The current card between the session's progress and its previous and next buttons.
import { StyleSheet, View } from 'react-native';
import { CARDS } from '../../Content/Adhkar/cards';
import type { DhikrItem } from '../../Content/Adhkar/types';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { selectSessionProgress } from '../../Redux/slices/adhkar';
import { showCard } from '../../Redux/thunks/adhkar';
import { countFinishedCards, getRemainingCount } from '../../Rules/adhkar/progress';
import { AppText } from '../Components/AppText';
import { IconButton } from '../Components/IconButton';
import { ProgressBar } from '../Components/ProgressBar';
import { useKeepAwake } from '../Hooks/useKeepAwake';
import { DhikrCard } from './DhikrCard';

interface Props {
  item: DhikrItem;
}

export function CardView({ item }: Props) {
  useKeepAwake();
  const { t, formatDate } = useLocale();
  const dispatch = useAppDispatch();
  const total = CARDS[item.collection].length;
  const cardIndex = item.order - 1;
  const done = useAppSelector((state) => countFinishedCards(CARDS[item.collection], selectSessionProgress(state)));
  const isFinished = useAppSelector((state) => getRemainingCount(item, selectSessionProgress(state)) === 0);
  const sessionDate = useAppSelector((state) => state.adhkar.session?.date);
  const today = useAppSelector((state) => state.device.today);

  return (
    <>
      <View style={styles.status}>
        <ProgressBar progress={done / total} label={t('adhkar.progress', { done, total })} />
        <View style={styles.row}>
          <AppText testID="dhikr-position" variant="caption" tone="mutedText">
            {t('adhkar.session.position', { order: item.order, total })}
          </AppText>
          <AppText variant="caption" tone="mutedText">
            {t('adhkar.session.repeat', { count: item.repeat })}
          </AppText>
        </View>
        {sessionDate && sessionDate !== today && (
          <AppText variant="caption" tone="accent" align="center">
            {t('adhkar.session.countingFor', { date: formatDate(sessionDate, { weekday: 'long' }) })}
          </AppText>
        )}
      </View>
      <DhikrCard item={item} />
      <View style={[styles.row, styles.navigation]}>
        <IconButton
          testID="dhikr-previous"
          icon="chevron-left"
          isDirectional
          label={t('common.previous')}
          disabled={cardIndex === 0}
          onPress={() => dispatch(showCard(cardIndex - 1))}
        />
        <AppText variant="caption" tone="mutedText" align="center" style={styles.hint}>
          {t(isFinished ? 'adhkar.session.finishedHint' : 'adhkar.session.tapHint')}
        </AppText>
        <IconButton
          testID="dhikr-next"
          icon="chevron-right"
          isDirectional
          label={t('common.next')}
          disabled={item.order === total}
          onPress={() => dispatch(showCard(cardIndex + 1))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: 24, paddingTop: 14, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  navigation: { paddingHorizontal: 16, paddingVertical: 6 },
  hint: { flex: 1 },
});
