import { buildStorageKey, type Task } from '@tallystar/domain';
import { enqueueEntry } from '../../redux/outbox/enqueueEntry';
import { createClientId } from '../../services/common/createClientId';
import type { ProgressTarget } from '../../services/database/DatabaseService';
import { useUserId } from '../common/useUserId';
import { useOutboxDispatch } from '../outbox/useOutboxDispatch';

/** Each method resolves to whether its change was stored in the outbox. */
interface ProgressWriter {
  setDone(subtaskId: string, done: boolean): Promise<boolean>;
  attachPhoto(subtaskId: string, fileName: string): Promise<boolean>;
  removePhoto(subtaskId: string): Promise<boolean>;
}

export function useProgressWriter({ groupId, id: taskId }: Task): ProgressWriter {
  const userId = useUserId();
  const dispatchToOutbox = useOutboxDispatch();
  const getTarget = (subtaskId: string): ProgressTarget => ({ groupId, taskId, userId, subtaskId });

  return {
    setDone: (subtaskId, done) =>
      dispatchToOutbox(enqueueEntry({ type: 'tick', target: getTarget(subtaskId), done })),
    attachPhoto(subtaskId, fileName) {
      const target = getTarget(subtaskId);
      const storageKey = buildStorageKey({ kind: 'proof', ...target, photoId: createClientId() });
      return dispatchToOutbox(
        enqueueEntry({ type: 'proofPhoto', target, photo: { fileName, storageKey } }),
      );
    },
    removePhoto: subtaskId =>
      dispatchToOutbox(
        enqueueEntry({ type: 'proofPhoto', target: getTarget(subtaskId), photo: null }),
      ),
  };
}
