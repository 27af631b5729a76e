// Says why the assistant or the memorization check is disabled, with a retry where one can help.
import type { StyleProp, ViewStyle } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { RemoteFeature } from '../../Services/RemoteAI';
import type { UnavailableReason } from '../Hooks/useRemoteAvailability';
import { Notice } from './Notice';

interface Props {
  feature: RemoteFeature;
  reason: UnavailableReason;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RemoteNotice({ feature, reason, onRetry, style }: Props) {
  const { t } = useLocale();
  const canRetry = reason === 'unreachable' || reason === 'refused';
  return (
    <Notice
      testID={`remote-${reason}`}
      icon={reason === 'offline' ? 'wifi-off' : 'cloud-off-outline'}
      message={t(`assistant.unavailable.${feature}.${reason}`)}
      action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
      style={style}
    />
  );
}
