// Asks once for consent to send questions and recordings to the server.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { AppText } from './AppText';
import { CapsuleModal } from './CapsuleModal';
import { Icon } from './Icon';

interface Props {
  /** Called after consent is in the store. */
  onAgree: () => void;
  /** Called on refusal, and before `onAgree`. */
  onClose: () => void;
}

const TERMS = [
  { key: 'sent', icon: 'cloud-upload-outline' },
  { key: 'notKept', icon: 'shield-check-outline' },
  { key: 'revocable', icon: 'cog-outline' },
] as const;

export function ConsentModal({ onAgree, onClose }: Props) {
  const { t } = useLocale();
  const dispatch = useAppDispatch();

  function handleAgree() {
    dispatch(preferencesChanged({ hasRemoteConsent: true }));
    onClose();
    onAgree();
  }

  return (
    <CapsuleModal
      title={t('assistant.consent.title')}
      closeLabel={t('assistant.consent.decline')}
      onClose={onClose}
      action={{ label: t('assistant.consent.agree'), onPress: handleAgree }}
    >
      {TERMS.map(({ key, icon }) => (
        <View key={key} style={styles.term}>
          <Icon name={icon} tone="accent" />
          <AppText style={styles.text}>{t(`assistant.consent.${key}`)}</AppText>
        </View>
      ))}
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 2 },
  text: { flex: 1 },
});
