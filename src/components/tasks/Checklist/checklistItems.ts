import {
  TASK_PHOTO_SUBTASK_ID,
  type ProgressEntries,
  type Subtask,
  type Task,
} from '@tallystar/domain';
import type { ProgressWrite } from '../../../hooks/enrollments/progressWrites';
import { TASK_PHOTO_LABEL } from '../../../hooks/enrollments/useProofViewer';
import { getEntryPhoto } from '../../../redux/outbox/outboxEntry';
import type { TextTone } from '../../../theme';

type UploadStatus = 'waiting' | 'uploading' | 'failed';

type Requirement = Pick<Subtask, 'id' | 'title' | 'photoRequired'>;

/** A subtask, or the task-level photo, with the user's progress on it. */
export interface ChecklistItem extends Requirement {
  done: boolean;
  /** A photo whose upload failed is shown too, although it does not count as progress. */
  photoKey: string | null;
  uploadStatus: UploadStatus | null;
  failedUpload: ProgressWrite | undefined;
  hasFailedWrite: boolean;
}

interface ItemHint {
  text: string;
  tone: TextTone;
}

const UPLOAD_HINTS: Record<UploadStatus, ItemHint> = {
  waiting: { text: 'Waiting to upload', tone: 'secondary' },
  uploading: { text: 'Uploading…', tone: 'secondary' },
  failed: { text: 'Upload failed', tone: 'danger' },
};

function getUploadStatus(status: ProgressWrite['status'], isOnline: boolean): UploadStatus | null {
  if (status === 'sent') {
    return null;
  }
  if (status === 'failed') {
    return 'failed';
  }
  // A request that was in flight at a disconnect stays `sending` until it times out.
  return status === 'sending' && isOnline ? 'uploading' : 'waiting';
}

export function getTaskPhotoRequirement({ photoRequired }: Task): Requirement {
  return { id: TASK_PHOTO_SUBTASK_ID, title: TASK_PHOTO_LABEL, photoRequired };
}

export function buildChecklistItem(
  requirement: Requirement,
  progress: ProgressEntries,
  taskWrites: ProgressWrite[],
  isOnline: boolean,
): ChecklistItem {
  const entry = progress.find(({ subtaskId }) => subtaskId === requirement.id);
  const writes = taskWrites.filter(({ content }) => content.target.subtaskId === requirement.id);
  const photoWrite = writes.filter(({ content }) => content.type === 'proofPhoto').at(-1);
  const queuedPhoto = photoWrite && getEntryPhoto(photoWrite.content);
  const uploadStatus = queuedPhoto ? getUploadStatus(photoWrite.status, isOnline) : null;
  return {
    ...requirement,
    done: entry?.done ?? false,
    photoKey: queuedPhoto?.storageKey ?? entry?.photoKey ?? null,
    uploadStatus,
    failedUpload: uploadStatus === 'failed' ? photoWrite : undefined,
    hasFailedWrite: writes.some(({ status }) => status === 'failed'),
  };
}

export function isPhotoMissing({ photoRequired, photoKey }: ChecklistItem): boolean {
  return photoRequired && photoKey === null;
}

/** Undefined when the item needs no attention. */
export function getItemHint(item: ChecklistItem): ItemHint | undefined {
  if (item.uploadStatus) {
    return UPLOAD_HINTS[item.uploadStatus];
  }
  if (item.hasFailedWrite) {
    return { text: 'Not saved', tone: 'danger' };
  }
  return isPhotoMissing(item) ? { text: 'Photo needed', tone: 'warning' } : undefined;
}
