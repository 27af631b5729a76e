// The gradient bar of actions for the selected verse.
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { loadVerseText } from '../../Content/Quran/editions';
import type { Locale } from '../../Language/locale';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { useAppDispatch, useAppSelector, useServices } from '../../Redux/hooks';
import { bookmarkSaved, selectBookmark, selectTranslation } from '../../Redux/slices/quran';
import { recitationRequested } from '../../Redux/slices/recitation';
import type { TranslationChoice } from '../../Rules/quran/readerSettings';
import { toStandardEncoding } from '../../Rules/quran/standardEncoding';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { SurfaceContext, useTheme } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { IconButton } from '../Components/IconButton';
import { showToast } from '../Components/Toast';
import type { VerseModalRequest } from './VerseModal';

interface Props extends VerseReference {
  onOpenVerseModal: (request: VerseModalRequest) => void;
  onClose: () => void;
}

export const ACTION_BAR_HEIGHT = 48;

async function loadClipboardText(
  reference: VerseReference,
  translation: TranslationChoice,
  locale: Locale,
): Promise<string> {
  const lines = [toStandardEncoding(await loadVerseText('uthmani', reference))];
  if (translation !== 'none') lines.push(await loadVerseText(translation, reference));
  return [...lines, `[${formatVerseLabel(reference, locale)}]`].join('\n');
}

export function VerseActionBar({ surah, verse, onOpenVerseModal, onClose }: Props) {
  const reference = { surah, verse };
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock, device } = useServices();
  const { palette } = useTheme();
  const locale = useLocale();
  const { t } = locale;
  const translation = useAppSelector(selectTranslation);
  const bookmark = useAppSelector((state) => selectBookmark(state, reference));
  const label = t('quran.actions.label', { verse });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  function playFromVerse() {
    dispatch(recitationRequested(reference));
    onClose();
  }

  async function copyVerse() {
    try {
      await device.copyText(await loadClipboardText(reference, translation, locale));
      showToast(t('quran.actions.copied'));
    } catch {
      showToast(t('quran.actions.copyFailed'));
    }
  }

  function openMemorization() {
    // Without `to`, the page ends the range at the last verse that fits a short recording.
    navigation.navigate('Memorize', { surah, from: verse });
  }

  function addBookmark() {
    const createdAt = new Date(clock.getTime()).toISOString();
    dispatch(bookmarkSaved({ ...reference, id: device.createUuid(), note: null, createdAt }));
    showToast(t('quran.bookmarks.added'));
  }

  return (
    <SurfaceContext value="sheet">
      <LinearGradient
        testID="action-bar"
        role="toolbar"
        aria-label={label}
        colors={[palette.sheet, palette.header]}
        style={[styles.bar, { borderColor: palette.divider }]}
      >
        <View style={[styles.numberBadge, { backgroundColor: palette.onColor }]}>
          <AppText variant="caption" tone="onAccent" align="center" isBold allowFontScaling={false}>
            {locale.formatDigits(verse)}
          </AppText>
        </View>
        <IconButton icon="play-outline" iconSize={28} label={t('quran.actions.play')} onPress={playFromVerse} />
        <IconButton
          icon="text-box-outline"
          label={t('quran.actions.tafsir')}
          onPress={() => onOpenVerseModal({ kind: 'tafsir', reference })}
        />
        <IconButton icon="content-copy" iconSize={22} label={t('quran.actions.copy')} onPress={copyVerse} />
        <IconButton icon="microphone-outline" label={t('quran.actions.memorize')} onPress={openMemorization} />
        {bookmark ? (
          <IconButton
            icon="bookmark"
            label={t('quran.actions.editBookmark')}
            onPress={() => onOpenVerseModal({ kind: 'bookmark', bookmark })}
          />
        ) : (
          <IconButton icon="bookmark-outline" label={t('quran.actions.bookmark')} onPress={addBookmark} />
        )}
        <IconButton icon="close" iconSize={20} label={t('common.close')} onPress={onClose} />
      </LinearGradient>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: ACTION_BAR_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: 8,
    marginBottom: 10,
    paddingStart: 10,
    borderWidth: 1,
    borderRadius: 20,
  },
  numberBadge: {
    minWidth: 28,
    height: 28,
    justifyContent: 'center',
    marginEnd: 'auto',
    paddingHorizontal: 5,
    borderRadius: 14,
  },
});
