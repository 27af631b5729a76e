// A verse and a line of body text as the current settings draw them.
import { StyleSheet, View } from 'react-native';
import { BASMALA } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import { FRAME_RADIUS } from '../../Theme/metrics';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { ScrollContent } from '../Components/ScrollContent';

// Above this font scale the whole basmala wraps on a small phone, so the preview shows its first two words.
const MAX_WHOLE_BASMALA_FONT_SCALE = 1.3;
const SHORT_BASMALA = BASMALA.split(' ').slice(0, 2).join(' ');

export function VersePreview() {
  const { palette, fontScale } = useTheme();
  const { t } = useLocale();
  return (
    <SurfaceContext value="page">
      <View style={[styles.preview, { backgroundColor: palette.page }]}>
        <ScrollContent nestedScrollEnabled contentContainerStyle={styles.content}>
          <VerseText testID="verse-preview" align="center">
            {fontScale <= MAX_WHOLE_BASMALA_FONT_SCALE ? BASMALA : SHORT_BASMALA}
          </VerseText>
          <AppText isScaled align="center" tone="mutedText">
            {t('more.settings.previewTranslation')}
          </AppText>
        </ScrollContent>
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  // The height is fixed so that the slider below does not move while it is dragged.
  preview: { height: 180, overflow: 'hidden', borderRadius: FRAME_RADIUS },
  content: { justifyContent: 'center', gap: 0, paddingVertical: 0 },
});
