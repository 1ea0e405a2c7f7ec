import type { Enrollment, ProgressEntries } from '@tallystar/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { buildMyEnrollmentsQuery, buildMyProgressQuery } from '../../queries/enrollmentQueries';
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
  /** Defined while the work is enrolled or submitted. */
  getEnrollment(taskId: string): Enrollment | undefined;
}

/** The user's unfinished work in a group. Mounting it keeps that work cached for offline use. */
export function useMyProgress(groupId: string): MyProgress {
  const userId = useUserId();
  const { documents: entries, status, retry } = useQuery(buildMyProgressQuery(groupId, userId));
  const { documents: enrollments } = useQuery(buildMyEnrollmentsQuery(groupId, userId));
  const writes = useAppSelector(selectProgressWrites, shallowEqual);

  return useMemo(
    () => ({
      status,
      retry,
      getProgress: taskId =>
        applyProgressWrites(
          entries.filter(entry => entry.taskId === taskId),
          filterTaskWrites(writes, taskId),
        ),
      getQueuedWrites: taskId => filterTaskWrites(writes, taskId),
      getEnrollment: taskId => enrollments.find(enrollment => enrollment.taskId === taskId),
    }),
    [enrollments, entries, retry, status, writes],
  );
}
