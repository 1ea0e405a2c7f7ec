import { buildMyProgressQuery } from '../../queries/enrollmentQueries';
import { selectCachedDocument, selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import type { RootState } from '../store';
import {
  getOrderingKey,
  getWriteDocumentId,
  type QueuedWrite,
  type WriteContent,
} from './queuedWrite';
import { writeQueueAdapter } from './writeQueueSlice';

/** In queue order. */
export const { selectAll: selectQueuedWrites } = writeQueueAdapter.getSelectors(
  (state: RootState) => state.writeQueue,
);

export function selectUnsentWriteCount(state: RootState): number {
  return selectQueuedWrites(state).filter(write => write.status !== 'sent').length;
}

/** The waiting writes that no earlier write of the same ordering key blocks. */
export function selectSendableWrites(state: RootState): QueuedWrite[] {
  const firstWrites = new Map<string, QueuedWrite>();
  for (const write of selectQueuedWrites(state)) {
    const orderingKey = getOrderingKey(write.content);
    if (write.status !== 'failed' && write.status !== 'sent' && !firstWrites.has(orderingKey)) {
      firstWrites.set(orderingKey, write);
    }
  }
  return [...firstWrites.values()].filter(write => write.status === 'waiting');
}

/** Whether a listener has delivered the document as `content` leaves it. */
export function selectIsWriteCached(state: RootState, content: WriteContent): boolean {
  const documentId = getWriteDocumentId(content);
  if (content.type === 'message') {
    return Boolean(selectCachedDocument(state, 'messages', documentId));
  }
  // The checklist reads only this query, so another query's copy must not end the overlay.
  const queryKey = getQueryKey(buildMyProgressQuery(content.target.groupId, content.target.userId));
  const progress = selectQueryDocuments<'progress'>(state, queryKey)?.find(
    ({ id }) => id === documentId,
  );
  return content.type === 'tick'
    ? progress?.done === content.done
    : progress?.photoKey === (content.photo?.storageKey ?? null);
}
