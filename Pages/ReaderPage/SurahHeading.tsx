// The surah's revelation type and verse count, and the basmala where it precedes verse 1.
import { StyleSheet, View } from 'react-native';
import { hasBasmalaHeading } from '../../Content/Quran/surahs';
import { BASMALA } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahDetails } from '../../Language/quranLabels';
import { AppText, VerseText } from '../Components/AppText';
import { ROW_PADDING } from './textRow';

interface Props {
  surah: number;
}

export function SurahHeading({ surah }: Props) {
  const locale = useLocale();
  return (
    <View style={styles.heading}>
      <AppText variant="caption" tone="mutedText" align="center">
        {formatSurahDetails(surah, locale)}
      </AppText>
      {hasBasmalaHeading(surah) && (
        <VerseText testID="basmala" tone="accent" align="center">
          {BASMALA}
        </VerseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingHorizontal: ROW_PADDING, paddingTop: 12, paddingBottom: 4 },
});
