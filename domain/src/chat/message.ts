import * as z from 'zod/mini';
import { groupInputSchema, idSchema } from '../common';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_PAGE_SIZE = 50;
export const MAX_BLOCKED_USERS = 200;

export interface Channel {
  groupId: string;
  channelType: 'group' | 'task';
  /** The group's id or the task's id. */
  channelId: string;
}

export interface Message extends Channel {
  id: string;
  senderId: string;
  text: string;
  imageKey: string | null;
  sentAt: number;
  /**
   * Set by `removeMessage`, which also clears `text` and `imageKey`. The document stays as a
   * tombstone: a query on this field reaches clients that cached the message, and a retry from the
   * sender's write queue cannot create it again.
   */
  removedAt?: number;
}

export const messageInputSchema = z.extend(groupInputSchema, { messageId: idSchema });
export type MessageInput = z.infer<typeof messageInputSchema>;

export interface ReportResult {
  /** Only `recorded` has reached anyone. */
  status: 'recorded' | 'duplicate' | 'messageRemoved';
}
