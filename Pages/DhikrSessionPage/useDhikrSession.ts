// Opens a collection's session each time its screen gains focus, and runs the session's timers.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { cardAdvanced, sessionClosed } from '../../Redux/slices/adhkar';
import { openSession, reopenExpiredSession } from '../../Redux/thunks/adhkar';
import type { Collection } from '../../Rules/adhkar/collections';
import { MINUTE_MS } from '../../Rules/dates';
import { useCurrentTime } from '../Hooks/useCurrentTime';

/** A finished card stays this long, so that a surplus tap lands on it and not on the next card. */
const ADVANCE_DELAY_MS = 650;

export function useDhikrSession(collection: Collection) {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.adhkar.session?.collection === collection);
  const cardIndex = useAppSelector((state) => state.adhkar.session?.cardIndex ?? null);
  const isAdvancing = useAppSelector((state) => state.adhkar.session?.isAdvancing);
  const currentMinute = useCurrentTime(MINUTE_MS);

  useFocusEffect(useCallback(() => void dispatch(openSession(collection)), [collection, dispatch]));

  useEffect(() => {
    return () => void dispatch(sessionClosed(collection));
  }, [collection, dispatch]);

  useEffect(() => {
    dispatch(reopenExpiredSession());
  }, [currentMinute, dispatch]);

  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(() => dispatch(cardAdvanced()), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing, dispatch]);

  return { isOpen, cardIndex };
}
