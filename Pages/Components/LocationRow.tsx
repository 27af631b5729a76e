// The current location and where it came from, or "Set a location".
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  onPress?: () => void;
}

export function LocationRow({ onPress }: Props) {
  const { t, language } = useLocale();
  const location = useAppSelector((state) => state.prayer.location);
  return (
    <ListRow
      testID="location-row"
      shape="card"
      start={<Icon name="map-marker-outline" tone="accent" />}
      title={location ? location.name[language] : t('prayer.location.set')}
      subtitle={location ? t(`prayer.location.sources.${location.source}`) : undefined}
      onPress={onPress}
    />
  );
}
