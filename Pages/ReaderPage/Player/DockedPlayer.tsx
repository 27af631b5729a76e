// The outlined player at the foot of the reader.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getSurah } from '../../../Content/Quran/surahs';
import { useLocale } from '../../../Language/LocaleProvider';
import { readAudioUsage } from '../../../Redux/thunks/audioCache';
import { useAppDispatch, useAppSelector } from '../../../Redux/hooks';
import { downloadRetried, selectDownloadStatus } from '../../../Redux/slices/downloads';
import {
  isActiveStatus,
  recitationPaused,
  recitationRequested,
  recitationResumed,
  selectPlayingVerse,
} from '../../../Redux/slices/recitation';
import { FRAME_RADIUS } from '../../../Theme/metrics';
import { useColors } from '../../../Theme/ThemeProvider';
import { IconButton } from '../../Components/IconButton';
import { MiniPlayerCard } from '../../Components/MiniPlayer';
import { PlayButton } from '../../Components/PlayButton';
import { RecitationFailureNotice } from '../../Components/RecitationFailureNotice';
import { SurahDownloadButton } from '../../Components/SurahDownloadButton';
import { RepeatButton } from './RepeatButton';
import { VerseSlider } from './VerseSlider';

interface Props {
  surah: number;
  /** The verse that Play starts from while `surah` is not playing. */
  startVerse: number;
}

export function DockedPlayer({ surah, startVerse }: Props) {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  const recitation = useAppSelector((state) => state.recitation);
  const playingVerse = useAppSelector(selectPlayingVerse);
  const downloadFailure = useAppSelector((state) =>
    selectDownloadStatus(state, surah) === 'failed' ? state.downloads.failure : null,
  );

  useEffect(() => void dispatch(readAudioUsage([surah])), [dispatch, surah]);

  const isSurahPlaying = playingVerse?.surah === surah;
  const status = isSurahPlaying ? recitation.status : 'idle';
  const verse = isSurahPlaying ? playingVerse.verse : startVerse;
  const failure = status === 'failed' ? recitation.failure : downloadFailure;

  function playVerse(verseNumber: number) {
    dispatch(recitationRequested({ surah, verse: verseNumber }));
  }

  function togglePlayback() {
    const { repeat } = recitation;
    if (status !== 'idle') dispatch(isActiveStatus(status) ? recitationPaused() : recitationResumed());
    else if (repeat.mode === 'range' && repeat.range.surah === surah) playVerse(repeat.range.fromVerse);
    else playVerse(verse);
  }

  function retryAfterFailure() {
    if (status === 'failed') dispatch(recitationResumed());
    if (downloadFailure) dispatch(downloadRetried());
  }

  // PageScreen pads for the home indicator. The outline runs through that padding to the screen's edge.
  const insetStyle = { marginBottom: -insets.bottom, paddingBottom: insets.bottom + 10 };

  return (
    <View testID="docked-player" style={[styles.dock, insetStyle, { borderColor: colors.accent }]}>
      {playingVerse && !isSurahPlaying && (
        <View style={styles.banner}>
          <MiniPlayerCard playingVerse={playingVerse} />
        </View>
      )}
      {failure && (
        <View style={styles.banner}>
          <RecitationFailureNotice failure={failure} onRetry={retryAfterFailure} />
        </View>
      )}
      <VerseSlider
        surah={surah}
        verse={verse}
        cursor={isSurahPlaying ? recitation.cursor : null}
        onSelect={playVerse}
      />
      <View style={styles.controls}>
        <RepeatButton surah={surah} verse={verse} />
        <IconButton
          testID="player-previous"
          icon="skip-previous-outline"
          iconSize={34}
          tone="accent"
          isDirectional
          label={t('recitation.previousVerse')}
          disabled={verse === 1}
          onPress={() => playVerse(verse - 1)}
        />
        <PlayButton testID="player-toggle" status={status} size={58} onPress={togglePlayback} />
        <IconButton
          testID="player-next"
          icon="skip-next-outline"
          iconSize={34}
          tone="accent"
          isDirectional
          label={t('recitation.nextVerse')}
          disabled={verse === getSurah(surah).verseCount}
          onPress={() => playVerse(verse + 1)}
        />
        <SurahDownloadButton surah={surah} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: 20,
    borderWidth: 2,
    borderBottomWidth: 0,
    borderTopLeftRadius: FRAME_RADIUS,
    borderTopRightRadius: FRAME_RADIUS,
  },
  banner: { marginTop: 10, marginHorizontal: -10 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: 4 },
});
