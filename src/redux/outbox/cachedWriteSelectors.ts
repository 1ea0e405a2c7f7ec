import {
  getEnrolleeState,
  getEnrollmentId,
  getProgressId,
  getReadMarksId,
  isMessageRead,
  type SubtaskProgress,
} from '@tallystar/domain';
import { buildMyProgressQuery } from '../../queries/enrollmentQueries';
import type { ProgressTarget } from '../../services/database/DatabaseService';
import { selectCachedDocument, selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { REQUESTED_STATES, type OutboxContent } from './outboxEntry';

export function selectIsMessageCached(
  state: RootState,
  { message }: OutboxContent<'message'>,
): boolean {
  return Boolean(selectCachedDocument(state, 'messages', message.id));
}

/** The checklist reads only this query, so another query's copy must not end the overlay. */
export function selectCachedProgress(
  state: RootState,
  { groupId, taskId, userId, subtaskId }: ProgressTarget,
): SubtaskProgress | undefined {
  const progressId = getProgressId(getEnrollmentId(taskId, userId), subtaskId);
  const queryKey = getQueryKey(buildMyProgressQuery(groupId, userId, taskId));
  return selectQueryDocuments<'progress'>(state, queryKey)?.find(({ id }) => id === progressId);
}

export function selectIsReadMarkCached(
  state: RootState,
  { readMark }: OutboxContent<'readMark'>,
): boolean {
  const readMarksId = getReadMarksId(readMark.userId, readMark.groupId);
  const readMarks = selectCachedDocument(state, 'readMarks', readMarksId);
  return (
    !!readMarks &&
    isMessageRead(readMark, readMarks) &&
    readMarks.groupReadTime >= (readMark.groupReadTime ?? 0)
  );
}

export function selectAreNotificationsRead(
  state: RootState,
  { notifications }: OutboxContent<'notificationsRead'>,
): boolean {
  return notifications.every(
    ({ id }) => selectCachedDocument(state, 'notifications', id)?.read ?? true,
  );
}

export function selectIsEnrollmentCached(
  state: RootState,
  { request }: OutboxContent<'enrollment'>,
): boolean {
  const task = selectCachedDocument(state, 'tasks', request.input.taskId);
  if (!task) {
    return true;
  }
  const cachedState = getEnrolleeState(task, selectUserId(state)) ?? 'withdrawn';
  return cachedState === REQUESTED_STATES[request.name] || cachedState === 'approved';
}
