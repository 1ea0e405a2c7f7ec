import type { Enrollment, EnrollmentState } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import {
  createTimeFormatter,
  getMemberName,
  queryExportable,
  type Dataset,
  type ExportContext,
} from './dataset';
import { readPage, type Page } from './readPage';

const STATE_LABELS: Record<EnrollmentState, string> = {
  enrolled: 'Not finished',
  submitted: 'Waiting for approval',
  approved: 'Approved',
  missed: 'Missed',
  withdrawn: 'Left or released',
};

/** The work that was due in the range, followed by the undated work that was decided in it. */
async function readEnrollmentPage(context: ExportContext): Promise<Page<Enrollment>> {
  const { database, firstDay, lastDay, startAt, endAt, cursor } = context;
  const enrollments = queryExportable(context, database.enrollments);
  const datedQuery = enrollments.where('dueDay', '>=', firstDay).where('dueDay', '<=', lastDay);
  const undatedQuery = enrollments
    .where('dueDay', '==', null)
    .where('decidedAt', '>=', Timestamp.fromMillis(startAt))
    .where('decidedAt', '<', Timestamp.fromMillis(endAt));

  if (cursor?.value instanceof Timestamp) {
    return readPage(undatedQuery, 'decidedAt', cursor);
  }
  const datedPage = await readPage(datedQuery, 'dueDay', cursor);
  if (datedPage.nextCursor) {
    return datedPage;
  }
  const undatedPage = await readPage(undatedQuery, 'decidedAt', null);
  return { ...undatedPage, documents: [...datedPage.documents, ...undatedPage.documents] };
}

async function readTaskTitles(
  { database }: ExportContext,
  enrollments: Enrollment[],
): Promise<Map<string, string>> {
  const taskIds = new Set(enrollments.map(({ taskId }) => taskId));
  const references = [...taskIds].map(taskId => database.tasks.doc(taskId));
  const snapshots =
    taskIds.size > 0
      ? await database.firestore.getAll(...references, { fieldMask: ['title'] })
      : [];
  return new Map(snapshots.map(snapshot => [snapshot.id, snapshot.get('title')]));
}

function getLateLabel({ submission, approval }: Enrollment): string | null {
  if (!submission?.hasDeadline || approval?.method === 'recorded') {
    return null;
  }
  return submission.isLate ? 'Yes' : 'No';
}

export const ENROLLMENTS_DATASET: Dataset = {
  fileLabel: 'task-results',
  header: [
    'Due',
    'Member',
    'Task',
    'Result',
    'Late',
    'Stars paid',
    'Submitted',
    'Decided',
    'Decided by',
  ],

  async readRows(context) {
    const { documents, nextCursor } = await readEnrollmentPage(context);
    const titlesByTaskId = await readTaskTitles(context, documents);

    const formatTime = createTimeFormatter(context.group.timeZone);
    const rows = documents.map(enrollment => [
      enrollment.dueDay,
      getMemberName(context, enrollment.userId),
      titlesByTaskId.get(enrollment.taskId) ?? null,
      STATE_LABELS[enrollment.state],
      getLateLabel(enrollment),
      enrollment.approval?.stars ?? 0,
      formatTime(enrollment.submittedAt),
      formatTime(enrollment.decidedAt),
      getMemberName(context, enrollment.decidedBy),
    ]);
    return { rows, nextCursor };
  },
};
