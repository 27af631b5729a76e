// The 30 juz, each with the verse and page at which it starts.
import { useNavigation } from '@react-navigation/native';
import { getPageNumber, JUZ_STARTS } from '../../Content/Quran/divisions';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { AppText } from '../Components/AppText';
import { ListRow } from '../Components/ListRow';
import { StarBadge } from '../Components/StarBadge';
import { IndexList } from './IndexList';

export function JuzList() {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;

  return (
    <IndexList
      data={JUZ_STARTS}
      renderItem={({ item: start, index }) => (
        <ListRow
          testID={`juz-${index + 1}`}
          start={<StarBadge number={index + 1} />}
          title={t('quran.juzNumber', { juz: index + 1 })}
          subtitle={formatVerseLabel(start, locale)}
          end={
            <AppText variant="caption" tone="mutedText">
              {t('quran.pageNumber', { page: getPageNumber(start) })}
            </AppText>
          }
          onPress={() => navigation.navigate('Reader', start)}
        />
      )}
    />
  );
}
