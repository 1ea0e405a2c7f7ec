import {
  getEnrollmentMissTime,
  getMissTime,
  isExemptFromMiss,
  type EnrollmentChange,
  type Task,
} from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { updateDocument } from '../database/documents';
import type { JobSummary } from '../jobs/processDocuments';
import { runTransactionalJob } from '../jobs/runTransactionalJob';
import { readEnrollments } from './enrollmentDocuments';
import { saveTask } from './saveTask';

async function markMissedWork(context: GroupTransactionContext, task: Task): Promise<void> {
  const { database, transaction, group, now } = context;
  const taskMissTime = getMissTime(task);
  if (taskMissTime === null) {
    return;
  }
  const enrollments = await readEnrollments(context, task.id, task.enrolledUserIds);

  const changes: EnrollmentChange[] = [];
  const laterMissTimes: number[] = [];
  for (const enrollment of enrollments.filter(document => document !== undefined)) {
    const { userId } = enrollment;
    const missTime = getEnrollmentMissTime(enrollment, taskMissTime);
    if (missTime > now) {
      laterMissTimes.push(missTime);
    } else {
      const isExempt = isExemptFromMiss(task, userId, group);
      changes.push({ userId, state: isExempt ? 'withdrawn' : 'missed' });
    }
  }

  saveTask(context, task, task, changes);
  if (laterMissTimes.length > 0) {
    const missCheckAt = Math.min(...laterMissTimes);
    updateDocument(transaction, database.tasks.doc(task.id), {
      missCheckAt,
      updatedAt: Date.now(),
    });
  }
}

export function markMissedEnrollments(database: Database, now: number): Promise<JobSummary> {
  const query = database.tasks.where('missCheckAt', '<=', Timestamp.fromMillis(now));
  return runTransactionalJob(
    { database, now },
    database.tasks,
    { name: 'markMissedEnrollments', query, orderField: 'missCheckAt' },
    markMissedWork,
  );
}
