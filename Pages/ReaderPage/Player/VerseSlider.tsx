// The player's slider, which counts verses, with the speed button beside it and two captions below.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSurah } from '../../../Content/Quran/surahs';
import { useLocale } from '../../../Language/LocaleProvider';
import { useAppSelector } from '../../../Redux/hooks';
import type { PlaylistCursor } from '../../../Rules/recitation/playlist';
import { AppSlider } from '../../Components/AppSlider';
import { AppText } from '../../Components/AppText';
import { SpeedButton } from './SpeedButton';

interface Props {
  surah: number;
  verse: number;
  /** Null while `surah` is not playing. */
  cursor: PlaylistCursor | null;
  onSelect: (verse: number) => void;
}

export function VerseSlider({ surah, verse, cursor, onSelect }: Props) {
  const { t } = useLocale();
  const isRepeating = useAppSelector((state) => state.recitation.repeat.mode !== 'off');
  const repeatCount = useAppSelector((state) => state.recitation.settings.repeatCount);
  const [draggedVerse, setDraggedVerse] = useState<number | null>(null);
  const isSlidingRef = useRef(false);
  const { verseCount } = getSurah(surah);
  const positionText = t('recitation.verseOfTotal', { verse: draggedVerse ?? verse, total: verseCount });

  function handleSlidingStart() {
    isSlidingRef.current = true;
  }

  function handleSlidingComplete(selectedVerse: number) {
    isSlidingRef.current = false;
    setDraggedVerse(null);
    if (selectedVerse !== verse) onSelect(selectedVerse);
  }

  function handleValueChange(selectedVerse: number) {
    // TalkBack changes the value without the start and complete events.
    if (isSlidingRef.current) setDraggedVerse(selectedVerse);
    else handleSlidingComplete(selectedVerse);
  }

  function getDetailText(): string {
    if (!cursor || !isRepeating) return t('recitation.reciter');
    return repeatCount === null
      ? t('recitation.repeat.unlimitedProgress', { iteration: cursor.iteration })
      : t('recitation.repeat.progress', { iteration: cursor.iteration, total: repeatCount });
  }

  return (
    <View>
      <View style={styles.row}>
        <AppSlider
          testID="player-slider"
          label={t('recitation.verseSlider')}
          valueText={positionText}
          value={draggedVerse ?? verse}
          minimumValue={1}
          maximumValue={verseCount}
          step={1}
          onSlidingStart={handleSlidingStart}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
        <SpeedButton />
      </View>
      <View style={[styles.row, styles.captions]}>
        <AppText testID="player-position" variant="caption" tone="accent">
          {cursor?.isBasmala && draggedVerse === null ? t('recitation.basmala') : positionText}
        </AppText>
        <AppText variant="caption" tone="accent" align="end" numberOfLines={1} style={styles.detail}>
          {getDetailText()}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  slider: { flex: 1 },
  captions: { marginTop: -6, paddingHorizontal: 4, pointerEvents: 'none' },
  detail: { flex: 1 },
});
