// The recording step: a timer and a level meter instead of the text.
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useServices } from '../../Redux/hooks';
import { checkDiscarded, recordingStopped } from '../../Redux/slices/memorization';
import { SECOND_MS } from '../../Rules/dates';
import { MAX_RECORDING_SECONDS } from '../../Rules/memorization/range';
import { SILENCE_LEVEL_DB } from '../../Services/Recorder';
import { AppText } from '../Components/AppText';
import { FramedPage } from '../Components/FramedPage';
import { Icon } from '../Components/Icon';
import { ProgressRing } from '../Components/ProgressRing';
import { ScrollContent } from '../Components/ScrollContent';
import { useKeepAwake } from '../Hooks/useKeepAwake';
import { ActionBar } from './ActionBar';
import { LevelMeter } from './LevelMeter';

interface Props {
  /** False while the microphone starts. */
  isRecording: boolean;
}

// Stop replaces the record button, so a double tap would otherwise end the recording at once.
const MIN_RECORDING_SECONDS = 0.5;
const POLL_INTERVAL_MS = 100;
const INITIAL_PROGRESS = { elapsedSeconds: 0, levelsDb: new Array<number>(28).fill(SILENCE_LEVEL_DB) };

function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(Math.floor(totalSeconds % 60)).padStart(2, '0')}`;
}

function useRecordingProgress() {
  const { recorder } = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  useEffect(() => {
    const timer = setInterval(() => {
      const { durationMs, levelDb } = recorder.getProgress();
      const elapsedSeconds = Math.min(durationMs / SECOND_MS, MAX_RECORDING_SECONDS);
      setProgress(({ levelsDb }) => ({ elapsedSeconds, levelsDb: [...levelsDb.slice(1), levelDb] }));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);
  return progress;
}

export function RecordingView({ isRecording }: Props) {
  const { t, formatDigits } = useLocale();
  const dispatch = useAppDispatch();
  const { elapsedSeconds, levelsDb } = useRecordingProgress();
  useKeepAwake();

  return (
    <>
      <FramedPage>
        <ScrollContent contentContainerStyle={styles.content}>
          <ProgressRing size={216} progress={elapsedSeconds / MAX_RECORDING_SECONDS}>
            <Icon name="microphone" size={28} tone={isRecording ? 'danger' : 'mutedText'} />
            <AppText testID="memorize-timer" role="timer" variant="display" align="center" allowFontScaling={false}>
              {formatDigits(formatDuration(elapsedSeconds))}
            </AppText>
            <AppText variant="caption" tone="mutedText" align="center">
              {t('memorization.recording.limit', { time: formatDigits(formatDuration(MAX_RECORDING_SECONDS)) })}
            </AppText>
          </ProgressRing>
          <LevelMeter levelsDb={levelsDb} />
          <AppText variant="title" align="center">
            {t(isRecording ? 'memorization.recording.listening' : 'memorization.recording.starting')}
          </AppText>
          <AppText tone="mutedText" align="center">
            {t('memorization.recording.hint')}
          </AppText>
        </ScrollContent>
      </FramedPage>
      <ActionBar
        secondary={{ label: t('common.cancel'), onPress: () => dispatch(checkDiscarded()) }}
        primary={{
          testID: 'memorize-stop',
          icon: 'stop',
          label: t('memorization.recording.stop'),
          disabled: !isRecording || elapsedSeconds < MIN_RECORDING_SECONDS,
          onPress: () => dispatch(recordingStopped()),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
