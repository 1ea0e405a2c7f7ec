import { isAnyOf } from '@reduxjs/toolkit';
import { matchChange } from '../common/listenerHelpers';
import { selectQueryResults } from '../queryCache/queryCacheSelectors';
import { connectivityChanged, membershipLost } from '../session/sessionSlice';
import type { AppStartListening } from '../store';
import { deleteEntries } from './discardEntry';
import { getTypeDefinition } from './entryTypes';
import { selectNextSendableEntry, selectOutboxEntries } from './outboxSelectors';
import { backoffsEnded, outboxSlice } from './outboxSlice';
import { sendEntry } from './sendEntry';
import { removeCachedEntries } from './settleEntry';

export function registerOutboxListeners(startListening: AppStartListening): void {
  // Starting an entry is itself an outbox action, which starts that of the next ordering key.
  startListening({
    matcher: isAnyOf(connectivityChanged, ...Object.values(outboxSlice.actions)),
    async effect(_action, { dispatch, getState }) {
      const entry = selectNextSendableEntry(getState());
      if (entry) {
        await dispatch(sendEntry(entry));
      }
    },
  });

  startListening({
    actionCreator: connectivityChanged,
    effect(_action, { dispatch }) {
      dispatch(backoffsEnded());
    },
  });

  startListening({
    predicate: matchChange(selectQueryResults),
    effect: (_action, { dispatch }) => dispatch(removeCachedEntries()),
  });

  startListening({
    actionCreator: membershipLost,
    effect({ payload: groupId }, { dispatch, getState }) {
      const groupEntries = selectOutboxEntries(getState()).filter(
        ({ content }) => getTypeDefinition(content).optimistic?.getGroupId(content) === groupId,
      );
      return dispatch(deleteEntries(groupEntries));
    },
  });
}
