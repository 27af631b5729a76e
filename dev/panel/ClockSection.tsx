// Sets the stand-in clock and its time zone.
import { useState } from 'react';
import { fromAbsolute, parseDateTime } from '@internationalized/date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../Rules/dates';
import { devServices } from '../services';
import { PanelButton, PanelInput, PanelSection, PanelText } from './controls';

const { clock, lifecycle } = devServices;

const TIME_STEPS = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS, '-1 day': -DAY_MS };

function describeClock(): string {
  return fromAbsolute(clock.getTime(), clock.getTimeZone()).set({ millisecond: 0 }).toString();
}

export function ClockSection() {
  const [description, setDescription] = useState(describeClock);

  // On a phone the clock is changed in the system settings, so the app leaves the foreground and returns.
  function changeClock(applyChange: () => void) {
    lifecycle.setForeground(false);
    try {
      applyChange();
      setDescription(describeClock());
    } catch (error) {
      setDescription(String(error));
    }
    lifecycle.setForeground(true);
  }

  function setLocalTime(text: string) {
    clock.setTime(parseDateTime(text.trim().replace(' ', 'T')).toDate(clock.getTimeZone()).getTime());
  }

  function setTimeZone(text: string) {
    clock.setTimeZone(new Intl.DateTimeFormat('en', { timeZone: text.trim() }).resolvedOptions().timeZone);
  }

  return (
    <PanelSection title="Clock">
      <PanelText>{description}</PanelText>
      {Object.entries(TIME_STEPS).map(([label, stepMs]) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => changeClock(() => clock.setTime(clock.getTime() + stepMs))}
        />
      ))}
      <PanelButton label="now" onPress={() => changeClock(() => clock.setTime(Date.now()))} />
      <PanelInput label="Time, as 2027-02-08 06:29" onSubmit={(text) => changeClock(() => setLocalTime(text))} />
      <PanelInput label="Zone, as Asia/Riyadh" onSubmit={(text) => changeClock(() => setTimeZone(text))} />
    </PanelSection>
  );
}
