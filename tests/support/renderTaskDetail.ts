import {
  buildMyProgressQuery,
  buildTaskEnrollmentsQuery,
  buildTaskProgressQuery,
} from '../../src/queries/enrollmentQueries';
import { TaskDetailScreen } from '../../src/screens/Tasks/TaskDetail/TaskDetailScreen';
import { buildTask } from './buildTask';
import { createGroupServices } from './createGroupServices';
import { renderScreen } from './renderScreen';

export const TASK_PARAMS = { groupId: 'group-1', taskId: 'task-1' };
export const WIPE_SUBTASK = { id: 'wipe', title: 'Wipe', photoRequired: false, position: 0 };
export const MOP_PHOTO_SUBTASK = { id: 'mop', title: 'Mop', photoRequired: true, position: 1 };

/** Delivers the documents of `task-1` to each of the screen's listeners. */
export function setTaskData({ database }, { task = {}, enrollments = [], progress = [] }) {
  const isMine = ({ userId }) => userId === 'user-1';
  database.setDocument('tasks', buildTask({ id: 'task-1', groupId: 'group-1', ...task }));
  database.setQueryResult(buildTaskEnrollmentsQuery('group-1', 'task-1'), enrollments);
  database.setQueryResult(buildTaskProgressQuery('group-1', 'task-1'), progress);
  database.setQueryResult(
    buildMyProgressQuery('group-1', 'user-1', 'task-1'),
    progress.filter(isMine),
  );
}

export function renderTaskDetail({ role = 'member', ...taskData } = {}) {
  const services = createGroupServices({ role });
  setTaskData(services, taskData);
  return renderScreen(TaskDetailScreen, { services, params: TASK_PARAMS });
}
