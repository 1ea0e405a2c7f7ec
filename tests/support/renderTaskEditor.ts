import { act } from '@testing-library/react-native';
import { buildTaskProgressQuery } from '../../src/queries/enrollmentQueries';
import { buildCurrentTasksQuery } from '../../src/queries/taskQueries';
import { TaskEditorScreen } from '../../src/screens/Tasks/TaskEditor/TaskEditorScreen';
import { createGroupServices } from './createGroupServices';
import { renderScreen } from './renderScreen';

/** Edits `task`, duplicates `sourceTask`, or with neither starts a new task. */
export async function renderTaskEditor({
  task,
  sourceTask,
  currentTasks = [],
  progress = [],
} = {}) {
  const services = createGroupServices({ role: 'creator' });
  const { runCommand } = services.commands;
  runCommand.mockResolvedValue({ taskId: 'new-task' });
  services.database.setQueryResult(buildCurrentTasksQuery('group-1', 'user-1'), currentTasks);
  if (task ?? sourceTask) {
    services.database.setDocument('tasks', task ?? sourceTask);
  }
  if (task) {
    services.database.setQueryResult(buildTaskProgressQuery(task.groupId, task.id), progress);
  }
  const params = { groupId: 'group-1', taskId: task?.id, sourceTaskId: sourceTask?.id };

  return {
    ...(await renderScreen(TaskEditorScreen, { services, params })),
    runCommand,
    getSavedInput: () => runCommand.mock.lastCall[1],
    updateStoredTask: changes =>
      act(async () => services.database.setDocument('tasks', { ...task, ...changes })),
  };
}
