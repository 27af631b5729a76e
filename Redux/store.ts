// Builds the Redux store from the injected services and database.
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { StoredState } from '../Database/storedState';
import { addAdhkarListeners } from './listeners/adhkar';
import { addAlertsListeners } from './listeners/alerts';
import { addAssistantListeners } from './listeners/assistant';
import { addDownloadListeners } from './listeners/downloads';
import { addMemorizationListeners } from './listeners/memorization';
import { addPlaybackListeners } from './listeners/playback';
import { addPrayerListeners } from './listeners/prayer';
import { addPreferencesListeners } from './listeners/preferences';
import { addQuranListeners } from './listeners/quran';
import { addRecitationListeners } from './listeners/recitation';
import { addTasbihListeners } from './listeners/tasbih';
import { mergeStoredState, rootReducer, sliceReducer } from './rootReducer';
import { deviceSlice } from './slices/device';
import type { AppDispatch, RootState, StoreContext } from './types';
import { readDeviceSettings } from './thunks/watchDevice';

export function createAppStore(context: StoreContext, storedState: StoredState) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreContext>({ extra: context });
  addAdhkarListeners(listeners.startListening);
  addAlertsListeners(listeners.startListening);
  addAssistantListeners(listeners.startListening);
  addMemorizationListeners(listeners.startListening);
  addPrayerListeners(listeners.startListening);
  addPreferencesListeners(listeners.startListening);
  addQuranListeners(listeners.startListening);
  addPlaybackListeners(listeners.startListening);
  addDownloadListeners(listeners.startListening);
  addRecitationListeners(listeners.startListening);
  addTasbihListeners(listeners.startListening);

  const device = { ...deviceSlice.getInitialState(), ...readDeviceSettings(context.services) };
  const initialState = sliceReducer({ device }, { type: 'store/created' });

  return configureStore({
    reducer: rootReducer,
    preloadedState: mergeStoredState(initialState, storedState),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: context } }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
