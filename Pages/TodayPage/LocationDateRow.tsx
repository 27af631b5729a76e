// The top line of Home: the location, which opens its page, and the Hijri date.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatHijriDate } from '../../Language/prayerLabels';
import { useAppSelector } from '../../Redux/hooks';
import type { IsoDate } from '../../Rules/dates';
import type { Location } from '../../Rules/prayer/types';
import { TOUCH_TARGET } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { Touchable } from '../Components/Touchable';

interface Props {
  location: Location | null;
  date: IsoDate;
}

export function LocationDateRow({ location, date }: Props) {
  const navigation = useNavigation();
  const locale = useLocale();
  const hijriOffsetDays = useAppSelector((state) => state.prayer.settings.hijriOffsetDays);
  const locationName = location?.name[locale.language];
  return (
    <View style={styles.row}>
      {locationName !== undefined && (
        <Touchable
          testID="home-location"
          aria-label={locale.t('prayer.location.change', { location: locationName })}
          onPress={() => navigation.navigate('Location')}
          style={styles.location}
        >
          <Icon name="map-marker-outline" size={18} />
          <AppText variant="caption" numberOfLines={1} style={styles.locationName}>
            {locationName}
          </AppText>
        </Touchable>
      )}
      <AppText testID="hijri-date" variant="caption" align="end" style={styles.date}>
        {formatHijriDate(date, hijriOffsetDays, locale)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  location: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  locationName: { flexShrink: 1 },
  date: { flexGrow: 1, flexShrink: 0 },
});
