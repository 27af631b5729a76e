// The loaded part of the chat, the question being typed and the state of the last request.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type ChatPage } from '../../Database/queries/assistant';
import type { ChatMessage } from '../../Rules/assistant/chat';
import type { RemoteFailure } from '../../Services/RemoteAI';
import type { RootState } from '../types';

export type RequestStatus = 'idle' | 'waiting' | RemoteFailure;

interface AssistantState extends ChatPage {
  isHistoryLoaded: boolean;
  draft: string;
  requestStatus: RequestStatus;
}

const initialState: AssistantState = {
  messages: [],
  hasEarlierMessages: false,
  isHistoryLoaded: false,
  draft: '',
  requestStatus: 'idle',
};

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<string>) {
      state.draft = action.payload;
    },
    earlierMessagesLoaded(state, action: PayloadAction<ChatPage>) {
      state.messages.unshift(...action.payload.messages);
      state.hasEarlierMessages = action.payload.hasEarlierMessages;
      state.isHistoryLoaded = true;
    },
    questionAsked(state, action: PayloadAction<ChatMessage>) {
      state.messages.push(action.payload);
      state.requestStatus = 'waiting';
      // A starter question leaves the draft unchanged.
      if (state.draft.trim() === action.payload.text) state.draft = '';
    },
    questionRetried(state) {
      state.requestStatus = 'waiting';
    },
    answerReceived(state, action: PayloadAction<ChatMessage>) {
      state.messages.push(action.payload);
      state.requestStatus = 'idle';
    },
    requestFailed(state, action: PayloadAction<RemoteFailure>) {
      state.requestStatus = action.payload;
    },
    requestCancelled(state) {
      state.requestStatus = 'cancelled';
    },
    historyCleared: (state) => ({ ...initialState, isHistoryLoaded: true, draft: state.draft }),
  },
});

export const {
  draftChanged,
  earlierMessagesLoaded,
  questionAsked,
  questionRetried,
  answerReceived,
  requestFailed,
  requestCancelled,
  historyCleared,
} = assistantSlice.actions;

export function selectCanSend({ assistant, device, preferences }: RootState): boolean {
  return preferences.hasRemoteConsent && device.isOnline && assistant.requestStatus !== 'waiting';
}

export function selectUnansweredQuestion(state: RootState): ChatMessage | undefined {
  const lastMessage = state.assistant.messages.at(-1);
  return lastMessage?.role === 'user' ? lastMessage : undefined;
}
