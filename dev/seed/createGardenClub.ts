import { runGroupCommand, type ActorFactory } from './actions/actor';
import { createGroup, postMessage } from './actions/groupActions';
import { addReward } from './actions/rewardActions';
import { addRoutines, completeTask, listOccurrences } from './actions/routineActions';
import { addTask, enrollInTask } from './actions/taskActions';
import type { EmulatorBackend } from './emulatorBackend';
import type { GroupSeeder } from './GroupSeeder';
import { FIRST_DAY_OFFSET, SETUP_DAY_OFFSET, type SeedClock } from './seedClock';

/** Who took the spots of each week's occurrence. */
const VOLUNTEER_IDS_BY_DAY_OFFSET: Record<number, string[]> = {
  [-20]: ['tom', 'priya', 'ines'],
  [-13]: ['tom', 'ines'],
  [-6]: ['maya', 'priya', 'ines'],
};

async function seedCurrentState(actAs: ActorFactory, { getTime }: SeedClock): Promise<void> {
  await postMessage(actAs('tom', getTime(-5, '09:15')), 'We move next week. Keep my spade!');
  await runGroupCommand(actAs('tom', getTime(-5, '09:20')), 'leaveGroup', {});

  const creator = actAs('noor', getTime(-4, '18:00'));
  await addTask(creator, { title: 'Tidy the tool shed', emoji: '🧰', stars: 15 });
  const compostId = await addTask(creator, { title: 'Turn the compost', emoji: '🍂', stars: 15 });
  await completeTask(actAs('ines', getTime(-1, '11:30')), compostId);
  const raisedBedId = await addTask(creator, {
    title: 'Build a raised bed',
    emoji: '🔨',
    description: 'The planks are behind the shed. Bring gloves.',
    stars: 40,
    deadline: getTime(5, '15:00'),
    maxEnrollees: 3,
    photoRequired: true,
  });
  await enrollInTask(actAs('priya', getTime(-3, '11:05')), raisedBedId);

  await postMessage(actAs('priya', getTime(-2, '10:20')), 'The tomatoes are up!', {
    photoName: 'seedlings',
  });
  await postMessage(actAs('noor', getTime(-2, '15:45')), 'All three of them 🌱');
}

/** A club on the free plan, with jobs that have spots, and a former member. */
export async function createGardenClub(
  backend: EmulatorBackend,
  clock: SeedClock,
): Promise<GroupSeeder> {
  const { getTime, timeZone } = clock;
  const actAs = await createGroup(backend, {
    name: 'Garden club',
    emoji: '🌱',
    timeZone,
    creatorId: 'noor',
    memberIds: ['maya', 'priya', 'tom', 'ines'],
    createdAt: getTime(SETUP_DAY_OFFSET, '21:00'),
  });
  const creator = actAs('noor', getTime(SETUP_DAY_OFFSET, '21:30'));
  await addReward(creator, { title: 'A packet of seeds', emoji: '🌻', cost: 10, stock: 6 });
  await addReward(creator, { title: 'First pick of the harvest', emoji: '🥕', cost: 60 });
  await addRoutines(creator, clock, [
    {
      title: 'Weed the beds',
      emoji: '🌱',
      stars: 15,
      maxEnrollees: 3,
      frequency: 'weekly',
      deadline: getTime(FIRST_DAY_OFFSET + 1, '16:00'),
    },
  ]);

  return {
    async seedPastDay(dayOffset) {
      const approver = actAs('noor', getTime(dayOffset, '15:30'));
      for (const { id } of await listOccurrences(approver)) {
        for (const userId of VOLUNTEER_IDS_BY_DAY_OFFSET[dayOffset] ?? []) {
          const decision = await completeTask(actAs(userId, getTime(dayOffset, '12:00')), id);
          await runGroupCommand(approver, 'approveEnrollment', decision);
        }
      }
    },
    seedCurrentState: () => seedCurrentState(actAs, clock),
  };
}
