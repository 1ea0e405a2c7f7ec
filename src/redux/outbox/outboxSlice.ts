import {
  createAction,
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { EntryOutcome, OutboxEntry } from './outboxEntry';

export const outboxAdapter = createEntityAdapter<OutboxEntry>({
  sortComparer: (first, second) => first.sequence - second.sequence,
});

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: outboxAdapter.getInitialState(),
  reducers: {
    entryAdded: outboxAdapter.addOne,
    entryUpdated: outboxAdapter.updateOne,
    /** Does not restore an entry that has been removed. */
    entriesReplaced(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      outboxAdapter.setMany(
        state,
        entries.filter(({ id }) => id in state.entities),
      );
    },
    entriesRemoved: outboxAdapter.removeMany,
    /** No control waits any longer, so each outcome stays in the outbox until it is dismissed. */
    controlsReleased(state) {
      for (const entry of Object.values(state.entities)) {
        entry.isAwaited = false;
      }
    },
    backoffsEnded(state) {
      for (const entry of Object.values(state.entities)) {
        if (entry.status === 'delayed') {
          entry.status = 'waiting';
          entry.failureCount = 0;
          entry.error = null;
        }
      }
    },
  },
});

/** Carries the server's definite answer to those who wait for it. */
export const entrySettled = createAction<{ id: string; outcome: EntryOutcome }>(
  'outbox/entrySettled',
);

export const {
  entryAdded,
  entryUpdated,
  entriesReplaced,
  entriesRemoved,
  controlsReleased,
  backoffsEnded,
} = outboxSlice.actions;
