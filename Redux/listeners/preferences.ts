// Stores each change of preferences.
import { savePreferences } from '../../Database/queries/preferences';
import { persistChange } from '../persistence';
import { preferencesChanged } from '../slices/preferences';
import type { StartListening } from '../types';

export function addPreferencesListeners(startListening: StartListening): void {
  startListening({
    actionCreator: preferencesChanged,
    effect: async (_action, { dispatch, getState }) => {
      const { preferences } = getState();
      await dispatch(persistChange((sql) => savePreferences(sql, preferences)));
    },
  });
}
