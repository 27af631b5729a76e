// Starts the real store in Cairo with notification permission, for the alert tests.
import { locationChosen } from '../../Redux/slices/prayer';
import { CAIRO } from '../prayer/locations';
import { createTestServices, dispatchAndFlush, flushPromises, startTestApp, type TestApp } from '../support/testApp';
import type { PermissionStatus } from '../../Services/types';

export async function startCairoApp(permission: PermissionStatus = 'granted'): Promise<TestApp> {
  const services = createTestServices({ time: '2027-01-07T04:00:00+02:00' });
  services.scheduler.setPermission(permission);
  const app = await startTestApp(services);
  await dispatchAndFlush(app, locationChosen(CAIRO));
  return app;
}

export async function returnToForeground({ services }: TestApp): Promise<void> {
  services.lifecycle.setForeground(false);
  services.lifecycle.setForeground(true);
  await flushPromises();
}

export async function findPendingAlert({ services }: TestApp, id: string) {
  return (await services.scheduler.pending()).find((alert) => alert.id === id);
}
