// The time left until the next prayer. It is the only part of Home that renders each second.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatCountdown } from '../../Language/prayerLabels';
import { SECOND_MS } from '../../Rules/dates';
import { AppText } from '../Components/AppText';
import { useCurrentTime } from '../Hooks/useCurrentTime';

interface Props {
  /** Epoch milliseconds. */
  targetTime: number;
}

export function Countdown({ targetTime }: Props) {
  const locale = useLocale();
  const currentTime = useCurrentTime(SECOND_MS);
  return (
    <AppText testID="countdown" size={23} align="center" style={styles.countdown}>
      {formatCountdown(targetTime - currentTime, locale)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
