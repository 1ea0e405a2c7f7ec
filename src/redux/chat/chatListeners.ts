import type { Message } from '@tallystar/domain';
import { buildNewMessagesQuery, getMessageStartTime } from '../../queries/chatQueries';
import { selectQueryDocuments, selectQueryResults } from '../queryCache/queryCacheSelectors';
import { queryResultReceived, queryResultsRemoved } from '../queryCache/queryCacheSlice';
import type { AppStartListening, AppThunk } from '../store';
import { selectReadTimes, selectReceivedTime } from './chatSelectors';
import { messagesRefreshed, newMessagesReceived } from './newMessagesSlice';

/** Bounds the reads of a device that has missed more of a group's messages than this. */
const MAX_FETCHED_MESSAGES = 1000;

/** Stores the listener's result, with the pages between it and the last received message. */
function storeNewMessages(groupId: string, latestPage: Message[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const receivedTime = selectReceivedTime(getState(), groupId);
    const query = buildNewMessagesQuery(groupId, receivedTime);
    const messages = [...latestPage];
    let lastOfFullPage = latestPage[query.limit - 1];
    while (
      lastOfFullPage &&
      lastOfFullPage.sentAt > receivedTime &&
      messages.length < MAX_FETCHED_MESSAGES
    ) {
      const page: Message[] = await services.database.fetchNextPage(query, lastOfFullPage);
      messages.push(...page);
      lastOfFullPage = page[query.limit - 1];
    }
    const readTimes = selectReadTimes(getState(), groupId);
    dispatch(newMessagesReceived({ groupId, messages, readTimes }));
  };
}

/** No query with an earlier start time runs again, so its cached result has no use. */
function removeEarlierResults(groupId: string, startTime: number): AppThunk {
  return (dispatch, getState) => {
    const earlierResults = selectQueryResults(getState()).filter(
      ({ query }) => (getMessageStartTime(query, groupId) ?? startTime) < startTime,
    );
    dispatch(queryResultsRemoved(earlierResults.map(({ id }) => id)));
  };
}

export function registerChatListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: queryResultReceived,
    async effect({ payload: { id, query } }, { dispatch, getState }) {
      if (query.collection !== 'messages' || query.groupId === null) {
        return;
      }
      const messages = selectQueryDocuments<'messages'>(getState(), id) ?? [];
      dispatch(messagesRefreshed(messages));

      const startTime = getMessageStartTime(query, query.groupId);
      if (startTime !== undefined && query.orderBy === 'sentAt') {
        dispatch(removeEarlierResults(query.groupId, startTime));
        await dispatch(storeNewMessages(query.groupId, messages));
      }
    },
  });
}
