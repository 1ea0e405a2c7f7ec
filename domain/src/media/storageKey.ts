import { DomainError, idSchema } from '../common';

// A storage key is a document id and a URL segment. firestore.rules depends on both formats:
//   chat.{groupId}.{userId}.{photoId}
//   proof.{groupId}.{userId}.{taskId}.{subtaskId}.{photoId}

const SEPARATOR = '.';

interface CommonKeyFields {
  groupId: string;
  /** The uploader. */
  userId: string;
  /** Made by the client for each photo. The bytes under a key never change. */
  photoId: string;
}

interface ChatKeyFields extends CommonKeyFields {
  kind: 'chat';
}

export interface ProofKeyFields extends CommonKeyFields {
  kind: 'proof';
  taskId: string;
  /** `TASK_PHOTO_SUBTASK_ID` for the task-level photo. */
  subtaskId: string;
}

export type StorageKeyFields = ChatKeyFields | ProofKeyFields;

export function buildStorageKey(fields: StorageKeyFields): string {
  const proofIds = fields.kind === 'proof' ? [fields.taskId, fields.subtaskId] : [];
  return [fields.kind, fields.groupId, fields.userId, ...proofIds, fields.photoId].join(SEPARATOR);
}

export function isStorageKey(text: string): boolean {
  const [kind, ...ids] = text.split(SEPARATOR);
  const hasAllIds = (kind === 'chat' && ids.length === 3) || (kind === 'proof' && ids.length === 5);
  return hasAllIds && ids.every(id => idSchema.safeParse(id).success);
}

export function parseStorageKey(storageKey: string): StorageKeyFields {
  if (!isStorageKey(storageKey)) {
    throw new DomainError('INVALID_INPUT', 'storageKey is neither a chat key nor a proof key', {
      field: 'storageKey',
    });
  }
  const [kind, groupId = '', userId = '', ...remainingIds] = storageKey.split(SEPARATOR);
  if (kind === 'chat') {
    const [photoId = ''] = remainingIds;
    return { kind, groupId, userId, photoId };
  }
  const [taskId = '', subtaskId = '', photoId = ''] = remainingIds;
  return { kind: 'proof', groupId, userId, taskId, subtaskId, photoId };
}
