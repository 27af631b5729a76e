// Links to the next and previous surahs, after the last verse.
import { StyleSheet, View } from 'react-native';
import { SURAHS } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahName } from '../../Language/quranLabels';
import { Button } from '../Components/Button';
import { ROW_PADDING } from './textRow';

interface Props {
  surah: number;
  onOpenSurah: (surah: number) => void;
}

export function SurahFooter({ surah, onOpenSurah }: Props) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <View style={styles.footer}>
      {surah < SURAHS.length && (
        <Button
          testID="next-surah"
          kind="secondary"
          label={t('quran.reader.nextSurah', { surah: formatSurahName(surah + 1, locale) })}
          onPress={() => onOpenSurah(surah + 1)}
        />
      )}
      {surah > 1 && (
        <Button
          testID="previous-surah"
          kind="plain"
          label={t('quran.reader.previousSurah', { surah: formatSurahName(surah - 1, locale) })}
          onPress={() => onOpenSurah(surah - 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 4, padding: ROW_PADDING },
});
