// Stores each change of a card's count, vibrates, and follows changes of date.
import { isAnyOf } from '@reduxjs/toolkit';
import { deleteOldProgress, loadStreakRuns, saveCompletion, saveProgress } from '../../Database/queries/adhkar';
import type { Sql } from '../../Services/Sql';
import { createCoalescingWriter } from '../coalescingWriter';
import {
  cardCounted,
  cardReset,
  changeUndone,
  getCurrentCard,
  sessionResumed,
  streakRunsLoaded,
} from '../slices/adhkar';
import { appForegrounded, dayChanged } from '../slices/device';
import { loadCurrentDays, openSession } from '../thunks/adhkar';
import type { StartListening } from '../types';

export function addAdhkarListeners(startListening: StartListening): void {
  const persistWrite = createCoalescingWriter();

  startListening({
    actionCreator: cardCounted,
    effect: (_action, { getOriginalState, extra }) => {
      const previousRemaining = getCurrentCard(getOriginalState().adhkar)?.remaining ?? 0;
      if (previousRemaining > 0) extra.services.haptics.playVibration(previousRemaining === 1 ? 'success' : 'tick');
    },
  });

  startListening({
    matcher: isAnyOf(cardCounted, cardReset, changeUndone),
    effect: async (_action, { dispatch, getState, getOriginalState, extra }) => {
      const currentCard = getCurrentCard(getState().adhkar);
      if (!currentCard) return;
      const { session, progress, card, remaining } = currentCard;
      const previousProgress = getOriginalState().adhkar.progressByDate[session.date];
      if (progress === previousProgress) return;

      const isNewlyCompleted = progress.completedCollections !== previousProgress?.completedCollections;
      const timestamp = extra.services.clock.getTime();

      async function saveChange(sql: Sql): Promise<void> {
        await saveProgress(sql, { date: session.date, itemId: card.id, remaining });
        if (isNewlyCompleted) {
          await saveCompletion(sql, session, timestamp);
          await deleteOldProgress(sql, session.date);
        }
      }

      const key = isNewlyCompleted ? null : `${session.date} ${card.id}`;
      await dispatch(persistWrite({ key, mutation: saveChange }));
      if (isNewlyCompleted) {
        dispatch(
          streakRunsLoaded(await extra.database.runQuery((sql) => loadStreakRuns(sql, getState().device.today))),
        );
      }
    },
  });

  startListening({
    actionCreator: dayChanged,
    effect: (_action, { dispatch }) => dispatch(loadCurrentDays()),
  });

  // A session that was in the background does not keep its date past midnight.
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState, extra }) => {
      const { adhkar, device } = getState();
      if (!adhkar.session) return;
      if (adhkar.session.date === device.today) {
        dispatch(sessionResumed({ timestamp: extra.services.clock.getTime() }));
      } else {
        await dispatch(openSession(adhkar.session.collection));
      }
    },
  });
}
