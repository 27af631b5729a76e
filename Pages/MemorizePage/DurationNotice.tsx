// Warns if the range is unlikely to fit one recording, and offers to shorten it.
import { useLocale } from '../../Language/LocaleProvider';
import type { VerseSpellings } from '../../Rules/memorization/expectedWords';
import {
  estimateRecitationSeconds,
  findLastVerseWithin,
  MAX_RECORDING_SECONDS,
  sliceVerses,
} from '../../Rules/memorization/range';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { Notice } from '../Components/Notice';

interface Props {
  range: VerseRange;
  surahVerses: VerseSpellings[];
  onChangeRange: (range: VerseRange) => void;
}

export function DurationNotice({ range, surahVerses, onChangeRange }: Props) {
  const { t } = useLocale();
  const estimatedSeconds = estimateRecitationSeconds(sliceVerses(surahVerses, range));
  if (estimatedSeconds <= MAX_RECORDING_SECONDS) return null;
  if (range.fromVerse === range.toVerse) return <Notice icon="timer-sand" message={t('memorization.verseTooLong')} />;

  const duration = t('memorization.minutes', { count: Math.ceil(estimatedSeconds / 60) });
  const toVerse = findLastVerseWithin(surahVerses, range.fromVerse, MAX_RECORDING_SECONDS);
  return (
    <Notice
      testID="memorize-too-long"
      icon="timer-sand"
      message={t('memorization.rangeTooLong', { duration })}
      action={{
        label: t('memorization.shortenRange', { verse: toVerse }),
        onPress: () => onChangeRange({ ...range, toVerse }),
      }}
    />
  );
}
