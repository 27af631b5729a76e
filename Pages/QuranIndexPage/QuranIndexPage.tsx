// The Quran tab: surahs, juz and bookmarks under one search box.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { preloadSearchIndexes } from '../../Content/Quran/search';
import { useLocale } from '../../Language/LocaleProvider';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { DomedTabs } from '../Components/DomedTabs';
import { SearchField } from '../Components/SearchField';
import { SheetScreen } from '../Components/SheetScreen';
import { BookmarkList } from './BookmarkList';
import { JuzList } from './JuzList';
import { SearchResults } from './SearchResults';
import { SurahList } from './SurahList';

const TABS = ['surahs', 'juz', 'bookmarks'] as const;
const TAB_LISTS = { surahs: SurahList, juz: JuzList, bookmarks: BookmarkList };

type Tab = (typeof TABS)[number];

export function QuranIndexPage() {
  const { t } = useLocale();
  const [tab, setTab] = useState<Tab>('surahs');
  const [query, setQuery] = useState('');
  const TabList = TAB_LISTS[tab];

  function selectTab(selectedTab: Tab) {
    setTab(selectedTab);
    setQuery('');
  }

  const header = (
    <>
      <AppText role="heading" variant="title" script="ar" size={36} align="center" style={styles.title}>
        {t('quran.title')}
      </AppText>
      <DomedTabs
        options={TABS.map((value) => ({ value, label: t(`quran.tabs.${value}`) }))}
        value={tab}
        onChange={selectTab}
      />
    </>
  );

  return (
    <SheetScreen header={header}>
      <SearchField
        testID="quran-search"
        placeholder={t('quran.search.placeholder')}
        value={query}
        onChangeText={setQuery}
        onFocus={() => void preloadSearchIndexes()}
        style={styles.searchField}
      />
      {query.trim() === '' ? <TabList /> : <SearchResults query={query} onClear={() => setQuery('')} />}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8 },
  searchField: { marginTop: 14, marginBottom: 4, marginHorizontal: SCREEN_PADDING },
});
