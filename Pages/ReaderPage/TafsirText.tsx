// A passage of the tafsir under the name of its source.
import { View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { TafsirPassage } from '../../Rules/quran/tafsir';
import { AppText } from '../Components/AppText';

interface Props {
  passage: TafsirPassage;
}

export function TafsirText({ passage: { firstVerse, lastVerse, text } }: Props) {
  const { t } = useLocale();
  return (
    <View testID="tafsir">
      <AppText variant="caption" tone="accent" isBold>
        {firstVerse === lastVerse
          ? t('quran.tafsir.source')
          : t('quran.tafsir.sourceWithRange', { firstVerse, lastVerse })}
      </AppText>
      <AppText isScaled script="ar" align="script">
        {text}
      </AppText>
    </View>
  );
}
