// The Qibla tab: a compass where one can be trusted, and otherwise the bearing in degrees.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../../Language/LocaleProvider';
import { useAppSelector, useServices } from '../../../Redux/hooks';
import type { Location } from '../../../Rules/prayer/types';
import { calculateGeomagneticField } from '../../../Rules/qibla/geomagneticField';
import { calculateQibla, getKaabaProximity } from '../../../Rules/qibla/qibla';
import { EmptyState } from '../../Components/EmptyState';
import { LoadingState } from '../../Components/LoadingState';
import { Notice } from '../../Components/Notice';
import { ScrollContent } from '../../Components/ScrollContent';
import { useAsync } from '../../Hooks/useAsync';
import { QiblaCompass } from './QiblaCompass';
import { QiblaFigures } from './QiblaFigures';

const NO_SENSOR_KEY = Platform.OS === 'web' ? 'qibla.needsPhone' : 'qibla.noSensor';

interface Props {
  location: Location;
}

export function QiblaView({ location }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { compass } = useServices();
  const today = useAppSelector((state) => state.device.today);
  const availability = useAsync(useCallback(() => compass.isAvailable(), [compass]));
  const field = useMemo(() => calculateGeomagneticField(location, Date.parse(today)), [location, today]);

  const qibla = calculateQibla(location);
  const proximity = getKaabaProximity(qibla.distanceKm, location.source);
  const updateLocationAction = { label: t('qibla.updateLocation'), onPress: () => navigation.navigate('Location') };

  if (proximity === 'atKaaba' || proximity === 'meccaCity') {
    return (
      <ScrollContent>
        <EmptyState
          testID="qibla-in-mecca"
          icon="cube-outline"
          title={t(`qibla.${proximity}.title`)}
          message={t(`qibla.${proximity}.message`)}
          action={updateLocationAction}
        />
      </ScrollContent>
    );
  }
  if (availability.status === 'loading') return <LoadingState />;

  const hasSensors = availability.data === true;
  const figures = <QiblaFigures qibla={qibla} isNearKaaba={proximity === 'nearKaaba'} />;
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {proximity === 'nearKaaba' && (
        <Notice icon="map-marker-outline" message={t('qibla.nearKaaba')} action={updateLocationAction} />
      )}
      {hasSensors && field.isCompassUsable ? (
        <QiblaCompass qiblaBearing={qibla.bearing} field={field}>
          {figures}
        </QiblaCompass>
      ) : (
        <EmptyState icon="compass-off-outline" message={t(hasSensors ? 'qibla.weakField' : NO_SENSOR_KEY)}>
          {figures}
        </EmptyState>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly' },
});
