// The chat with the assistant: history, the scholar disclaimer and the question box.
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import type { RequestStatus } from '../../Redux/slices/assistant';
import { askQuestion, clearHistory, loadHistoryOnce, retryQuestion } from '../../Redux/thunks/assistant';
import type { AppThunk } from '../../Redux/types';
import { AppText } from '../Components/AppText';
import { ConfirmModal } from '../Components/ConfirmModal';
import { ConsentModal } from '../Components/ConsentModal';
import { IconButton } from '../Components/IconButton';
import { LoadingState } from '../Components/LoadingState';
import { RemoteNotice } from '../Components/RemoteNotice';
import { SheetScreen } from '../Components/SheetScreen';
import { useAsync } from '../Hooks/useAsync';
import { useRemoteAvailability, type UnavailableReason } from '../Hooks/useRemoteAvailability';
import { ExchangeList } from './ExchangeList';
import { QuestionBox } from './QuestionBox';
import { StarterList } from './StarterList';

function getRequestReason(status: RequestStatus): UnavailableReason | null {
  return status === 'unreachable' || status === 'refused' || status === 'noServer' ? status : null;
}

export function AssistantPage() {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const hasMessages = useAppSelector((state) => state.assistant.messages.length > 0);
  const requestStatus = useAppSelector((state) => state.assistant.requestStatus);
  const history = useAsync(useCallback(() => dispatch(loadHistoryOnce()), [dispatch]));
  const availability = useRemoteAvailability('assistant');
  const [awaitingConsent, setAwaitingConsent] = useState<{ request: AppThunk } | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const requestReason = getRequestReason(requestStatus);
  const unavailableReason = availability.unavailableReason ?? requestReason;
  const isDisabled = unavailableReason !== null;

  function sendRequest(request: AppThunk) {
    Keyboard.dismiss();
    if (availability.hasConsent) dispatch(request);
    else setAwaitingConsent({ request });
  }

  const handleAsk = (question: string) => sendRequest(askQuestion(question));
  const handleRetry = () => sendRequest(retryQuestion());

  function handleReconnect() {
    availability.recheckAvailability();
    if (requestReason) handleRetry();
  }

  const disclaimer = (
    <AppText testID="assistant-disclaimer" variant="caption" align="center" style={styles.disclaimer}>
      {t('assistant.disclaimer')}
    </AppText>
  );
  const clearButton = hasMessages && (
    <IconButton
      testID="assistant-clear"
      icon="trash-can-outline"
      label={t('assistant.clear.title')}
      onPress={() => setIsConfirmingClear(true)}
    />
  );

  return (
    <SheetScreen title={t('assistant.title')} header={disclaimer} headerEnd={clearButton}>
      {history.status === 'ready' ? (
        <>
          {hasMessages ? (
            <ExchangeList isDisabled={isDisabled} onRetry={handleRetry} />
          ) : (
            <StarterList isDisabled={isDisabled} onAsk={handleAsk} />
          )}
          <View style={styles.footer}>
            {unavailableReason && (
              <RemoteNotice feature="assistant" reason={unavailableReason} onRetry={handleReconnect} />
            )}
            <QuestionBox isDisabled={isDisabled} onAsk={handleAsk} />
          </View>
        </>
      ) : (
        <LoadingState result={history} />
      )}
      {awaitingConsent && (
        <ConsentModal onAgree={() => dispatch(awaitingConsent.request)} onClose={() => setAwaitingConsent(null)} />
      )}
      {isConfirmingClear && (
        <ConfirmModal
          title={t('assistant.clear.title')}
          message={t('assistant.clear.message')}
          confirmLabel={t('assistant.clear.confirm')}
          onConfirm={() => void dispatch(clearHistory())}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: -6, paddingHorizontal: 16, paddingBottom: 10 },
  footer: { gap: 8, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4 },
});
