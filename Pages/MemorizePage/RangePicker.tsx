// Chooses the surah and the first and last verse.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSurah } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahDetails, formatSurahName } from '../../Language/quranLabels';
import type { RangeRequest } from '../../Rules/memorization/range';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { Icon } from '../Components/Icon';
import { ListRow } from '../Components/ListRow';
import { StarBadge } from '../Components/StarBadge';
import { SurahPickerModal } from './SurahPickerModal';
import { VerseStepper } from './VerseStepper';

interface Props {
  range: VerseRange;
  onChange: (range: RangeRequest) => void;
}

export function RangePicker({ range: { surah, fromVerse, toVerse }, onChange }: Props) {
  const locale = useLocale();
  const [isSurahPickerOpen, setIsSurahPickerOpen] = useState(false);
  const { verseCount } = getSurah(surah);

  function selectSurah(selectedSurah: number) {
    setIsSurahPickerOpen(false);
    if (selectedSurah !== surah) onChange({ surah: selectedSurah });
  }

  return (
    <>
      <ListRow
        testID="memorize-surah"
        shape="card"
        start={<StarBadge number={surah} size={42} tone="accent" />}
        title={formatSurahName(surah, locale)}
        subtitle={formatSurahDetails(surah, locale)}
        end={<Icon name="chevron-down" />}
        onPress={() => setIsSurahPickerOpen(true)}
      />
      <View style={styles.steppers}>
        <VerseStepper
          testID="memorize-from"
          label={locale.t('memorization.picker.from')}
          value={fromVerse}
          verseCount={verseCount}
          onChange={(verse) => onChange({ surah, fromVerse: verse, toVerse: Math.max(verse, toVerse) })}
        />
        <VerseStepper
          testID="memorize-to"
          label={locale.t('memorization.picker.to')}
          value={toVerse}
          firstGridVerse={fromVerse}
          verseCount={verseCount}
          onChange={(verse) => onChange({ surah, fromVerse: Math.min(verse, fromVerse), toVerse: verse })}
        />
      </View>
      {isSurahPickerOpen && (
        <SurahPickerModal value={surah} onSelect={selectSurah} onClose={() => setIsSurahPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', gap: 8 },
});
