import { useFocusEffect } from '@react-navigation/native';
import type { Task } from '@tallystar/domain';
import { useCallback, useState } from 'react';
import { useQuery } from '../data/useQuery';
import { useOptimisticTasks } from '../outbox/useOptimisticTasks';

interface RetainedTasks {
  /** The tasks to filter and sort. A retained one is as it was then, which fixes its position. */
  positionedTasks: Task[];
  /** The current state of one of `positionedTasks`. */
  getCurrentTask(task: Task): Task;
  retainTask(task: Task): void;
}

/**
 * Keeps a row that the user acted on in its position, also after its task has left the list's
 * queries. Leaving the screen or changing `listKey` releases the rows.
 */
export function useRetainedTasks(loadedTasks: Task[], listKey: string): RetainedTasks {
  const [snapshots, setSnapshots] = useState<Task[]>([]);
  const [previousListKey, setPreviousListKey] = useState(listKey);
  if (previousListKey !== listKey) {
    setPreviousListKey(listKey);
    setSnapshots([]);
  }
  useFocusEffect(useCallback(() => () => setSnapshots([]), []));
  // Stable, so that memoized rows do not render with their list.
  const retainTask = useCallback((task: Task) => {
    setSnapshots(previous =>
      previous.some(({ id }) => id === task.id) ? previous : [...previous, task],
    );
  }, []);

  const { documents } = useQuery<'tasks'>(
    snapshots.map(({ groupId, id }) => ({ collection: 'tasks', groupId, documentId: id })),
  );
  const currentTasks = [...loadedTasks, ...useOptimisticTasks([...documents, ...snapshots])];
  const isRetained = (task: Task): boolean => snapshots.some(({ id }) => id === task.id);

  return {
    positionedTasks: [...loadedTasks.filter(task => !isRetained(task)), ...snapshots],
    getCurrentTask: task => currentTasks.find(({ id }) => id === task.id) ?? task,
    retainTask,
  };
}
