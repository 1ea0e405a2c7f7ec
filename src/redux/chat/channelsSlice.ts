import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_MESSAGE_LENGTH } from '@tallystar/domain';
import * as z from 'zod/mini';
import { membershipLost } from '../session/sessionSlice';

export const MAX_DRAFT_COUNT = 50;
/** Keeps a text that is too long to send, yet stays below Android's limit for one stored value. */
export const MAX_DRAFT_LENGTH = 10 * MAX_MESSAGE_LENGTH;

const draftSchema = z.object({ groupId: z.string(), channelId: z.string(), text: z.string() });

export const channelsSchema = z.object({ drafts: z.array(draftSchema) });

const initialState: z.infer<typeof channelsSchema> = { drafts: [] };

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
  },
  extraReducers(builder) {
    builder.addCase(membershipLost, (state, { payload: lostGroupId }) => {
      state.drafts = state.drafts.filter(({ groupId }) => groupId !== lostGroupId);
    });
  },
  selectors: {
    selectDraftText: (state, channelId: string) =>
      state.drafts.find(draft => draft.channelId === channelId)?.text ?? '',
    selectDraftCount: state => state.drafts.filter(({ text }) => text.trim() !== '').length,
  },
});

export const { draftChanged } = channelsSlice.actions;
export const { selectDraftText, selectDraftCount } = channelsSlice.selectors;
