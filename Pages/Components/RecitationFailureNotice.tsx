// Says why playback or a download failed, with a retry button beside the reason.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { RecitationFailure } from '../../Rules/recitation/failure';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  failure: RecitationFailure;
  onRetry: () => void;
}

export function RecitationFailureNotice({ failure, onRetry }: Props) {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <View testID="recitation-failure" style={[styles.notice, { backgroundColor: colors.card }]}>
      <Icon name={failure === 'offline' ? 'wifi-off' : 'alert-circle-outline'} size={20} tone="accent" />
      <AppText role="alert" aria-live="polite" variant="caption" style={styles.message}>
        {t(`recitation.failures.${failure}`)}
      </AppText>
      {failure !== 'notConfigured' && (
        <Touchable onPress={onRetry} style={styles.retry}>
          <AppText variant="caption" tone="accent" isBold>
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: 18 },
  message: { flex: 1, paddingVertical: 8 },
  retry: { justifyContent: 'center' },
});
