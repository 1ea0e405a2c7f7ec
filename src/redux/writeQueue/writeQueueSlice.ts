import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { connectivityChanged } from '../session/sessionSlice';
import type { QueuedWrite } from './queuedWrite';

export const writeQueueAdapter = createEntityAdapter<QueuedWrite>({
  sortComparer: (first, second) => first.sequence - second.sequence,
});

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState: writeQueueAdapter.getInitialState(),
  reducers: {
    writeAdded: writeQueueAdapter.addOne,
    writeUpdated: writeQueueAdapter.updateOne,
    writeRemoved: writeQueueAdapter.removeOne,
  },
  extraReducers(builder) {
    // A new connection ends every backoff.
    builder.addCase(connectivityChanged, state => {
      for (const write of Object.values(state.entities)) {
        if (write.status === 'delayed') {
          write.status = 'waiting';
          write.failureCount = 0;
        }
      }
    });
  },
});

export const { writeAdded, writeUpdated, writeRemoved } = writeQueueSlice.actions;
