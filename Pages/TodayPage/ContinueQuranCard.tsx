// The Home card that returns to the reading position, to read or to listen.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { selectReadingPosition } from '../../Redux/slices/quran';
import { recitationPaused, recitationRequested, selectIsRecitationPlaying } from '../../Redux/slices/recitation';
import { createPreview } from '../../Rules/quran/excerpt';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { CARD_RADIUS } from '../../Theme/metrics';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { IconButton } from '../Components/IconButton';
import { Touchable } from '../Components/Touchable';
import { useAsync } from '../Hooks/useAsync';

const FIRST_VERSE: VerseReference = { surah: 1, verse: 1 };

async function loadPreviewTexts(surah: number): Promise<string[]> {
  const { loadVerses, formatVerseMarker } = await import('../../Content/Quran/verses');
  return (await loadVerses(surah)).map(({ text, number }) => text + formatVerseMarker(number));
}

export function ContinueQuranCard() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { t } = locale;
  const { mode, surfaces } = useTheme();
  const savedPosition = useAppSelector(selectReadingPosition);
  const isPlaying = useAppSelector(selectIsRecitationPlaying);
  const position = savedPosition ?? FIRST_VERSE;
  const previewTexts = useAsync(useCallback(() => loadPreviewTexts(position.surah), [position.surah]));
  const previewText = previewTexts.data?.[position.verse - 1];
  const verseLabel = formatVerseLabel(position, locale);
  const isDay = mode === 'day';

  function openReader() {
    navigation.navigate('Reader', { surah: position.surah });
  }

  function startListening() {
    dispatch(recitationRequested(position));
    openReader();
  }

  return (
    <View>
      <SurfaceContext value={isDay ? 'page' : 'sheet'}>
        <Touchable
          testID="continue-quran"
          onPress={openReader}
          style={[styles.card, { backgroundColor: isDay ? surfaces.page.background : surfaces.sheet.card }]}
        >
          <View style={styles.titles}>
            <AppText variant="caption" tone="mutedText">
              {t(savedPosition ? 'quran.continueCard.title' : 'quran.continueCard.startTitle')}
            </AppText>
            <AppText variant="heading">{verseLabel}</AppText>
          </View>
          {/* A no-break space holds the line's height while the verse loads. */}
          <VerseText size={21}>{previewText ? createPreview(previewText) : '\u00A0'}</VerseText>
        </Touchable>
      </SurfaceContext>
      <IconButton
        testID="continue-listening"
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={30}
        label={isPlaying ? t('quran.continueCard.pause') : t('quran.continueCard.listen', { verse: verseLabel })}
        onPress={isPlaying ? () => dispatch(recitationPaused()) : startListening}
        style={[styles.playButton, { backgroundColor: surfaces.sheet.button }]}
      />
    </View>
  );
}

const PLAY_BUTTON_SIZE = 48;

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 20, paddingVertical: 14, borderRadius: CARD_RADIUS },
  titles: { minHeight: PLAY_BUTTON_SIZE, paddingEnd: PLAY_BUTTON_SIZE + 8 },
  playButton: { position: 'absolute', top: 14, end: 20, width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE },
});
