import * as z from 'zod/mini';
import { groupInputSchema, idSchema } from '../common';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_PAGE_SIZE = 50;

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
}

export const messageInputSchema = z.extend(groupInputSchema, { messageId: idSchema });
export type MessageInput = z.infer<typeof messageInputSchema>;
