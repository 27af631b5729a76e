// Sends each question to the server and stores each message.
import { isAnyOf } from '@reduxjs/toolkit';
import { saveChatMessages } from '../../Database/queries/assistant';
import { dataReset, persistChange } from '../persistence';
import {
  answerReceived,
  questionAsked,
  questionRetried,
  requestCancelled,
  requestFailed,
  selectUnansweredQuestion,
} from '../slices/assistant';
import type { StartListening } from '../types';

export function addAssistantListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(questionAsked, questionRetried, requestCancelled, dataReset),
    effect: async (_action, { cancelActiveListeners, dispatch, extra, getState, signal }) => {
      cancelActiveListeners();
      const question = selectUnansweredQuestion(getState());
      if (!question || getState().assistant.requestStatus !== 'waiting') return;

      const { clock, device, remoteAI } = extra.services;
      const result = await remoteAI.askQuestion(question.text, signal);
      if (signal.aborted) return;
      if (!result.ok) {
        dispatch(requestFailed(result.failure));
        return;
      }
      const { answer: text, sources } = result.value;
      dispatch(
        answerReceived({ id: device.createUuid(), role: 'assistant', text, sources, createdAt: clock.getTime() }),
      );
    },
  });

  startListening({
    actionCreator: questionAsked,
    effect: async (action, { dispatch }) => {
      await dispatch(persistChange((sql) => saveChatMessages(sql, [action.payload])));
    },
  });

  startListening({
    actionCreator: answerReceived,
    effect: async (_action, { dispatch, getState }) => {
      // If the question's own write failed, the answer alone would be stored under an earlier question.
      const questionAndAnswer = getState().assistant.messages.slice(-2);
      await dispatch(persistChange((sql) => saveChatMessages(sql, questionAndAnswer)));
    },
  });
}
