// The result: the score, each verse marked word by word, and the next steps.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { findSurah, getSurah } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { checkDiscarded } from '../../Redux/slices/memorization';
import type { MemorizationAttempt } from '../../Rules/memorization/history';
import type { RangeRequest } from '../../Rules/memorization/range';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { FramedPage } from '../Components/FramedPage';
import { ActionBar } from './ActionBar';
import { FooterNote } from './FooterNote';
import { MarkedVerse } from './MarkedVerse';
import { ScoreSummary } from './ScoreSummary';

interface Props {
  attempt: MemorizationAttempt;
  onChangeRange: (range: RangeRequest) => void;
}

/** Returns undefined at the end of the Quran. */
function findNextRange({ surah, toVerse }: VerseRange): RangeRequest | undefined {
  if (toVerse < getSurah(surah).verseCount) return { surah, fromVerse: toVerse + 1 };
  return findSurah(surah + 1) && { surah: surah + 1 };
}

export function ResultView({ attempt, onChangeRange }: Props) {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { surah, diff } = attempt;
  const nextRange = findNextRange(attempt);

  return (
    <>
      <ScoreSummary diff={diff} />
      <FramedPage>
        <FlashList
          data={[...new Set(diff.map(({ verse }) => verse))]}
          keyExtractor={String}
          contentContainerStyle={styles.verses}
          renderItem={({ item: verse }) => (
            <MarkedVerse reference={{ surah, verse }} words={diff.filter((word) => word.verse === verse)} />
          )}
          ListFooterComponent={<FooterNote message={t('memorization.result.note')} />}
        />
      </FramedPage>
      <ActionBar
        secondary={
          nextRange && {
            testID: 'memorize-next',
            label: t(nextRange.surah === surah ? 'memorization.result.nextVerses' : 'memorization.result.nextSurah'),
            onPress: () => onChangeRange(nextRange),
          }
        }
        primary={{ testID: 'memorize-again', label: t('common.retry'), onPress: () => dispatch(checkDiscarded()) }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  verses: { paddingVertical: 16 },
});
