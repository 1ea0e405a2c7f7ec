import { getEnrollmentId, getProgressId, type ErrorCode } from '@tallystar/domain';
import type { OutgoingMessage, ProgressTarget } from '../../services/database/DatabaseService';

/** A picked photo that is uploaded before the document that refers to it is written. */
interface QueuedPhoto {
  fileName: string;
  storageKey: string;
}

export type WriteContent =
  | { type: 'message'; message: OutgoingMessage; photo: QueuedPhoto | null }
  | { type: 'tick'; target: ProgressTarget; done: boolean }
  /** A null `photo` removes the subtask's photo. */
  | { type: 'proofPhoto'; target: ProgressTarget; photo: QueuedPhoto | null };

/**
 * Only `waiting` and `failed` are persisted. A `delayed` write waits for its backoff. A `sent` write
 * stays until a listener delivers its document, so that the screen does not flicker.
 */
export type WriteStatus = 'storing' | 'waiting' | 'sending' | 'delayed' | 'failed' | 'sent';

export interface QueuedWrite {
  id: string;
  /** Position in the queue. It does not depend on the device's clock. */
  sequence: number;
  content: WriteContent;
  queuedAt: number;
  status: WriteStatus;
  failureCount: number;
  /** Why a `failed` write was denied. */
  errorCode: ErrorCode | null;
}

export function getWritePhoto(content: WriteContent): QueuedPhoto | null {
  return content.type === 'tick' ? null : content.photo;
}

/** Writes with the same key are sent in order: one key per channel and one per enrollment. */
export function getOrderingKey(content: WriteContent): string {
  return content.type === 'message'
    ? `channel/${content.message.channelId}`
    : `enrollment/${content.target.taskId}`;
}

export function getWriteDocumentId(content: WriteContent): string {
  if (content.type === 'message') {
    return content.message.id;
  }
  const { taskId, userId, subtaskId } = content.target;
  return getProgressId(getEnrollmentId(taskId, userId), subtaskId);
}

export function getWriteGroupId(content: WriteContent): string {
  return content.type === 'message' ? content.message.groupId : content.target.groupId;
}

/** True when both set the same field of the same document, so that the later one wins. */
export function isSameField(first: WriteContent, second: WriteContent): boolean {
  return first.type === second.type && getWriteDocumentId(first) === getWriteDocumentId(second);
}
