import type { Task } from '@tallystar/domain';
import { useMemo } from 'react';
import { applyOverlayCommands, selectOverlayCommands } from '../../redux/outbox/enrollmentOverlay';
import { useAppSelector } from '../common/storeHooks';
import { useUserId } from '../common/useUserId';

/** `tasks` with the user's unconfirmed enrollment commands applied. */
export function useOptimisticTasks(tasks: Task[]): Task[] {
  const userId = useUserId();
  const commands = useAppSelector(selectOverlayCommands);
  return useMemo(
    () => tasks.map(task => applyOverlayCommands(task, userId, commands)),
    [commands, tasks, userId],
  );
}

export function useOptimisticTask(task: Task | null): Task | null {
  const tasks = useMemo(() => (task ? [task] : []), [task]);
  return useOptimisticTasks(tasks)[0] ?? null;
}
