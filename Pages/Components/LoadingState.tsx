// Fills an area while its data loads, or offers a retry if loading failed.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';
import type { AsyncResult } from '../Hooks/useAsync';
import { EmptyState } from './EmptyState';

interface Props {
  result?: AsyncResult<unknown>;
}

export function LoadingState({ result }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  if (result?.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={t('common.loadFailed')}
        action={{ label: t('common.retry'), onPress: result.reload }}
      />
    );
  }
  return (
    <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 28 },
});
