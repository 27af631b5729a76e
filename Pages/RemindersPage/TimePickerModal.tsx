// The platform's time picker: the clock dialog on Android, and the wheels inside the app's dialog on iOS.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useTheme } from '../../Theme/ThemeProvider';
import { CapsuleModal } from '../Components/CapsuleModal';
import type { TimePickerProps } from './timePickerProps';

export function TimePickerModal({ title, initialTime, onSave, onClose }: TimePickerProps) {
  const { t, uses24HourClock } = useLocale();
  const { palette } = useTheme();
  // A fixed date in UTC, so that neither a clock change nor a change of zone can shift the chosen time.
  const [date, setDate] = useState(() => new Date(Date.UTC(2000, 0, 1, initialTime.hour, initialTime.minute)));

  function saveDate(selectedDate: Date) {
    onSave({ hour: selectedDate.getUTCHours(), minute: selectedDate.getUTCMinutes() });
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        timeZoneName="UTC"
        value={date}
        is24Hour={uses24HourClock}
        positiveButton={{ label: t('common.save') }}
        negativeButton={{ label: t('common.cancel') }}
        onValueChange={(_event, selectedDate) => saveDate(selectedDate)}
        onDismiss={onClose}
      />
    );
  }

  return (
    <CapsuleModal title={title} onClose={onClose} action={{ label: t('common.save'), onPress: () => saveDate(date) }}>
      <DateTimePicker
        mode="time"
        timeZoneName="UTC"
        value={date}
        display="spinner"
        themeVariant="dark"
        textColor={palette.onColor}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.spinner}
      />
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
