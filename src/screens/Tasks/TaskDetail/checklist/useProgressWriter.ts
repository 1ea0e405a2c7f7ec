import { buildStorageKey, type Task } from '@tallystar/domain';
import { useUserId } from '../../../../hooks/common/useUserId';
import { enqueueWrite } from '../../../../redux/writeQueue/enqueueWrite';
import { createClientId } from '../../../../services/common/createClientId';
import type { ProgressTarget } from '../../../../services/database/DatabaseService';
import { useQueueDispatch } from '../useQueueDispatch';

interface ProgressWriter {
  setDone(subtaskId: string, done: boolean): void;
  attachPhoto(subtaskId: string, fileName: string): void;
  removePhoto(subtaskId: string): void;
}

export function useProgressWriter({ groupId, id: taskId }: Task): ProgressWriter {
  const userId = useUserId();
  const updateQueue = useQueueDispatch();
  const getTarget = (subtaskId: string): ProgressTarget => ({ groupId, taskId, userId, subtaskId });

  return {
    setDone(subtaskId, done) {
      updateQueue(enqueueWrite({ type: 'tick', target: getTarget(subtaskId), done }));
    },
    attachPhoto(subtaskId, fileName) {
      const target = getTarget(subtaskId);
      const storageKey = buildStorageKey({ kind: 'proof', ...target, photoId: createClientId() });
      updateQueue(enqueueWrite({ type: 'proofPhoto', target, photo: { fileName, storageKey } }));
    },
    removePhoto(subtaskId) {
      updateQueue(enqueueWrite({ type: 'proofPhoto', target: getTarget(subtaskId), photo: null }));
    },
  };
}
