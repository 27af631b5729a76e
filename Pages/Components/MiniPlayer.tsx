// A compact player for a recitation whose surah is not on screen.
import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { useActionListener, useAppDispatch, useAppSelector } from '../../Redux/hooks';
import {
  isActiveStatus,
  recitationPaused,
  recitationResumed,
  recitationStopped,
  selectPlayingVerse,
  versePreviewFailed,
  versePreviewRequested,
} from '../../Redux/slices/recitation';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PlayButton } from './PlayButton';
import { RecitationFailureNotice } from './RecitationFailureNotice';
import { showToast } from './Toast';
import { Touchable } from './Touchable';

interface CardProps {
  playingVerse: VerseReference;
}

export function MiniPlayerCard({ playingVerse }: CardProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const colors = useColors();
  const locale = useLocale();
  const { status, failure } = useAppSelector((state) => state.recitation);
  return (
    <View testID="mini-player" style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.row}>
        <PlayButton
          testID="mini-player-toggle"
          status={status}
          size={44}
          onPress={() => dispatch(isActiveStatus(status) ? recitationPaused() : recitationResumed())}
        />
        <Touchable onPress={() => navigation.navigate('Reader', { surah: playingVerse.surah })} style={styles.labels}>
          <AppText variant="label" isBold numberOfLines={1}>
            {formatVerseLabel(playingVerse, locale)}
          </AppText>
          <AppText variant="caption" tone="mutedText" numberOfLines={1}>
            {locale.t('recitation.reciter')}
          </AppText>
        </Touchable>
        <IconButton icon="close" label={locale.t('recitation.stop')} onPress={() => dispatch(recitationStopped())} />
      </View>
      {failure && <RecitationFailureNotice failure={failure} onRetry={() => dispatch(recitationResumed())} />}
    </View>
  );
}

/** Sits above the tab bar. It stays mounted under every other page, so it also reports failed previews. */
export function MiniPlayer() {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const playingVerse = useAppSelector(selectPlayingVerse);

  useActionListener(versePreviewFailed, ({ payload: { failure, reference } }) => {
    const retryPreview = () => dispatch(versePreviewRequested(reference));
    showToast(t(`recitation.failures.${failure}`), { label: t('common.retry'), onPress: retryPreview });
  });

  // Stopping unmounts the boundary, so the tabs stay usable and the next recitation gets a new card.
  function handleRenderError() {
    dispatch(recitationStopped());
    showToast(t('recitation.failures.playback'));
  }

  if (!playingVerse) return null;
  return (
    <View style={styles.dock}>
      <ErrorBoundary fallback={null} onError={handleRenderError}>
        <MiniPlayerCard playingVerse={playingVerse} />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: 10, paddingTop: 8 },
  card: { borderRadius: CARD_RADIUS },
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: 8, paddingEnd: 4 },
  labels: { flex: 1, justifyContent: 'center' },
});
