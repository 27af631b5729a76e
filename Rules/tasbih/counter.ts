// The tasbih counter. A round is one or more steps, each a phrase counted to its goal; each step is one session.
import type { IsoDate } from '../dates';
import type { TasbihPhrase } from './phrases';

export interface TasbihSession {
  id: string;
  phraseId: string;
  /** A copy of the phrase's text, so that history outlives the phrase. */
  phraseText: string;
  count: number;
  goal: number;
  startedAt: number;
  /** Null while the session is being counted. */
  endedAt: number | null;
  /** `count` split by the date of each tap. A tap moves its date to the last key, which undo decrements. */
  countsByDate: Record<IsoDate, number>;
}

export interface Counter {
  /** Taps in all rounds since the counter was last cleared. */
  tapCount: number;
  /** The sessions whose taps can be undone, oldest first. Only the last can be short of its goal. */
  sessions: TasbihSession[];
}

export interface RoundPosition {
  /** Counted from 1. */
  round: number;
  stepIndex: number;
  phrase: TasbihPhrase;
  count: number;
  isRoundComplete: boolean;
}

export interface Tap {
  timestamp: number;
  date: IsoDate;
  /** Used only if the tap starts a session. */
  newSessionId: string;
}

const MAX_UNDOABLE_SESSIONS = 10;

export const EMPTY_COUNTER: Counter = { tapCount: 0, sessions: [] };

export function hasReachedGoal({ count, goal }: Pick<TasbihSession, 'count' | 'goal'>): boolean {
  return count >= goal;
}

/** A finished step advances to the next immediately. The last step stays at its goal until the next tap. */
export function getRoundPosition(steps: TasbihPhrase[], tapCount: number): RoundPosition {
  const roundLength = steps.reduce((sum, step) => sum + step.goal, 0);
  const round = Math.max(1, Math.ceil(tapCount / roundLength));
  let count = tapCount - (round - 1) * roundLength;
  for (const [stepIndex, phrase] of steps.entries()) {
    if (count < phrase.goal || stepIndex === steps.length - 1) {
      return { round, stepIndex, phrase, count, isRoundComplete: count === phrase.goal };
    }
    count -= phrase.goal;
  }
  throw new RangeError('steps must not be empty');
}

function findOpenSession({ sessions }: Counter): TasbihSession | undefined {
  const lastSession = sessions.at(-1);
  return lastSession && !hasReachedGoal(lastSession) ? lastSession : undefined;
}

function createSession({ id, text, goal }: TasbihPhrase, { newSessionId, timestamp }: Tap): TasbihSession {
  return {
    id: newSessionId,
    phraseId: id,
    phraseText: text,
    count: 0,
    goal,
    startedAt: timestamp,
    endedAt: null,
    countsByDate: {},
  };
}

function addToSession(session: TasbihSession, date: IsoDate, increment: number): TasbihSession {
  const previousCount = session.countsByDate[date] ?? 0;
  const countsByDate = { ...session.countsByDate };
  // Deleting and reinserting `date` makes it the last key.
  delete countsByDate[date];
  if (previousCount + increment > 0) countsByDate[date] = previousCount + increment;
  return { ...session, count: session.count + increment, countsByDate, endedAt: null };
}

export function addTap(counter: Counter, steps: TasbihPhrase[], tap: Tap): Counter {
  const { phrase, isRoundComplete } = getRoundPosition(steps, counter.tapCount);
  const nextPhrase = isRoundComplete ? getRoundPosition(steps, 0).phrase : phrase;
  const openSession = findOpenSession(counter);
  const session = addToSession(openSession ?? createSession(nextPhrase, tap), tap.date, 1);
  const endedAt = hasReachedGoal(session) ? tap.timestamp : null;
  const earlierSessions = openSession ? counter.sessions.slice(0, -1) : counter.sessions;
  return {
    tapCount: counter.tapCount + 1,
    sessions: [...earlierSessions, { ...session, endedAt }].slice(-MAX_UNDOABLE_SESSIONS),
  };
}

export function removeTap(counter: Counter): Counter {
  const lastSession = counter.sessions.at(-1);
  const latestDate = lastSession && Object.keys(lastSession.countsByDate).at(-1);
  if (!lastSession || !latestDate) return counter;
  const earlierSessions = counter.sessions.slice(0, -1);
  return {
    tapCount: counter.tapCount - 1,
    sessions: lastSession.count > 1 ? [...earlierSessions, addToSession(lastSession, latestDate, -1)] : earlierSessions,
  };
}

/** Applies a new text or goal to the count in progress. A count that is not below the new goal is cleared instead. */
export function applyPhraseEdit(counter: Counter, { text, goal }: TasbihPhrase): Counter {
  const openSession = findOpenSession(counter);
  if (!openSession || openSession.count >= goal) return EMPTY_COUNTER;
  return {
    // Earlier rounds stay in the total only while they have the same length as the current one.
    tapCount: goal === openSession.goal ? counter.tapCount : openSession.count,
    sessions: [{ ...openSession, phraseText: text, goal }],
  };
}
