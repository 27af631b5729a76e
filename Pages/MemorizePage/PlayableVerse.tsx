// A verse that plays its recitation when tapped, and is highlighted meanwhile.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { recitationPaused, selectPreviewVerse, versePreviewRequested } from '../../Redux/slices/recitation';
import { isSameVerse, type VerseReference } from '../../Rules/quran/verseReference';
import { useColors } from '../../Theme/ThemeProvider';
import { Touchable } from '../Components/Touchable';

interface Props {
  reference: VerseReference;
  /** Read by screen readers after the verse number. */
  description: string;
  children: ReactNode;
}

export function PlayableVerse({ reference, description, children }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const previewVerse = useAppSelector(selectPreviewVerse);
  const isPlaying = previewVerse !== null && isSameVerse(previewVerse, reference);
  const actionLabel = t(isPlaying ? 'memorization.result.stopHearing' : 'memorization.result.hear');

  return (
    <Touchable
      testID={`memorize-verse-${reference.verse}`}
      aria-label={[t('memorization.verseNumber', { verse: reference.verse }), description, actionLabel].join('. ')}
      onPress={() => dispatch(isPlaying ? recitationPaused() : versePreviewRequested(reference))}
      style={[styles.verse, isPlaying && { backgroundColor: colors.card, borderColor: colors.accent }]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  verse: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderStartWidth: 4,
    borderEndWidth: 4,
    borderColor: 'transparent',
  },
});
