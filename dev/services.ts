// The dev entry's services: stand-ins for what a browser lacks, and controllable wrappers around the rest.
import { createRealServices } from '../Adapters/realServices';
import type { Services } from '../Services/Services';
import { createFailingSqlFile } from '../test/standIns/failingSqlFile';
import { createFakeClock } from '../test/standIns/fakeClock';
import { createFakeCompass } from '../test/standIns/fakeCompass';
import { createFakeHaptics } from '../test/standIns/fakeHaptics';
import { createFakeLifecycle } from '../test/standIns/fakeLifecycle';
import { createFakeLocator } from '../test/standIns/fakeLocator';
import { createFakeNetwork } from '../test/standIns/fakeNetwork';
import { createFakeRecorder } from '../test/standIns/fakeRecorder';
import { createFakeRemoteAI } from '../test/standIns/fakeRemoteAI';
import { createMemoryFiles } from '../test/standIns/memoryFiles';
import { createMemoryScheduler } from '../test/standIns/memoryScheduler';
import { RECITATION_PORT, SERVER_PORT } from './ports';

export const recitationUrl = process.env.EXPO_PUBLIC_RECITATION_URL || `http://127.0.0.1:${RECITATION_PORT}`;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || `http://127.0.0.1:${SERVER_PORT}`;

const realServices = createRealServices({ serverUrl, recitationUrl });
const clock = createFakeClock(realServices.clock);

export const devServices = {
  ...realServices,
  clock,
  compass: createFakeCompass(),
  files: createMemoryFiles(),
  haptics: createFakeHaptics(),
  lifecycle: createFakeLifecycle(realServices.lifecycle),
  locator: createFakeLocator(realServices.locator),
  network: createFakeNetwork(realServices.network),
  recorder: createFakeRecorder(realServices.recorder),
  remoteAI: createFakeRemoteAI(realServices.remoteAI),
  scheduler: createMemoryScheduler(clock),
  sqlFile: createFailingSqlFile(realServices.sqlFile),
} satisfies Services;

// A reload empties the stand-in, so it starts as a phone on which notifications were allowed.
devServices.scheduler.setPermission('granted');
