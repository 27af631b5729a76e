// The 114 surahs, under the reading position and the recent ones.
import type { ListRenderItem } from 'react-native';
import { SURAHS, type Surah } from '../../Content/Quran/surahs';
import { IndexList } from './IndexList';
import { RecentPositionList } from './RecentPositionList';
import { SurahRow } from './SurahRow';

const renderSurah: ListRenderItem<Surah> = ({ item }) => <SurahRow surah={item.number} />;

export function SurahList() {
  return (
    <>
      <RecentPositionList />
      <IndexList data={SURAHS} renderItem={renderSurah} />
    </>
  );
}
