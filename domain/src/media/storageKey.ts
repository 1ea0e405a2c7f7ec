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

export function parseStorageKey(storageKey: string): StorageKeyFields {
  const [kind, ...ids] = storageKey.split(SEPARATOR);
  const hasValidIds = ids.every(id => idSchema.safeParse(id).success);

  if (hasValidIds && kind === 'chat' && ids.length === 3) {
    const [groupId = '', userId = '', photoId = ''] = ids;
    return { kind, groupId, userId, photoId };
  }
  if (hasValidIds && kind === 'proof' && ids.length === 5) {
    const [groupId = '', userId = '', taskId = '', subtaskId = '', photoId = ''] = ids;
    return { kind, groupId, userId, taskId, subtaskId, photoId };
  }
  throw new DomainError('INVALID_INPUT', 'storageKey is neither a chat key nor a proof key', {
    field: 'storageKey',
  });
}
