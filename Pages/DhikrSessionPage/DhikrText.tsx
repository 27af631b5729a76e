// A dhikr's Arabic and, in the English interface, its transliteration and translation.
import { StyleSheet, View } from 'react-native';
import type { DhikrItem, PassageText, PrayerText } from '../../Content/Adhkar/types';
import { formatVerseMarker } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import { AppText, ArabicText, VerseText } from '../Components/AppText';

/** A passage with more verses than this is set verse by verse, each with its own English. */
const MAX_CONTINUOUS_VERSES = 6;

function EnglishText({ transliteration, translation }: Omit<PrayerText, 'arabic'>) {
  const { language } = useLocale();
  if (language !== 'en') return null;
  return (
    <>
      <AppText isScaled tone="accent" style={styles.transliteration}>
        {transliteration}
      </AppText>
      <AppText isScaled tone="mutedText">
        {translation}
      </AppText>
    </>
  );
}

function Passage({ title, basmala, verses }: PassageText) {
  const { language } = useLocale();
  const paragraphs = verses.length > MAX_CONTINUOUS_VERSES ? verses.map((verse) => [verse]) : [verses];
  return (
    <View style={styles.block}>
      <AppText variant="label" tone="accent" align="center">
        {title[language]}
      </AppText>
      {basmala && <VerseText align="center">{basmala.arabic}</VerseText>}
      {paragraphs.map((paragraph, index) => {
        const recitedParts = basmala && index === 0 ? [basmala, ...paragraph] : paragraph;
        return (
          <View key={index} style={styles.block}>
            <VerseText align="center">
              {paragraph.map(({ arabic, number }) => arabic + formatVerseMarker(number)).join(' ')}
            </VerseText>
            <EnglishText
              transliteration={recitedParts.map((part) => part.transliteration).join('. ')}
              translation={paragraph.map((verse) => verse.translation).join(' ')}
            />
          </View>
        );
      })}
    </View>
  );
}

export function DhikrText({ text }: Pick<DhikrItem, 'text'>) {
  if ('verses' in text) return <Passage {...text} />;
  return (
    <View style={styles.block}>
      <ArabicText align="center">{text.arabic}</ArabicText>
      <EnglishText {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 8 },
  transliteration: { fontStyle: 'italic' },
});
