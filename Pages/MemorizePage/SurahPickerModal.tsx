// A searchable list of the surahs.
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { searchSurahs } from '../../Content/Quran/search';
import { SURAHS } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahDetails, formatSurahName } from '../../Language/quranLabels';
import { CapsuleModal } from '../Components/CapsuleModal';
import { EmptyState } from '../Components/EmptyState';
import { Icon } from '../Components/Icon';
import { ListRow } from '../Components/ListRow';
import { SearchField } from '../Components/SearchField';
import { StarBadge } from '../Components/StarBadge';

interface Props {
  value: number;
  onSelect: (surah: number) => void;
  onClose: () => void;
}

const ALL_SURAH_NUMBERS = SURAHS.map(({ number }) => number);

export function SurahPickerModal({ value, onSelect, onClose }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  return (
    <CapsuleModal hasOwnScroll title={t('memorization.picker.surahTitle')} onClose={onClose}>
      <SearchField
        testID="memorize-surah-search"
        placeholder={t('memorization.picker.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        key={query}
        data={isSearching ? searchSurahs(query) : ALL_SURAH_NUMBERS}
        initialScrollIndex={isSearching ? undefined : value - 1}
        keyboardShouldPersistTaps="handled"
        keyExtractor={String}
        ListEmptyComponent={<EmptyState icon="book-search-outline" message={t('memorization.picker.noSurah')} />}
        renderItem={({ item: surah }) => (
          <ListRow
            testID={`option-${surah}`}
            role="radio"
            aria-checked={surah === value}
            start={<StarBadge number={surah} />}
            title={formatSurahName(surah, locale)}
            subtitle={formatSurahDetails(surah, locale)}
            end={surah === value && <Icon name="check-circle" tone="accent" />}
            onPress={() => onSelect(surah)}
          />
        )}
      />
    </CapsuleModal>
  );
}
