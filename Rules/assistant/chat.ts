// The messages of the chat, and their grouping into questions with answers.
export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  sources: string[];
  /** Epoch milliseconds. */
  createdAt: number;
}

export interface Exchange {
  question: ChatMessage;
  answer?: ChatMessage;
}

/** `messages` are oldest first. An answer belongs to the question just before it. */
export function groupExchanges(messages: ChatMessage[]): Exchange[] {
  return messages.flatMap((message, index) => {
    if (message.role !== 'user') return [];
    const nextMessage = messages[index + 1];
    return [{ question: message, answer: nextMessage?.role === 'assistant' ? nextMessage : undefined }];
  });
}
