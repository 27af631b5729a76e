// The "Use my location" button, which shows its progress until there is a fix or a failure.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { DeviceLocationResult } from '../../Redux/thunks/deviceLocation';
import { useColors } from '../../Theme/ThemeProvider';
import { useDeviceLocation } from '../Hooks/useDeviceLocation';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  onResult: (result: DeviceLocationResult) => void;
  testID: string;
}

export function PositionButton({ onResult, testID }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const { isLocating, startLocating } = useDeviceLocation(onResult);
  if (!isLocating) {
    return (
      <Button testID={testID} icon="crosshairs-gps" label={t('prayer.location.usePosition')} onPress={startLocating} />
    );
  }
  return (
    <View aria-live="polite" style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText>{t('prayer.location.locating')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 50, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
});
