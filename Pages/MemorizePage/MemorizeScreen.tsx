// Shows the step that the check of one range is at: choosing, practising, recording, waiting or the result.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { formatRangeTitle } from '../../Language/memorizationLabels';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { checkDiscarded, selectCheck } from '../../Redux/slices/memorization';
import type { VerseSpellings } from '../../Rules/memorization/expectedWords';
import { sliceVerses, type RangeRequest } from '../../Rules/memorization/range';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { IconButton } from '../Components/IconButton';
import { PageScreen } from '../Components/PageScreen';
import { FailureView } from './FailureView';
import { PracticeView } from './PracticeView';
import { RecordingView } from './RecordingView';
import { ResultView } from './ResultView';
import { SetupView } from './SetupView';
import { TranscribingView } from './TranscribingView';

interface Props {
  range: VerseRange;
  surahVerses: VerseSpellings[];
  onChangeRange: (range: RangeRequest) => void;
}

export function MemorizeScreen({ range, surahVerses, onChangeRange }: Props) {
  const locale = useLocale();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const check = useAppSelector(selectCheck);
  const [isPracticing, setIsPracticing] = useState(false);
  const verses = useMemo(() => sliceVerses(surahVerses, range), [range, surahVerses]);
  const isInProgress = check.status !== 'idle' && check.status !== 'scored';
  const isSetup = check.status === 'idle' && !isPracticing;

  // A check belongs to one range and one visit.
  useEffect(() => {
    return () => void dispatch(checkDiscarded());
  }, [dispatch, range]);
  // A tapped notification can cover this screen without unmounting it.
  useEffect(() => {
    return isInProgress ? navigation.addListener('blur', () => dispatch(checkDiscarded())) : undefined;
  }, [dispatch, isInProgress, navigation]);

  function renderStep() {
    switch (check.status) {
      case 'starting':
      case 'recording':
        return <RecordingView isRecording={check.status === 'recording'} />;
      case 'transcribing':
        return <TranscribingView />;
      case 'failed':
        return <FailureView failure={check.failure} />;
      case 'scored':
        return <ResultView attempt={check.attempt} onChangeRange={onChangeRange} />;
      case 'idle':
        return isPracticing ? (
          <PracticeView verses={verses} onClose={() => setIsPracticing(false)} />
        ) : (
          <SetupView
            range={range}
            surahVerses={surahVerses}
            abortReason={check.abortReason}
            onChangeRange={onChangeRange}
            onPractice={() => setIsPracticing(true)}
          />
        );
    }
  }

  return (
    <PageScreen
      title={isSetup ? locale.t('memorization.title') : formatRangeTitle(range, locale)}
      headerEnd={
        !isInProgress && (
          <IconButton
            testID="memorize-history"
            icon="history"
            label={locale.t('memorization.history.title')}
            onPress={() => navigation.navigate('MemorizeHistory')}
          />
        )
      }
    >
      {renderStep()}
    </PageScreen>
  );
}
