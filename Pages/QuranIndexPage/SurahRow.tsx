// One surah in a list: its number, names, revelation type and verse count.
import { useNavigation } from '@react-navigation/native';
import { getSurah } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahDetails, formatSurahName } from '../../Language/quranLabels';
import { AppText } from '../Components/AppText';
import { ListRow } from '../Components/ListRow';
import { StarBadge } from '../Components/StarBadge';

interface Props {
  surah: number;
}

export function SurahRow({ surah }: Props) {
  const navigation = useNavigation();
  const locale = useLocale();
  const arabicName = (
    <AppText variant="title" script="ar">
      {getSurah(surah).nameAr}
    </AppText>
  );

  return (
    <ListRow
      testID={`surah-${surah}`}
      start={<StarBadge number={surah} />}
      title={formatSurahName(surah, locale)}
      subtitle={formatSurahDetails(surah, locale)}
      end={locale.language === 'en' ? arabicName : undefined}
      onPress={() => navigation.navigate('Reader', { surah })}
    />
  );
}
