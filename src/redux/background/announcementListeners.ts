import { selectIsInForeground } from '../appState/appStateSlice';
import { newMessagesReceived } from '../chat/newMessagesSlice';
import { selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { queryResultReceived } from '../queryCache/queryCacheSlice';
import type { AppStartListening } from '../store';
import { activityAnnounced, messagesAnnounced } from './announcementsSlice';

/** What arrives in the foreground gets a banner or a badge, so no background run repeats it. */
export function registerAnnouncementListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: queryResultReceived,
    effect({ payload: { id, query } }, { dispatch, getState }) {
      if (query.collection === 'notifications' && selectIsInForeground(getState())) {
        dispatch(activityAnnounced(selectQueryDocuments<'notifications'>(getState(), id) ?? []));
      }
    },
  });

  startListening({
    actionCreator: newMessagesReceived,
    effect({ payload: { messages } }, { dispatch, getState }) {
      if (selectIsInForeground(getState())) {
        dispatch(messagesAnnounced(messages));
      }
    },
  });
}
