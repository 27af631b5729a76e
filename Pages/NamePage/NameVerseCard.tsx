// The verse in which a Name occurs, with the Name marked and a link to the reader.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { NameOccurrence } from '../../Content/Names/names';
import { loadVerseText } from '../../Content/Quran/editions';
import { formatVerseMarker } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { useAppSelector } from '../../Redux/hooks';
import { selectTranslation } from '../../Redux/slices/quran';
import { splitVerseAtName } from '../../Rules/names/verseParts';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { Card } from '../Components/Card';
import { LoadingState } from '../Components/LoadingState';
import { useAsync } from '../Hooks/useAsync';

interface Props {
  arabicName: string;
  occurrence: NameOccurrence;
}

export function NameVerseCard({ arabicName, occurrence }: Props) {
  const navigation = useNavigation();
  const colors = useColors();
  const locale = useLocale();
  const { t } = locale;
  const translation = useAppSelector(selectTranslation);
  const texts = useAsync(
    useCallback(
      () =>
        Promise.all([
          loadVerseText('uthmani', occurrence),
          translation === 'none' ? null : loadVerseText(translation, occurrence),
        ]),
      [occurrence, translation],
    ),
  );
  if (!texts.data) return <LoadingState result={texts} />;

  const [verseText, translationText] = texts.data;
  const { surah, verse, wordIndex, isInConstruct } = occurrence;
  const { prefix, nameText, suffix } = splitVerseAtName(verseText, arabicName, wordIndex);
  const verseLabel = formatVerseLabel(occurrence, locale);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="caption" isBold>
        {t('names.inQuran')}
      </AppText>
      <VerseText>
        {prefix}
        <Text style={{ color: colors.accent, backgroundColor: colors.background }}>{nameText}</Text>
        {suffix + formatVerseMarker(verse)}
      </VerseText>
      {translationText !== null && (
        <AppText script="en" align="script" tone="mutedText" isScaled>
          {translationText}
        </AppText>
      )}
      {isInConstruct && (
        <AppText variant="caption" tone="mutedText">
          {t('names.inConstruct')}
        </AppText>
      )}
      <Button
        testID="name-verse"
        kind="secondary"
        icon="book-open-page-variant"
        label={verseLabel}
        aria-label={t('names.openVerse', { verse: verseLabel })}
        onPress={() => navigation.navigate('Reader', { surah, verse })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
