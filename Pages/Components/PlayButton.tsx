// The round play and pause button of the recitation, with a spinner for a slow load.
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { isActiveStatus, type PlaybackStatus } from '../../Redux/slices/recitation';
import { useColors } from '../../Theme/ThemeProvider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Every verse change passes through the loading status, usually too briefly to show.
const SPINNER_DELAY_MS = 400;

interface Props {
  status: PlaybackStatus;
  size: number;
  testID: string;
  onPress: () => void;
}

function LoadingIcon({ size }: { size: number }) {
  const colors = useColors();
  const { t } = useLocale();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? (
    <ActivityIndicator color={colors.onAccent} aria-label={t('common.loading')} />
  ) : (
    <Icon name="pause" size={size} tone="onAccent" />
  );
}

export function PlayButton({ status, size, testID, onPress }: Props) {
  const colors = useColors();
  const { t } = useLocale();
  const isActive = isActiveStatus(status);
  const iconSize = size * 0.6;
  return (
    <Touchable
      testID={testID}
      aria-label={t(isActive ? 'recitation.pause' : 'recitation.play')}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor: colors.accent }]}
    >
      {status === 'loading' ? (
        <LoadingIcon size={iconSize} />
      ) : (
        <Icon name={isActive ? 'pause' : 'play'} size={iconSize} tone="onAccent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
