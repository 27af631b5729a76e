// The wait for the server's transcript.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { checkDiscarded } from '../../Redux/slices/memorization';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { FramedPage } from '../Components/FramedPage';
import { useKeepAwake } from '../Hooks/useKeepAwake';
import { ActionBar } from './ActionBar';

export function TranscribingView() {
  const { t } = useLocale();
  const colors = useColors();
  const dispatch = useAppDispatch();
  useKeepAwake();

  return (
    <>
      <FramedPage style={styles.frame}>
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
        <AppText variant="heading" align="center">
          {t('memorization.recording.checking')}
        </AppText>
      </FramedPage>
      <ActionBar
        secondary={{ label: t('common.cancel'), onPress: () => dispatch(checkDiscarded()) }}
        // It stays in position, so that a double tap on it cannot land on Cancel.
        primary={{ icon: 'stop', label: t('memorization.recording.stop'), disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', gap: 16, padding: 20 },
});
