// Today's progress in one adhkar collection, for Home and the Adhkar tab.
import { CARDS } from '../../Content/Adhkar/cards';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectCompletedCollections, selectTodayProgress } from '../../Redux/slices/adhkar';
import type { Collection } from '../../Rules/adhkar/collections';
import { countFinishedCards } from '../../Rules/adhkar/progress';

export function useCollectionProgress(collection: Collection) {
  const { t } = useLocale();
  const total = CARDS[collection].length;
  const isCompleted = useAppSelector((state) => selectCompletedCollections(state).includes(collection));
  const finishedCount = useAppSelector((state) => countFinishedCards(CARDS[collection], selectTodayProgress(state)));
  const done = isCompleted ? total : finishedCount;
  const description = isCompleted ? t('adhkar.completedToday') : t('adhkar.progress', { done, total });
  return { done, total, isCompleted, description };
}
