// One collection's reminder: its switch, and a fixed time or the prayer that it follows.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { reminderChanged } from '../../Redux/slices/alerts';
import type { Collection } from '../../Rules/adhkar/collections';
import { AFTER_PRAYER_DELAY_MINUTES, REMINDER_PRAYERS, type Reminder } from '../../Rules/alerts/settings';
import { parseTimeOfDay, serializeTimeOfDay, type TimeOfDay } from '../../Rules/alerts/timeOfDay';
import { Button } from '../Components/Button';
import { Card } from '../Components/Card';
import { COLLECTION_ICONS } from '../Components/collectionIcons';
import { Notice } from '../Components/Notice';
import { SegmentedControl } from '../Components/SegmentedControl';
import { StarBadge } from '../Components/StarBadge';
import { SwitchRow } from '../Components/SwitchRow';
import { TimePickerModal } from './TimePickerModal';

interface Props {
  collection: Collection;
}

export function ReminderCard({ collection }: Props) {
  const { t, formatClockTime } = useLocale();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector((state) => state.alerts.reminders[collection]);
  const hasLocation = useAppSelector((state) => state.prayer.location !== null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const title = t(`adhkar.names.${collection}`);
  const prayerName = t(`prayer.names.${REMINDER_PRAYERS[collection]}`);
  const time = parseTimeOfDay(reminder.time);
  const timeText = formatClockTime(time.hour, time.minute);
  const summary =
    reminder.isAfterPrayer && hasLocation
      ? t('alerts.reminders.minutesAfterPrayer', { minutes: AFTER_PRAYER_DELAY_MINUTES, prayer: prayerName })
      : t('alerts.reminders.daily', { time: timeText });

  function changeReminder(changes: Partial<Reminder>) {
    dispatch(reminderChanged({ collection, changes }));
  }

  function saveTime(newTime: TimeOfDay) {
    setIsPickerOpen(false);
    changeReminder({ time: serializeTimeOfDay(newTime) });
  }

  return (
    <Card testID={`reminder-${collection}`}>
      <SwitchRow
        testID={`reminder-${collection}-enabled`}
        title={title}
        subtitle={reminder.enabled ? summary : t('alerts.off')}
        start={<StarBadge icon={COLLECTION_ICONS[collection]} tone={reminder.enabled ? 'accent' : 'text'} />}
        shape="ruled"
        value={reminder.enabled}
        onChange={(enabled) => changeReminder({ enabled })}
        style={styles.switchRow}
      />
      {reminder.enabled && (
        <View style={styles.timing}>
          <SegmentedControl
            label={t('alerts.reminders.timing', { collection: title })}
            options={[
              { value: 'fixedTime', label: t('alerts.reminders.atFixedTime') },
              { value: 'afterPrayer', label: t('alerts.reminders.afterPrayer', { prayer: prayerName }) },
            ]}
            value={reminder.isAfterPrayer ? 'afterPrayer' : 'fixedTime'}
            onChange={(timing) => changeReminder({ isAfterPrayer: timing === 'afterPrayer' })}
          />
          {!reminder.isAfterPrayer && (
            <Button
              testID={`reminder-${collection}-time`}
              kind="secondary"
              icon="clock-edit-outline"
              label={timeText}
              aria-label={t('alerts.reminders.changeTime', { collection: title, time: timeText })}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          {reminder.isAfterPrayer && !hasLocation && (
            <Notice
              message={t('alerts.reminders.needsLocation', { time: timeText })}
              action={{ label: t('alerts.reminders.setLocation'), onPress: () => navigation.navigate('Location') }}
              style={styles.notice}
            />
          )}
        </View>
      )}
      {isPickerOpen && (
        <TimePickerModal title={title} initialTime={time} onSave={saveTime} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: 0, paddingVertical: 0, borderBottomWidth: 0 },
  timing: { gap: 10, marginTop: 6 },
  notice: { paddingHorizontal: 0, paddingVertical: 0 },
});
