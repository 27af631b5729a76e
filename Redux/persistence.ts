// Keeps Redux a view of SQLite: a failed write restores the stored state, and a reset empties both.
import { createAction } from '@reduxjs/toolkit';
import type { SqlOperation } from '../Database/Database';
import { recreateSchema } from '../Database/migrations';
import { loadStoredState, type StoredState } from '../Database/storedState';
import type { AppThunk } from './types';

export const writeFailed = createAction('database/writeFailed');
export const storedStateLoaded = createAction<StoredState>('database/storedStateLoaded');
export const dataReset = createAction<StoredState>('database/dataReset');

export function restoreStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    let transactionCount: number;
    let storedState: StoredState;
    // A transaction queued during the read would make its result stale, so read again.
    do {
      transactionCount = database.getTransactionCount();
      storedState = await database.runQuery((sql) => loadStoredState(sql, getState().device.today));
    } while (transactionCount !== database.getTransactionCount());
    dispatch(storedStateLoaded(storedState));
  };
}

/** Queues `mutation` as a transaction. On failure, dispatches `writeFailed`, restores the stored state and resolves false. */
export function persistChange(mutation: SqlOperation<unknown>): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { database }) => {
    try {
      await database.runTransaction(mutation);
      return true;
    } catch {
      dispatch(writeFailed());
      await dispatch(restoreStoredState());
      return false;
    }
  };
}

/** Empties the database. Listeners of `dataReset` clear the audio cache and the scheduled alerts. */
export function resetData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    if (await dispatch(persistChange(recreateSchema))) {
      dispatch(dataReset(await database.runQuery((sql) => loadStoredState(sql, getState().device.today))));
    }
  };
}
