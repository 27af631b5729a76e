// Sends and retries questions, and loads and clears the chat history.
import { deleteChatMessages, loadChatPage } from '../../Database/queries/assistant';
import { findQuestionError } from '../../Rules/assistant/question';
import { persistChange } from '../persistence';
import {
  earlierMessagesLoaded,
  historyCleared,
  questionAsked,
  questionRetried,
  requestCancelled,
  selectCanSend,
  selectUnansweredQuestion,
} from '../slices/assistant';
import type { AppThunk } from '../types';

/** Does nothing without consent, offline, while another question waits, or if `question` is invalid. */
export function askQuestion(question: string): AppThunk {
  return (dispatch, getState, { services: { clock, device } }) => {
    if (!selectCanSend(getState()) || findQuestionError(question)) return;
    const text = question.trim();
    dispatch(questionAsked({ id: device.createUuid(), role: 'user', text, sources: [], createdAt: clock.getTime() }));
  };
}

export function retryQuestion(): AppThunk {
  return (dispatch, getState) => {
    if (selectCanSend(getState()) && selectUnansweredQuestion(getState())) dispatch(questionRetried());
  };
}

/** Loads the page before the oldest loaded message, or the newest page if none is loaded. */
export function loadEarlierMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const getOldestId = () => getState().assistant.messages[0]?.id;
    const oldestId = getOldestId();
    const page = await database.runQuery((sql) => loadChatPage(sql, oldestId));
    // A concurrent call may have added the same page.
    if (getOldestId() === oldestId) dispatch(earlierMessagesLoaded(page));
  };
}

export function loadHistoryOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().assistant.isHistoryLoaded) await dispatch(loadEarlierMessages());
  };
}

export function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(requestCancelled());
    if (await dispatch(persistChange(deleteChatMessages))) dispatch(historyCleared());
  };
}
