// The services that an entry point injects into the app.
import type { AlertSounds } from './AlertSounds';
import type { Clock } from './Clock';
import type { Compass } from './Compass';
import type { Device } from './Device';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { Lifecycle } from './Lifecycle';
import type { Locator } from './Locator';
import type { Network } from './Network';
import type { Player } from './Player';
import type { RecitationHost } from './RecitationHost';
import type { Recorder } from './Recorder';
import type { RemoteAI } from './RemoteAI';
import type { Scheduler } from './Scheduler';
import type { SqlFile } from './Sql';

export interface Services {
  alertSounds: AlertSounds;
  clock: Clock;
  compass: Compass;
  device: Device;
  files: Files;
  haptics: Haptics;
  lifecycle: Lifecycle;
  locator: Locator;
  network: Network;
  player: Player;
  recitationHost: RecitationHost;
  recorder: Recorder;
  remoteAI: RemoteAI;
  scheduler: Scheduler;
  sqlFile: SqlFile;
}
