// Says why the device's position is unknown and what to do next.
import { useLocale } from '../../Language/LocaleProvider';
import type { LocationFailure } from '../../Redux/thunks/deviceLocation';
import { useServices } from '../../Redux/hooks';
import { Notice } from './Notice';

interface Props {
  failure: LocationFailure;
}

export function LocationFailureNotice({ failure }: Props) {
  const { t } = useLocale();
  const { device } = useServices();
  const settingsAction = { label: t('common.openSettings'), onPress: () => device.openSettings() };
  return (
    <Notice
      testID="location-failure"
      icon="map-marker-off-outline"
      message={t(`prayer.location.failures.${failure}`)}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
