// Stores each change of the tasbih counter and its phrases, and vibrates for each tap.
import { isAnyOf } from '@reduxjs/toolkit';
import { deletePhrase, deleteSession, endSession, saveCounter, savePhrase } from '../../Database/queries/tasbih';
import { hasReachedGoal } from '../../Rules/tasbih/counter';
import type { Sql } from '../../Services/Sql';
import { createCoalescingWriter } from '../coalescingWriter';
import { counterReset, phraseDeleted, phraseSaved, phraseSelected, tapCounted, tapUndone } from '../slices/tasbih';
import type { StartListening } from '../types';

export function addTasbihListeners(startListening: StartListening): void {
  const persistWrite = createCoalescingWriter();

  startListening({
    actionCreator: tapCounted,
    effect: (_action, { getState, extra }) => {
      const session = getState().tasbih.counter.sessions.at(-1);
      extra.services.haptics.playVibration(session && hasReachedGoal(session) ? 'success' : 'tick');
    },
  });

  // A single transaction keeps the counter consistent with its sessions and its phrase.
  startListening({
    matcher: isAnyOf(tapCounted, tapUndone, counterReset, phraseSelected, phraseSaved, phraseDeleted),
    effect: async (action, { dispatch, getState, getOriginalState, extra }) => {
      const previousSession = getOriginalState().tasbih.counter.sessions.at(-1);
      const { selectedId, counter } = getState().tasbih;
      const timestamp = extra.services.clock.getTime();

      async function saveChange(sql: Sql): Promise<void> {
        if (phraseSaved.match(action)) await savePhrase(sql, action.payload);
        if (phraseDeleted.match(action)) await deletePhrase(sql, action.payload);
        if (previousSession && tapUndone.match(action)) {
          // saveCounter writes the session again if any of its taps remain.
          await deleteSession(sql, previousSession.id);
        } else if (previousSession && counter.sessions.length === 0) {
          await endSession(sql, previousSession.id, timestamp);
        }
        await saveCounter(sql, selectedId, counter);
      }

      const key = tapCounted.match(action) ? (counter.sessions.at(-1)?.id ?? null) : null;
      await dispatch(persistWrite({ key, mutation: saveChange }));
    },
  });
}
