// The time picker in a browser, where the platform picker renders nothing.
import { Time, type TimeDuration } from '@internationalized/date';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { parseTimeInput, type DayPeriod, type TimeOfDay } from '../../Rules/alerts/timeOfDay';
import { CapsuleModal } from '../Components/CapsuleModal';
import { ErrorText } from '../Components/ErrorText';
import { LeftToRightOnWeb } from '../Components/LeftToRightOnWeb';
import { SegmentedControl } from '../Components/SegmentedControl';
import { TimeField } from './TimeField';
import type { TimePickerProps } from './timePickerProps';

const MINUTE_STEP = 5;
const DAY_PERIODS: DayPeriod[] = ['am', 'pm'];

interface TimeFields {
  hourText: string;
  minuteText: string;
  period: DayPeriod;
}

export function TimePickerModal({ title, initialTime, onSave, onClose }: TimePickerProps) {
  const { t, formatClockTime, uses24HourClock } = useLocale();

  function formatFields({ hour, minute }: TimeOfDay): TimeFields {
    const [hourText = '', minuteText = ''] = formatClockTime(hour, minute, { isCompact: true }).split(':');
    return { hourText, minuteText, period: hour < 12 ? 'am' : 'pm' };
  }

  const [fields, setFields] = useState(() => formatFields(initialTime));
  const time = parseTimeInput(fields.hourText, fields.minuteText, uses24HourClock ? null : fields.period);

  function stepTime(duration: TimeDuration) {
    const { hour, minute } = time ?? initialTime;
    setFields(formatFields(new Time(hour, minute).add(duration)));
  }

  return (
    <CapsuleModal
      title={title}
      onClose={onClose}
      action={{ label: t('common.save'), isDisabled: !time, onPress: () => time && onSave(time) }}
    >
      <LeftToRightOnWeb style={styles.fields}>
        <TimeField
          name="hour"
          text={fields.hourText}
          onChangeText={(hourText) => setFields({ ...fields, hourText })}
          onStep={(direction) => stepTime({ hours: direction })}
        />
        <TimeField
          name="minute"
          text={fields.minuteText}
          onChangeText={(minuteText) => setFields({ ...fields, minuteText })}
          onStep={(direction) => stepTime({ minutes: direction * MINUTE_STEP })}
        />
      </LeftToRightOnWeb>
      <ErrorText message={time ? undefined : t('alerts.timePicker.invalid')} />
      {!uses24HourClock && (
        <SegmentedControl
          label={t('alerts.timePicker.period')}
          options={DAY_PERIODS.map((period) => ({ value: period, label: t(`alerts.timePicker.${period}`) }))}
          value={fields.period}
          onChange={(period) => setFields({ ...fields, period })}
        />
      )}
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', justifyContent: 'center', gap: 16 },
});
