// Offers the whole adhan after a tap on an iOS alert, which plays only its opening and links with `?adhan=`.
import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../Language/LocaleProvider';
import { useServices } from '../../../Redux/hooks';
import type { TabPageProps } from '../../../routes';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { IconButton } from '../../Components/IconButton';
import { useSoundPlayback } from './useSoundPlayback';

/** Not a modal: the link can arrive while a modal is open or closing, and iOS then fails to present a second one. */
function WholeAdhanCard({ onClose }: { onClose: () => void }) {
  const { t } = useLocale();
  const { playingSound, hasFailed, toggleSound } = useSoundPlayback();
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="caption" aria-live="polite" style={styles.message}>
          {t(hasFailed ? 'alerts.playbackFailed' : 'alerts.wholeAdhanOffer')}
        </AppText>
        <IconButton icon="close" iconSize={20} label={t('common.close')} onPress={onClose} />
      </View>
      <Button
        testID="whole-adhan"
        icon={playingSound ? 'stop' : 'play'}
        label={t(playingSound ? 'alerts.stop' : 'alerts.playWholeAdhan')}
        onPress={() => toggleSound('adhan')}
      />
    </Card>
  );
}

export function WholeAdhanOffer() {
  const navigation = useNavigation<TabPageProps<'Prayer'>['navigation']>();
  const { params } = useRoute<TabPageProps<'Prayer'>['route']>();
  const { alertSounds } = useServices();
  if (params?.adhan === undefined || !alertSounds.hasAdhanRecording()) return null;
  return <WholeAdhanCard onClose={() => navigation.setParams({ adhan: undefined })} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
