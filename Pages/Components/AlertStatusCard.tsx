// Says until when alerts are scheduled, and sends a test alert.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { scheduleTestAlert, TEST_ALERT_DELAY_SECONDS } from '../../Redux/thunks/testAlert';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { useAlertStatusText } from '../Hooks/useAlertStatusText';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

export function AlertStatusCard() {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const statusText = useAlertStatusText();
  const isEmpty = useAppSelector((state) => state.alerts.scheduleStatus.kind === 'empty');
  const [testResult, setTestResult] = useState<'testScheduled' | 'testFailed' | null>(null);

  async function sendTestAlert() {
    try {
      await dispatch(scheduleTestAlert());
      setTestResult('testScheduled');
    } catch {
      setTestResult('testFailed');
    }
  }

  return (
    <Card testID="alert-status-card">
      <AppText isBold>{statusText}</AppText>
      <AppText variant="caption" tone="mutedText">
        {t(isEmpty ? 'alerts.status.emptyHint' : 'alerts.status.scheduledHint')}
      </AppText>
      <Button
        testID="alert-test"
        kind="secondary"
        icon="bell-ring-outline"
        label={t('alerts.status.sendTest')}
        onPress={sendTestAlert}
        style={styles.button}
      />
      {testResult && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          tone={testResult === 'testFailed' ? 'danger' : 'text'}
        >
          {t(`alerts.status.${testResult}`, { seconds: TEST_ALERT_DELAY_SECONDS })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: 4 },
});
