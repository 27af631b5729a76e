// Opens the database and builds the store, with no React: the background task uses it too.
import { openDatabase } from './Database/openDatabase';
import { loadStoredState } from './Database/storedState';
import { createAppStore, type AppStore } from './Redux/store';
import type { StoreContext } from './Redux/types';
import { readDeviceSettings } from './Redux/thunks/watchDevice';
import type { Services } from './Services/Services';

export interface RunningApp extends StoreContext {
  store: AppStore;
}

const runningApps = new WeakMap<Services, Promise<RunningApp>>();

async function createApp(services: Services): Promise<RunningApp> {
  // The first zone lookup is slow, so it runs while the database opens on its own thread.
  const [database, { today }] = await Promise.all([openDatabase(services.sqlFile), readDeviceSettings(services)]);
  const storedState = await database.runQuery((sql) => loadStoredState(sql, today));
  return { services, database, store: createAppStore({ services, database }, storedState) };
}

/** Starts the app once for `services`, so that the screens and the background task share one store and one write queue. */
export function startApp(services: Services): Promise<RunningApp> {
  let app = runningApps.get(services);
  if (!app) {
    app = createApp(services);
    runningApps.set(services, app);
    app.catch(() => runningApps.delete(services));
  }
  return app;
}
