import { randomUUID } from 'node:crypto';
import { MINUTE_MS, type Reminder } from '@tallystar/domain';
import type { EmulatorBackend } from '../emulatorBackend';
import type { Actor, ActorFactory } from './actor';
import { storePhoto, type PhotoName } from './storePhoto';

const JOIN_INTERVAL_MS = 5 * MINUTE_MS;

interface GroupSeed {
  name: string;
  emoji: string;
  timeZone: string;
  creatorId: string;
  memberIds: string[];
  createdAt: number;
}

export async function createGroup(
  backend: EmulatorBackend,
  { name, emoji, timeZone, creatorId, memberIds, createdAt }: GroupSeed,
): Promise<ActorFactory> {
  const { groupId, inviteCode } = await backend.runCommand(
    creatorId,
    'createGroup',
    { name, emoji, timeZone },
    { now: createdAt },
  );
  for (const [index, userId] of memberIds.entries()) {
    const now = createdAt + (index + 1) * JOIN_INTERVAL_MS;
    await backend.runCommand(userId, 'joinGroup', { inviteCode }, { now });
  }
  return (userId, now) => ({ backend, groupId, userId, now });
}

/** Posts in the channel of `taskId`, or in the group's without one. */
export async function postMessage(
  actor: Actor,
  text: string,
  { taskId, photoName }: { taskId?: string; photoName?: PhotoName } = {},
): Promise<void> {
  const { backend, groupId, userId, now } = actor;
  const id = randomUUID();
  await backend.database.messages.doc(id).set({
    id,
    groupId,
    channelType: taskId ? 'task' : 'group',
    channelId: taskId ?? groupId,
    senderId: userId,
    text,
    imageKey: photoName ? await storePhoto(actor, photoName, { kind: 'chat' }) : null,
    sentAt: now,
  });
}

export async function postMessages(
  actAs: ActorFactory,
  messages: [senderId: string, sentAt: number, text: string][],
): Promise<void> {
  await Promise.all(
    messages.map(([senderId, sentAt, text]) => postMessage(actAs(senderId, sentAt), text)),
  );
}

export async function addReminder(
  { backend, groupId, userId }: Actor,
  fields: Omit<Reminder, 'id' | 'groupId' | 'userId'>,
): Promise<void> {
  const id = randomUUID();
  await backend.database.reminders.doc(id).set({ ...fields, id, groupId, userId });
}
