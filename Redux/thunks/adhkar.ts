// The session's actions that depend on the clock.
import type { UnknownAction } from '@reduxjs/toolkit';
import { loadAdhkarState } from '../../Database/queries/adhkar';
import type { Collection } from '../../Rules/adhkar/collections';
import { isSessionIdle } from '../../Rules/adhkar/session';
import { cardCounted, cardReset, cardSelected, changeUndone, daysLoaded, sessionOpened } from '../slices/adhkar';
import type { AppThunk } from '../types';
import { refreshDeviceState } from './watchDevice';

export function loadCurrentDays(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const { today } = getState().device;
    dispatch(daysLoaded(await database.runQuery((sql) => loadAdhkarState(sql, today))));
  };
}

/** Opens `collection` for today at its first unfinished card. */
export function openSession(collection: Collection): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(refreshDeviceState());
    const { today: date, timeZone } = getState().device;
    if (!getState().adhkar.progressByDate[date]) await dispatch(loadCurrentDays());
    dispatch(sessionOpened({ collection, date, timeZone, timestamp: services.clock.getTime() }));
  };
}

/** Reopens an idle session for today if it began on another date. Returns whether it did. */
export function reopenExpiredSession(): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const { session } = getState().adhkar;
    if (!session || !isSessionIdle(session, services.clock.getTime())) return false;
    dispatch(refreshDeviceState());
    if (session.date === getState().device.today) return false;
    void dispatch(openSession(session.collection));
    return true;
  };
}

/** Drops the action if the session has expired, because it refers to another date's card. */
function dispatchActivity(createAction: (timestamp: number) => UnknownAction): AppThunk {
  return (dispatch, _getState, { services }) => {
    const hadExpired = dispatch(reopenExpiredSession());
    if (!hadExpired) dispatch(createAction(services.clock.getTime()));
  };
}

export function countCard(): AppThunk {
  return dispatchActivity((timestamp) => cardCounted({ timestamp }));
}

export function resetCard(): AppThunk {
  return dispatchActivity((timestamp) => cardReset({ timestamp }));
}

export function undoChange(): AppThunk {
  return dispatchActivity((timestamp) => changeUndone({ timestamp }));
}

export function showCard(cardIndex: number): AppThunk {
  return dispatchActivity((timestamp) => cardSelected({ cardIndex, timestamp }));
}
