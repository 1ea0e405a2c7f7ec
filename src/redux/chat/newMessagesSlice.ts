import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  isMessageRead,
  isMessageRemoved,
  limitUnreadMessages,
  mergeMessages,
  type Message,
  type ReadTimes,
} from '@tallystar/domain';
import * as z from 'zod/mini';
import { membershipLost } from '../session/sessionSlice';

const messageSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  channelType: z.enum(['group', 'task']),
  channelId: z.string(),
  senderId: z.string(),
  text: z.string(),
  imageKey: z.nullable(z.string()),
  sentAt: z.number(),
  removedAt: z.optional(z.number()),
});

export const newMessagesSchema = z.object({
  /** Newest first. One that has been read stays until its group's next result. */
  messages: z.array(messageSchema),
  /** By group id: the device has received the messages up to this `sentAt`. */
  receivedTimes: z.record(z.string(), z.number()),
});

const initialState: z.infer<typeof newMessagesSchema> = { messages: [], receivedTimes: {} };

interface NewMessages {
  groupId: string;
  messages: Message[];
  readTimes: ReadTimes;
}

/** Keeps unread messages on the device, so that a launch reads only those sent since the last one. */
export const newMessagesSlice = createSlice({
  name: 'newMessages',
  initialState,
  reducers: {
    newMessagesReceived(state, { payload }: PayloadAction<NewMessages>) {
      const { groupId, messages, readTimes } = payload;
      state.messages = limitUnreadMessages(
        mergeMessages(state.messages, messages).filter(
          message => message.groupId !== groupId || !isMessageRead(message, readTimes),
        ),
      );
      state.receivedTimes[groupId] = Math.max(
        state.receivedTimes[groupId] ?? 0,
        ...messages.map(({ sentAt }) => sentAt),
      );
    },
    /** Replaces each stored message that is a tombstone in the payload. */
    messagesRefreshed(state, { payload: messages }: PayloadAction<Message[]>) {
      for (const tombstone of messages.filter(isMessageRemoved)) {
        const index = state.messages.findIndex(({ id }) => id === tombstone.id);
        if (index !== -1) {
          state.messages[index] = tombstone;
        }
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(membershipLost, (state, { payload: lostGroupId }) => {
      state.messages = state.messages.filter(({ groupId }) => groupId !== lostGroupId);
      state.receivedTimes[lostGroupId] = 0;
    });
  },
});

export const { newMessagesReceived, messagesRefreshed } = newMessagesSlice.actions;
