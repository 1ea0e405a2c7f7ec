import { DAY_MS, type Membership } from '@tallystar/domain';
import { buildMyMembershipsQuery } from '../../../src/queries/groupQueries';
import { createClientId } from '../../../src/services/common/createClientId';
import { withTimeout } from '../../../src/services/common/withTimeout';
import { FUNCTIONS_EMULATOR_URL } from '../../emulatorConfig';
import type { DevServices } from '../createDevServices';

export const JOB_NAMES = [
  'expireRewards',
  'auditBalances',
  'closeOverdueTasks',
  'createTaskOccurrences',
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

function fetchMemberships({ database }: DevServices, userId: string): Promise<Membership[]> {
  return withTimeout(
    new Promise((resolve, reject) => {
      const stopListener = database.listenToQuery(
        buildMyMembershipsQuery(userId),
        memberships => {
          stopListener();
          resolve(memberships as Membership[]);
        },
        reject,
      );
    }),
  );
}

/** The message is about the user's first group, so that a tap on its banner opens a screen. */
export async function emitTestPush(services: DevServices, userId: string): Promise<void> {
  const [membership] = await fetchMemberships(services, userId);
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
