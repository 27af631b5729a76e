// Shown instead of an answer: the wait for it, or why it did not come.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { RequestStatus } from '../../Redux/slices/assistant';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Notice } from '../Components/Notice';

interface Props {
  status: RequestStatus;
  onRetry: () => void;
}

export function RequestNotice({ status, onRetry }: Props) {
  const { t } = useLocale();
  const colors = useColors();

  if (status === 'waiting') {
    return (
      <View testID="assistant-waiting" aria-live="polite" style={styles.waiting}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText tone="mutedText">{t('assistant.waiting')}</AppText>
      </View>
    );
  }
  if (status === 'invalidInput') {
    return <Notice icon="alert-circle-outline" message={t('assistant.unanswered.invalidInput')} />;
  }
  return (
    <Notice
      testID="assistant-unanswered"
      icon="clock-alert-outline"
      message={t(status === 'timeout' ? 'assistant.unanswered.timeout' : 'assistant.unanswered.interrupted')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});
