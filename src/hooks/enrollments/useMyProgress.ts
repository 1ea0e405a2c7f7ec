import {
  getEnrolleeState,
  type Enrollment,
  type ProgressEntries,
  type Task,
} from '@tallystar/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { buildMyEnrollmentsQuery, buildMyProgressQuery } from '../../queries/enrollmentQueries';
import { selectOverlayCommands } from '../../redux/outbox/enrollmentOverlay';
import { useAppSelector } from '../common/storeHooks';
import { useUserId } from '../common/useUserId';
import { useQuery, type LoadState } from '../data/useQuery';
import {
  applyProgressWrites,
  filterTaskWrites,
  selectProgressWrites,
  type ProgressWrite,
} from './progressWrites';

/** `status` is that of the ticks and photos. */
interface MyProgress extends LoadState {
  /** The ticks and photos, with queued writes applied. */
  getProgress(taskId: string): ProgressEntries;
  getQueuedWrites(taskId: string): ProgressWrite[];
  /** The server's copy. Defined while the work is enrolled or submitted. */
  getEnrollment(taskId: string): Enrollment | undefined;
}

function hasRequirements({ subtasks, photoRequired }: Task): boolean {
  return subtasks.length > 0 || photoRequired;
}

/**
 * The user's unfinished work on one task, or on those of a list that have subtasks or need a photo.
 * Mounting it keeps that work cached for offline use.
 */
export function useMyProgress(groupId: string, source: Task | Task[]): MyProgress {
  const userId = useUserId();
  const tasks = (Array.isArray(source) ? source.filter(hasRequirements) : [source]).filter(task => {
    const state = getEnrolleeState(task, userId);
    return state !== null && state !== 'approved';
  });
  const progressQuery = useQuery(tasks.map(({ id }) => buildMyProgressQuery(groupId, userId, id)));
  const { documents: enrollments } = useQuery(buildMyEnrollmentsQuery(groupId, userId));
  const commands = useAppSelector(selectOverlayCommands);
  const writes = useAppSelector(selectProgressWrites, shallowEqual);

  // Work that was enrolled offline, or that has no requirement, must not wait for a connection.
  const needsStoredProgress = tasks.some(
    task =>
      hasRequirements(task) &&
      !commands.some(({ name, taskId }) => name === 'enrollInTask' && taskId === task.id),
  );
  const status = needsStoredProgress ? progressQuery.status : 'ready';
  const { documents: entries, retry } = progressQuery;

  return useMemo(
    () => ({
      status,
      retry,
      getProgress(taskId) {
        const isCleared = commands.some(
          command => command.name === 'withdrawEnrollment' && command.taskId === taskId,
        );
        const storedEntries = isCleared ? [] : entries.filter(entry => entry.taskId === taskId);
        return applyProgressWrites(storedEntries, filterTaskWrites(writes, taskId));
      },
      getQueuedWrites: taskId => filterTaskWrites(writes, taskId),
      getEnrollment: taskId => enrollments.find(enrollment => enrollment.taskId === taskId),
    }),
    [commands, enrollments, entries, retry, status, writes],
  );
}
