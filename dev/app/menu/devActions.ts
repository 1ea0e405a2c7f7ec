import { DAY_MS } from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../../src/queries/groupQueries';
import { createClientId } from '../../../src/services/common/createClientId';
import { FUNCTIONS_EMULATOR_URL } from '../../emulatorConfig';
import type { DevServices } from '../createDevServices';
import { fetchDocuments } from './fetchDocuments';

export const JOB_NAMES = [
  'expireRewards',
  'auditBalances',
  'closeOverdueTasks',
  'createTaskOccurrences',
  'markMissedEnrollments',
  'carryOverStreaks',
  'finishAccountDeletions',
  'refreshEntitlements',
  'deleteOrphanedPhotos',
];

/** The emulator runs no schedules, but serves each scheduled function as `{jobName}-0`. */
export async function runScheduledJob(jobName: string): Promise<void> {
  // That route sends no CORS headers, so a browser cannot read its response.
  const response = await fetch(`${FUNCTIONS_EMULATOR_URL}/${jobName}-0`, {
    method: 'POST',
    mode: 'no-cors',
  });
  if (response.type !== 'opaque' && !response.ok) {
    throw new Error(`jobName=${jobName} failed with status=${response.status}`);
  }
}

/** The message is about the user's first group, so that a tap on its banner opens a screen. */
export async function emitTestPush(services: DevServices, userId: string): Promise<void> {
  const [membership] = await fetchDocuments(services, buildMyMembershipsQuery(userId));
  if (!membership) {
    throw new Error(`A push message needs a group, and userId=${userId} has none`);
  }
  const { groupId } = membership;
  services.push.emitMessage({
    id: createClientId(),
    type: 'memberJoined',
    userId,
    groupId,
    actorId: null,
    subjectId: groupId,
    title: 'your group (test push)',
    emoji: '🔔',
    read: false,
    createdAt: Date.now(),
    expiresAt: Date.now() + DAY_MS,
  });
}
