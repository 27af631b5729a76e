// Lists the stand-in scheduler's pending alerts, advances the clock to the next one, and sets the permission.
import { useEffect, useState } from 'react';
import type { ScheduledAlert } from '../../Rules/alerts/scheduledAlert';
import { getZonedTime, SECOND_MS } from '../../Rules/dates';
import type { PermissionStatus } from '../../Services/types';
import { devServices } from '../services';
import { PanelButton, PanelSection, PanelText } from './controls';

const { scheduler, clock, lifecycle } = devServices;

const PERMISSIONS: PermissionStatus[] = ['granted', 'denied', 'undetermined'];
const REFRESH_INTERVAL_MS = SECOND_MS / 4;

/** On a phone these changes happen while the app is in the background. */
function runInBackground(applyChange: () => void): void {
  lifecycle.setForeground(false);
  applyChange();
  lifecycle.setForeground(true);
}

function describeAlert({ id, date, sound }: ScheduledAlert): string {
  const dateTime = getZonedTime(date.getTime(), clock.getTimeZone()).toString().slice(5, 16).replace('T', ' ');
  return `${dateTime} · ${id.replace(/-[\d-]+$/, '')} · ${sound}`;
}

export function AlertsSection() {
  const [pendingAlerts, setPendingAlerts] = useState<ScheduledAlert[]>([]);
  const [currentPermission, setCurrentPermission] = useState<PermissionStatus | null>(null);
  const [nextAlert] = pendingAlerts;

  useEffect(() => {
    const timer = setInterval(async () => {
      setPendingAlerts(await scheduler.pending());
      setCurrentPermission(await scheduler.getPermission());
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <PanelSection title={`Alerts (${pendingAlerts.length} pending)`}>
      {PERMISSIONS.map((permission) => (
        <PanelButton
          key={permission}
          label={permission}
          isSelected={permission === currentPermission}
          onPress={() => runInBackground(() => scheduler.setPermission(permission))}
        />
      ))}
      {nextAlert && (
        <PanelButton
          label="advance to the next alert"
          onPress={() => runInBackground(() => clock.setTime(nextAlert.date.getTime()))}
        />
      )}
      <PanelText>{pendingAlerts.map(describeAlert).join('\n')}</PanelText>
    </PanelSection>
  );
}
