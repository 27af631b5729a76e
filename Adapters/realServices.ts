// The real adapter for every service.
import type { Services } from '../Services/Services';
import { createAppLifecycle } from './appLifecycle';
import { createExpoAlertSounds } from './expoAlertSounds';
import { createExpoCompass } from './expoCompass';
import { createExpoDevice } from './expoDevice';
import { createExpoFiles } from './expoFiles';
import { createExpoHaptics } from './expoHaptics';
import { createExpoLocator } from './expoLocator';
import { createExpoNetwork } from './expoNetwork';
import { createExpoPlayer } from './expoPlayer';
import { createExpoRecorder } from './expoRecorder';
import { createExpoScheduler } from './expoScheduler';
import { createExpoSqlFile } from './expoSqlFile';
import { createHttpRecitationHost } from './httpRecitationHost';
import { createHttpRemoteAI } from './httpRemoteAI';
import { createSystemClock } from './systemClock';

interface ServiceUrls {
  serverUrl: string | undefined;
  recitationUrl: string | undefined;
}

export function createRealServices({ serverUrl, recitationUrl }: ServiceUrls): Services {
  return {
    alertSounds: createExpoAlertSounds(),
    clock: createSystemClock(),
    compass: createExpoCompass(),
    device: createExpoDevice(),
    files: createExpoFiles(),
    haptics: createExpoHaptics(),
    lifecycle: createAppLifecycle(),
    locator: createExpoLocator(),
    network: createExpoNetwork(),
    player: createExpoPlayer(),
    recitationHost: createHttpRecitationHost(recitationUrl),
    recorder: createExpoRecorder(),
    remoteAI: createHttpRemoteAI(serverUrl),
    scheduler: createExpoScheduler(),
    sqlFile: createExpoSqlFile(),
  };
}
