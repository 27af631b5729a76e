// Typed access to the store, the services and the database from components.
import { addListener, type Action, type UnsubscribeListener } from '@reduxjs/toolkit';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Database } from '../Database/Database';
import type { Services } from '../Services/Services';
import type { AppDispatch, RootState, StoreContext } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const AppContext = createContext<StoreContext | null>(null);

function useAppContext(): StoreContext {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext has no provider above this component');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useDatabase(): Database {
  return useAppContext().database;
}

/** Calls `onAction` for each action of `actionCreator` that is dispatched while the component is mounted. */
export function useActionListener<MatchedAction extends Action>(
  actionCreator: { match(action: unknown): action is MatchedAction },
  onAction: (action: MatchedAction) => void,
): void {
  const dispatch = useDispatch();
  const handleAction = useEffectEvent(onAction);
  useEffect(() => {
    const listenerAction = addListener({
      predicate: (action) => actionCreator.match(action),
      effect: (action) => handleAction(action as MatchedAction),
    });
    // Dispatching addListener returns the listener's unsubscribe function.
    const unsubscribe = dispatch(listenerAction) as unknown as UnsubscribeListener;
    return () => unsubscribe();
  }, [actionCreator, dispatch]);
}
