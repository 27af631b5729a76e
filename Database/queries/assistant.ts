// Reads and writes the chat history.
import type { ChatMessage } from '../../Rules/assistant/chat';
import type { Sql } from '../../Services/Sql';

export const CHAT_PAGE_SIZE = 10;

export interface ChatPage {
  /** Oldest first. */
  messages: ChatMessage[];
  hasEarlierMessages: boolean;
}

type MessageRow = Omit<ChatMessage, 'sources'> & { sources: string };

function parseSources(storedSources: string): string[] {
  try {
    return JSON.parse(storedSources).map(String);
  } catch {
    return [];
  }
}

/** Loads the newest messages, or those just before the message `beforeId`. Rows with an unknown role are skipped. */
export async function loadChatPage(sql: Sql, beforeId?: string): Promise<ChatPage> {
  const beforeCondition = beforeId ? 'AND position < (SELECT position FROM chat_messages WHERE id = ?)' : '';
  const rows = await sql.getRows<MessageRow>(
    `SELECT id, role, text, sources, created_at AS createdAt FROM chat_messages
     WHERE role IN ('user', 'assistant') ${beforeCondition}
     ORDER BY position DESC LIMIT ${CHAT_PAGE_SIZE + 1}`,
    beforeId ? [beforeId] : [],
  );
  const messages = rows.slice(0, CHAT_PAGE_SIZE).map((row) => ({ ...row, sources: parseSources(row.sources) }));
  return { messages: messages.reverse(), hasEarlierMessages: rows.length > CHAT_PAGE_SIZE };
}

/** Skips messages that are already stored. */
export async function saveChatMessages(sql: Sql, messages: ChatMessage[]): Promise<void> {
  for (const { id, role, text, sources, createdAt } of messages) {
    await sql.runStatement(
      'INSERT INTO chat_messages (id, role, text, sources, created_at) VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING',
      [id, role, text, JSON.stringify(sources), createdAt],
    );
  }
}

export function deleteChatMessages(sql: Sql): Promise<void> {
  return sql.runStatement('DELETE FROM chat_messages');
}
