import { hasSubmittedWork, listEnrolleeIds } from '@tallystar/domain';
import { getTask } from '../tasks/taskFixtures';

/**
 * Predicts a rotation's turns without the product's code. `queue` starts with the holder of the
 * newest occurrence's turn while `hasHolder` is set, and otherwise with the member who is next.
 */
export function createRotationModel(userIds) {
  return { queue: [...userIds], hasHolder: false, task: null, turns: [] };
}

function advanceQueue({ queue }) {
  queue.push(queue.shift());
}

function usesTurn(task) {
  return !task.isSkipped || hasSubmittedWork(task);
}

/** Checks that a new enrollee of `task`, the newest occurrence, is the next present member. */
export function expectTurn(rotation, task, isUserAbsent) {
  const previousTask = rotation.task;
  const isNewTask = task.id !== previousTask?.id;
  if (isNewTask && rotation.hasHolder && usesTurn(previousTask)) {
    rotation.turns.push({ taskId: previousTask.id, userId: rotation.queue[0] });
    advanceQueue(rotation);
  }
  rotation.task = task;

  const previousIds = isNewTask ? [] : listEnrolleeIds(previousTask);
  if (isNewTask || listEnrolleeIds(task).some(userId => !previousIds.includes(userId))) {
    const expectedId = rotation.queue.find(userId => !isUserAbsent(userId, task.dueDay));
    expect(listEnrolleeIds(task)).toStrictEqual([expectedId]);
    while (rotation.queue[0] !== expectedId) {
      advanceQueue(rotation);
    }
    rotation.hasHolder = true;
  }
}

/** Returns to the first turn of the skipped occurrences that end with the newest one. */
export async function rewindSkippedTurns(rotation) {
  const { task, turns, queue } = rotation;
  while (!usesTurn(task) && turns.length > 0 && !usesTurn(await getTask(turns.at(-1)))) {
    const { userId } = turns.pop();
    while (queue.indexOf(userId) > 0) {
      advanceQueue(rotation);
    }
  }
}

export function removeAssignee(rotation, userId) {
  rotation.hasHolder &&= rotation.queue[0] !== userId;
  rotation.queue = rotation.queue.filter(id => id !== userId);
}

export function setAssignees(rotation, userIds) {
  const index = userIds.indexOf(rotation.queue[0]);
  rotation.queue = [...userIds.slice(index), ...userIds.slice(0, index)];
}
