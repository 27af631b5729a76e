// The three alert sounds, of which one is chosen, with a preview button for each audible one.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../Language/LocaleProvider';
import { useServices } from '../../../Redux/hooks';
import { ALERT_SOUNDS, type AlertSound, type AudibleSound } from '../../../Rules/alerts/scheduledAlert';
import { CARD_RADIUS } from '../../../Theme/metrics';
import { useColors } from '../../../Theme/ThemeProvider';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { useSoundPlayback } from './useSoundPlayback';

interface Props {
  value: AlertSound | null;
  onChange: (sound: AlertSound) => void;
}

export function SoundList({ value, onChange }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const { alertSounds } = useServices();
  const { playingSound, hasFailed, toggleSound } = useSoundPlayback();

  function getDescription(sound: AlertSound): string {
    if (sound === 'adhan' && !alertSounds.hasAdhanRecording()) return t('alerts.adhanMissing');
    if (sound === 'adhan' && alertSounds.isAdhanTruncated()) return t('alerts.adhanTruncated');
    return t(`alerts.soundDescriptions.${sound}`);
  }

  function canPreview(sound: AlertSound): sound is AudibleSound {
    return sound === 'tone' || (sound === 'adhan' && alertSounds.hasAdhanRecording());
  }

  return (
    <View role="radiogroup" aria-label={t('alerts.sound')} style={styles.list}>
      <AppText variant="heading">{t('alerts.sound')}</AppText>
      {ALERT_SOUNDS.map((sound) => (
        <View key={sound} style={[styles.row, { backgroundColor: colors.card }]}>
          <ListRow
            testID={`sound-${sound}`}
            shape="card"
            role="radio"
            aria-checked={sound === value}
            title={t(`alerts.sounds.${sound}`)}
            subtitle={getDescription(sound)}
            start={
              sound === value ? (
                <Icon name="check-circle" tone="accent" />
              ) : (
                <Icon name="circle-outline" tone="mutedText" />
              )
            }
            end={false}
            onPress={() => onChange(sound)}
            style={styles.option}
          />
          {canPreview(sound) && (
            <IconButton
              testID={`preview-${sound}`}
              icon={sound === playingSound ? 'stop' : 'play'}
              label={
                sound === playingSound ? t('alerts.stop') : t('alerts.preview', { sound: t(`alerts.sounds.${sound}`) })
              }
              onPress={() => toggleSound(sound)}
              style={[styles.previewButton, { backgroundColor: colors.button }]}
            />
          )}
        </View>
      ))}
      {hasFailed && <Notice icon="alert-circle-outline" message={t('alerts.playbackFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: CARD_RADIUS },
  option: { flex: 1, minHeight: 64 },
  previewButton: { marginEnd: 12 },
});
