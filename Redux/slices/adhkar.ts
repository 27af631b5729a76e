// Adhkar progress for the dates around today, the streak, and the open session.
import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { CARDS } from '../../Content/Adhkar/cards';
import type { Collection } from '../../Rules/adhkar/collections';
import {
  EMPTY_DAY_PROGRESS,
  findUnfinishedIndex,
  getRemainingCount,
  type DayProgress,
} from '../../Rules/adhkar/progress';
import type { DhikrSession } from '../../Rules/adhkar/session';
import { calculateStreak, type StreakRun } from '../../Rules/adhkar/streak';
import type { IsoDate } from '../../Rules/dates';
import { storedStateLoaded } from '../persistence';
import type { RootState } from '../types';

interface StoredAdhkarState {
  /** Has an entry for each date that has been read from the database. */
  progressByDate: Record<IsoDate, DayProgress>;
  streakRuns: StreakRun[];
}

export interface AdhkarState extends StoredAdhkarState {
  session: DhikrSession | null;
}

/** A user's action in the session, with its time. */
type ActivityAction<Details = unknown> = PayloadAction<Details & { timestamp: number }>;

const initialState: AdhkarState = { progressByDate: {}, streakRuns: [], session: null };

/** Returns the card on screen with its session and progress, or null if no card is shown. */
export function getCurrentCard({ session, progressByDate }: AdhkarState) {
  if (!session || session.cardIndex === null) return null;
  const card = CARDS[session.collection][session.cardIndex];
  const progress = progressByDate[session.date];
  if (!card || !progress) return null;
  return { session, progress, card, cardIndex: session.cardIndex, remaining: getRemainingCount(card, progress) };
}

function showUnfinishedCard({ session, progressByDate }: AdhkarState): void {
  if (!session) return;
  const progress = progressByDate[session.date] ?? EMPTY_DAY_PROGRESS;
  session.cardIndex = findUnfinishedIndex(CARDS[session.collection], progress, session.cardIndex ?? 0);
  session.isAdvancing = false;
}

export const adhkarSlice = createSlice({
  name: 'adhkar',
  initialState,
  reducers: {
    daysLoaded(state, { payload }: PayloadAction<StoredAdhkarState>) {
      // A date already in memory may have taps that were queued after the read.
      state.progressByDate = { ...payload.progressByDate, ...state.progressByDate };
      state.streakRuns = payload.streakRuns;
    },
    streakRunsLoaded(state, { payload }: PayloadAction<StreakRun[]>) {
      state.streakRuns = payload;
    },
    sessionOpened(state, { payload }: ActivityAction<{ collection: Collection; date: IsoDate; timeZone: string }>) {
      const { collection, date, timeZone, timestamp } = payload;
      state.session = {
        collection,
        date,
        timeZone,
        cardIndex: 0,
        isAdvancing: false,
        lastActivityAt: timestamp,
        undoStack: [],
      };
      showUnfinishedCard(state);
    },
    sessionResumed({ session }, { payload }: ActivityAction) {
      if (session) session.lastActivityAt = payload.timestamp;
    },
    sessionClosed(state, { payload: collection }: PayloadAction<Collection>) {
      if (state.session?.collection === collection) state.session = null;
    },
    cardCounted(state, _action: ActivityAction) {
      const currentCard = getCurrentCard(state);
      if (!currentCard || currentCard.remaining === 0) return;
      const { session, progress, card, cardIndex, remaining } = currentCard;
      session.undoStack.push({ cardIndex, remaining });
      progress.remainingById[card.id] = remaining - 1;
      if (remaining > 1) return;
      session.isAdvancing = true;
      const isComplete = findUnfinishedIndex(CARDS[session.collection], progress) === null;
      if (isComplete && !progress.completedCollections.includes(session.collection)) {
        progress.completedCollections.push(session.collection);
      }
    },
    cardReset(state, _action: ActivityAction) {
      const currentCard = getCurrentCard(state);
      if (!currentCard) return;
      const { session, progress, card, cardIndex, remaining } = currentCard;
      session.undoStack.push({ cardIndex, remaining });
      session.isAdvancing = false;
      progress.remainingById[card.id] = card.repeat;
    },
    changeUndone(state, _action: ActivityAction) {
      const change = state.session?.undoStack.pop();
      if (!state.session || !change) return;
      state.session.cardIndex = change.cardIndex;
      state.session.isAdvancing = false;
      const currentCard = getCurrentCard(state);
      if (currentCard) currentCard.progress.remainingById[currentCard.card.id] = change.remaining;
    },
    cardSelected({ session }, { payload }: ActivityAction<{ cardIndex: number }>) {
      if (!session) return;
      session.cardIndex = payload.cardIndex;
      session.isAdvancing = false;
    },
    cardAdvanced(state) {
      if (state.session?.isAdvancing) showUnfinishedCard(state);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (state) => {
      if (state.session) state.session.undoStack = [];
      showUnfinishedCard(state);
    });
    builder.addMatcher(isAnyOf(cardCounted, cardReset, changeUndone, cardSelected), ({ session }, { payload }) => {
      if (session) session.lastActivityAt = payload.timestamp;
    });
  },
});

export const {
  daysLoaded,
  streakRunsLoaded,
  sessionOpened,
  sessionResumed,
  sessionClosed,
  cardCounted,
  cardReset,
  changeUndone,
  cardSelected,
  cardAdvanced,
} = adhkarSlice.actions;

export function selectTodayProgress(state: RootState): DayProgress {
  return state.adhkar.progressByDate[state.device.today] ?? EMPTY_DAY_PROGRESS;
}

/** Today's completed collections. The array keeps its identity until a collection is completed or the date changes. */
export function selectCompletedCollections(state: RootState): Collection[] {
  return selectTodayProgress(state).completedCollections;
}

export function selectSessionProgress({ adhkar }: RootState): DayProgress {
  return (adhkar.session && adhkar.progressByDate[adhkar.session.date]) ?? EMPTY_DAY_PROGRESS;
}

export const selectStreak = createSelector(
  [
    (state: RootState) => state.adhkar.streakRuns,
    (state: RootState) => state.device.today,
    (state: RootState) => state.device.timeZone,
  ],
  calculateStreak,
);
