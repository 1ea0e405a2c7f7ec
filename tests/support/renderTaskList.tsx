import { buildMyEnrollmentsQuery, buildMyProgressQuery } from '../../src/queries/enrollmentQueries';
import {
  buildArchivedTasksQuery,
  buildCurrentTasksQuery,
  buildDoneTasksQuery,
  buildMySubmittedTasksQuery,
  buildSubmittedTasksQuery,
} from '../../src/queries/taskQueries';
import { TaskListScreen } from '../../src/screens/Tasks/TaskList/TaskListScreen';
import { buildTask } from './buildTask';
import { createGroupServices } from './createGroupServices';
import { renderScreen } from './renderScreen';
import { setNewMessages } from './setNewMessages';

/** `task-1` of `group-1`. */
export function buildListedTask(overrides = {}) {
  return buildTask({ id: 'task-1', groupId: 'group-1', title: 'Dishes', ...overrides });
}

export function renderTaskList({
  role = 'member',
  currentTasks = [],
  submittedTasks = [],
  doneTasks = [],
  archivedTasks = [],
  enrollments = [],
  progress = [],
  messages = [],
} = {}) {
  const services = createGroupServices({ role });
  const { setQueryResult } = services.database;
  setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), currentTasks);
  setQueryResult(buildSubmittedTasksQuery('group-1'), submittedTasks);
  setQueryResult(buildMySubmittedTasksQuery('group-1', 'user-1'), []);
  setQueryResult(buildDoneTasksQuery('group-1', 'user-1'), doneTasks);
  setQueryResult(buildArchivedTasksQuery('group-1'), archivedTasks);
  setQueryResult(buildMyEnrollmentsQuery('group-1', 'user-1'), enrollments);
  setQueryResult(buildMyProgressQuery('group-1', 'user-1', 'task-1'), progress);
  setNewMessages(services, messages);
  return renderScreen(() => <TaskListScreen groupId="group-1" />, { services });
}
