// Adds or subtracts minutes for each time, showing today's result.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { prayerSettingsChanged } from '../../Redux/slices/prayer';
import { DEFAULT_PRAYER_SETTINGS } from '../../Rules/prayer/settings';
import { calculatePrayerDay } from '../../Rules/prayer/prayerDay';
import { TIME_NAMES, type PrayerSettings } from '../../Rules/prayer/types';
import { AppText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';
import { showToast } from '../Components/Toast';
import { useLocationDate } from '../Hooks/useLocationDate';
import { AdjustmentRow } from './AdjustmentRow';

export function PrayerAdjustmentsPage() {
  const dispatch = useAppDispatch();
  const { t, formatTime } = useLocale();
  const { location, settings } = useAppSelector((state) => state.prayer);
  const today = useLocationDate();
  const day = location && calculatePrayerDay(today, location, settings);

  function setAdjustments(adjustments: PrayerSettings['adjustments']) {
    dispatch(prayerSettingsChanged({ adjustments }));
  }

  function clearAdjustments() {
    setAdjustments(DEFAULT_PRAYER_SETTINGS.adjustments);
    showToast(t('prayer.adjustments.cleared'), {
      label: t('common.undo'),
      onPress: () => setAdjustments(settings.adjustments),
    });
  }

  return (
    <SheetScreen title={t('prayer.adjustments.title')}>
      <ScrollContent>
        <AppText variant="caption" tone="mutedText" align="center">
          {t('prayer.adjustments.explanation')}
        </AppText>
        {TIME_NAMES.map((name) => (
          <AdjustmentRow
            key={name}
            name={name}
            timeText={day ? formatTime(day.times[name], location.timeZone) : undefined}
            minutes={settings.adjustments[name]}
            onChange={(minutes) => setAdjustments({ ...settings.adjustments, [name]: minutes })}
          />
        ))}
        <Button
          testID="clear-adjustments"
          kind="secondary"
          label={t('prayer.adjustments.reset')}
          disabled={TIME_NAMES.every((name) => settings.adjustments[name] === 0)}
          onPress={clearAdjustments}
        />
      </ScrollContent>
    </SheetScreen>
  );
}
