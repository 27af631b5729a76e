// Starts the real store and database over stand-ins, for Jest.
import type { UnknownAction } from '@reduxjs/toolkit';
import { watchDevice } from '../../Redux/thunks/watchDevice';
import { startApp } from '../../start';
import { createFailingSqlFile } from '../standIns/failingSqlFile';
import { createFakeAlertSounds } from '../standIns/fakeAlertSounds';
import { createFrozenClock } from '../standIns/fakeClock';
import { createFakeCompass } from '../standIns/fakeCompass';
import { createFakeDevice } from '../standIns/fakeDevice';
import { createFakeHaptics } from '../standIns/fakeHaptics';
import { createFakeLifecycle } from '../standIns/fakeLifecycle';
import { createFakeLocator } from '../standIns/fakeLocator';
import { createFakeNetwork } from '../standIns/fakeNetwork';
import { createFakePlayer } from '../standIns/fakePlayer';
import { createFakeRecitationHost } from '../standIns/fakeRecitationHost';
import { createFakeRecorder } from '../standIns/fakeRecorder';
import { createFakeRemoteAI } from '../standIns/fakeRemoteAI';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { createMemoryScheduler } from '../standIns/memoryScheduler';
import { createMemorySqlFile } from '../standIns/memorySqlFile';

export function createTestServices({
  time = '2027-01-08T09:00:00+02:00',
  timeZone = 'Africa/Cairo',
  sqlFile = createMemorySqlFile(),
} = {}) {
  const clock = createFrozenClock(time, timeZone);
  return {
    alertSounds: createFakeAlertSounds(),
    clock,
    compass: createFakeCompass(),
    device: createFakeDevice(),
    files: createMemoryFiles(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    locator: createFakeLocator(),
    network: createFakeNetwork(),
    player: createFakePlayer(),
    recitationHost: createFakeRecitationHost(),
    recorder: createFakeRecorder(),
    remoteAI: createFakeRemoteAI(),
    scheduler: createMemoryScheduler(clock),
    sqlFile: createFailingSqlFile(sqlFile),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

const { setImmediate: realSetImmediate } = globalThis;

/** Resolves once all work that needs no timer has run: listeners, queued writes and stand-in calls. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => realSetImmediate(resolve));
}

const deviceWatchers = new Map<TestServices, () => void>();

afterEach(() => {
  deviceWatchers.forEach((stopWatching) => stopWatching());
  deviceWatchers.clear();
});

/** Starts the app in the foreground. A second call with the same `services` is a kill and a restart. */
export async function startTestApp(services: TestServices = createTestServices()) {
  deviceWatchers.get(services)?.();
  const { store, database } = await startApp({ ...services });
  deviceWatchers.set(services, store.dispatch(watchDevice()));
  await flushPromises();
  return { store, database, services };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Dispatches each of `actions` in order, and calls `flushPromises` after each. */
export async function dispatchAndFlush({ store }: Pick<TestApp, 'store'>, ...actions: UnknownAction[]): Promise<void> {
  for (const action of actions) {
    store.dispatch(action);
    await flushPromises();
  }
}
