// Moves the Hijri date by up to two days, showing today's result.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatHijriDate, formatSignedNumber } from '../../Language/prayerLabels';
import { HIJRI_OFFSET_DAYS_RANGE } from '../../Rules/prayer/settings';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { SegmentedControl } from '../Components/SegmentedControl';
import { useLocationDate } from '../Hooks/useLocationDate';

const { min, max } = HIJRI_OFFSET_DAYS_RANGE;
const OFFSETS = Array.from({ length: max - min + 1 }, (_, index) => min + index);

interface Props {
  offsetDays: number;
  onChange: (offsetDays: number) => void;
}

export function HijriOffsetCard({ offsetDays, onChange }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const today = useLocationDate();
  return (
    <Card>
      <AppText>{t('prayer.settings.hijriOffset')}</AppText>
      <AppText variant="caption" tone="mutedText" aria-live="polite" style={styles.detail}>
        {t('prayer.settings.hijriOffsetDetail', { date: formatHijriDate(today, offsetDays, locale) })}
      </AppText>
      <SegmentedControl
        label={t('prayer.settings.hijriOffset')}
        options={OFFSETS.map((value) => ({ value, label: formatSignedNumber(value, locale) }))}
        value={offsetDays}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { marginBottom: 6 },
});
