// The one open question about the prayer times, if any: update the location after travel, or choose a disputed setting.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import {
  invitationDismissed,
  selectHasTimeZoneChanged,
  selectInvitedSetting,
  timeZoneAcknowledged,
} from '../../Redux/slices/prayer';
import type { Location } from '../../Rules/prayer/types';
import { TOUCH_TARGET } from '../../Theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';

interface Props {
  location: Location;
}

export function PrayerPrompt({ location }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const deviceTimeZone = useAppSelector((state) => state.device.timeZone);
  const hasTimeZoneChanged = useAppSelector(selectHasTimeZoneChanged);
  const invitedSetting = useAppSelector(selectInvitedSetting);

  if (hasTimeZoneChanged) {
    return (
      <PromptCard
        testID="travel-prompt"
        message={t('prayer.travel.message', { location: location.name[language] })}
        dismissAction={{
          label: t('prayer.travel.keep'),
          onPress: () => dispatch(timeZoneAcknowledged(deviceTimeZone)),
        }}
        acceptAction={{ label: t('prayer.travel.update'), onPress: () => navigation.navigate('Location') }}
      />
    );
  }
  if (!invitedSetting) return null;

  const dismissInvitation = () => dispatch(invitationDismissed(invitedSetting));
  const acceptInvitation = () => {
    dismissInvitation();
    navigation.navigate('PrayerSettings');
  };
  return (
    <PromptCard
      testID="invitation-prompt"
      message={t(`prayer.invitation.${invitedSetting}`)}
      dismissAction={{ label: t('prayer.invitation.keep'), onPress: dismissInvitation }}
      acceptAction={{ label: t('prayer.invitation.choose'), onPress: acceptInvitation }}
    />
  );
}

interface PromptCardProps {
  message: string;
  dismissAction: ButtonAction;
  acceptAction: ButtonAction;
  testID: string;
}

function PromptCard({ message, dismissAction, acceptAction, testID }: PromptCardProps) {
  return (
    <Card testID={testID} aria-live="polite">
      <AppText variant="caption">{message}</AppText>
      <View style={styles.buttons}>
        <Button kind="plain" style={styles.button} {...dismissAction} />
        <Button style={styles.button} {...acceptAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4 },
  button: { minHeight: TOUCH_TARGET },
});
