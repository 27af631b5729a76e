// Says why the recording could not be checked, and offers to send it again.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { checkDiscarded, transcriptionRetried, type TranscriptionFailure } from '../../Redux/slices/memorization';
import { EmptyState } from '../Components/EmptyState';
import { FramedPage } from '../Components/FramedPage';
import { ScrollContent } from '../Components/ScrollContent';
import { ActionBar } from './ActionBar';

interface Props {
  failure: TranscriptionFailure;
}

export function FailureView({ failure }: Props) {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const cause = t(
    failure === 'timeout' ? 'memorization.failed.timeout' : `assistant.unavailable.transcribe.${failure}`,
  );

  return (
    <>
      <FramedPage>
        <ScrollContent>
          <EmptyState
            testID={`memorize-failure-${failure}`}
            icon="cloud-off-outline"
            title={t('memorization.failed.title')}
            message={`${cause} ${t('memorization.failed.kept')}`}
          />
        </ScrollContent>
      </FramedPage>
      <ActionBar
        secondary={{ label: t('memorization.failed.discard'), onPress: () => dispatch(checkDiscarded()) }}
        primary={{
          testID: 'memorize-resend',
          label: t('common.retry'),
          onPress: () => dispatch(transcriptionRetried()),
        }}
      />
    </>
  );
}
