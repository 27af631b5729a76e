// The juz and page of the current verse, and the button that goes to another verse.
import { StyleSheet, View } from 'react-native';
import { getJuzNumber, getPageNumber } from '../../Content/Quran/divisions';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahName } from '../../Language/quranLabels';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { Touchable } from '../Components/Touchable';

interface Props extends VerseReference {
  onGoToVerse: () => void;
  /** If set, a button that returns to the recited verse replaces the juz and page. */
  onFollowRecitation?: () => void;
}

export function LocationBar({ surah, verse, onGoToVerse, onFollowRecitation }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const verseLabel = t('quran.verseNumber', { verse });

  return (
    <View style={styles.bar}>
      {onFollowRecitation ? (
        <Touchable testID="follow-recitation" onPress={onFollowRecitation} style={[styles.location, styles.button]}>
          <Icon name="volume-high" size={18} tone="accent" />
          <AppText variant="caption" tone="accent" isBold>
            {t('quran.reader.followRecitation')}
          </AppText>
        </Touchable>
      ) : (
        <AppText variant="caption" tone="mutedText" style={styles.location}>
          {t('quran.reader.location', {
            surah: formatSurahName(surah, locale),
            juz: getJuzNumber({ surah, verse }),
            page: getPageNumber({ surah, verse }),
          })}
        </AppText>
      )}
      <Touchable
        testID="go-to-verse"
        aria-label={`${t('quran.goToVerse.title')}: ${verseLabel}`}
        onPress={onGoToVerse}
        style={styles.button}
      >
        <AppText variant="caption" tone="accent" isBold>
          {verseLabel}
        </AppText>
        <Icon name="chevron-down" size={18} tone="accent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 20 },
  location: { flex: 1 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
