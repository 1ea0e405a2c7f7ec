import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_MESSAGE_LENGTH, RECENT_MESSAGE_COUNT } from '@tallystar/domain';
import * as z from 'zod/mini';
import { membershipLost } from '../session/sessionSlice';

export const MAX_DRAFT_COUNT = 50;
/** Keeps a text that is too long to send, yet stays below Android's limit for one stored value. */
export const MAX_DRAFT_LENGTH = 10 * MAX_MESSAGE_LENGTH;

const channelSchema = z.object({ groupId: z.string(), channelId: z.string() });
const draftSchema = z.extend(channelSchema, { text: z.string() });
const readMarkSchema = z.extend(channelSchema, { sentAt: z.number() });

export const channelsSchema = z.object({
  drafts: z.array(draftSchema),
  readMarks: z.array(readMarkSchema),
});

const initialState: z.infer<typeof channelsSchema> = { drafts: [], readMarks: [] };

/** What this device keeps for each chat channel. */
export const channelsSlice = createSlice({
  name: 'channels',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<z.infer<typeof draftSchema>>) {
      const draft = { ...payload, text: payload.text.slice(0, MAX_DRAFT_LENGTH) };
      const otherDrafts = state.drafts.filter(({ channelId }) => channelId !== draft.channelId);
      state.drafts =
        draft.text === '' ? otherDrafts : [draft, ...otherDrafts].slice(0, MAX_DRAFT_COUNT);
    },
    channelRead(state, { payload: readMark }: PayloadAction<z.infer<typeof readMarkSchema>>) {
      const previousMark = state.readMarks.find(mark => mark.channelId === readMark.channelId);
      if (previousMark && previousMark.sentAt >= readMark.sentAt) {
        return;
      }
      const marks = [readMark, ...state.readMarks.filter(mark => mark !== previousMark)];
      // Each mark stands for a message, so a dropped one is older than every recent message.
      const groupMarks = marks
        .filter(mark => mark.groupId === readMark.groupId)
        .sort((first, second) => second.sentAt - first.sentAt)
        .slice(0, RECENT_MESSAGE_COUNT);
      state.readMarks = [...groupMarks, ...marks.filter(mark => mark.groupId !== readMark.groupId)];
    },
  },
  extraReducers(builder) {
    builder.addCase(membershipLost, (state, { payload: lostGroupId }) => {
      state.drafts = state.drafts.filter(({ groupId }) => groupId !== lostGroupId);
      state.readMarks = state.readMarks.filter(({ groupId }) => groupId !== lostGroupId);
    });
  },
  selectors: {
    selectDraftText: (state, channelId: string) =>
      state.drafts.find(draft => draft.channelId === channelId)?.text ?? '',
    selectReadMarks: state => state.readMarks,
  },
});

export const { draftChanged, channelRead } = channelsSlice.actions;
export const { selectDraftText, selectReadMarks } = channelsSlice.selectors;
