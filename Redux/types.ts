// The store's types, separate from its factory so that slices can import them without a cycle.
import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Database } from '../Database/Database';
import type { Services } from '../Services/Services';
import type { sliceReducer } from './rootReducer';

export type RootState = ReturnType<typeof sliceReducer>;

/** The extra argument of every thunk and listener. */
export interface StoreContext {
  services: Services;
  database: Database;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;
