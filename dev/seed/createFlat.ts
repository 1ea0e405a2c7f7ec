import { runGroupCommand, type Actor, type ActorFactory } from './actions/actor';
import { createGroup, postMessage, postMessages } from './actions/groupActions';
import { addReward } from './actions/rewardActions';
import { addRoutines, completeTask, listDueWork, setOwnAbsence } from './actions/routineActions';
import { addTask } from './actions/taskActions';
import type { EmulatorBackend } from './emulatorBackend';
import type { GroupSeeder } from './GroupSeeder';
import { FIRST_DAY_OFFSET, SETUP_DAY_OFFSET, type SeedClock } from './seedClock';

const BATHROOM = { title: 'Clean the bathroom', emoji: '🛁', stars: 20 };

function addRotations(creator: Actor, clock: SeedClock): Promise<void> {
  return addRoutines(creator, clock, [
    {
      title: 'Do the dishes',
      emoji: '🍽️',
      stars: 5,
      frequency: 'daily',
      deadline: clock.getEvening(FIRST_DAY_OFFSET),
      assignment: { mode: 'rotation', userIds: ['jonas', 'priya', 'aiko', 'ravi'] },
      approvalRequired: false,
    },
    {
      ...BATHROOM,
      frequency: 'weekly',
      deadline: clock.getEvening(FIRST_DAY_OFFSET),
      assignment: { mode: 'rotation', userIds: ['priya', 'aiko', 'ravi', 'jonas'] },
      approvalRequired: false,
    },
    {
      title: 'Vacuum the hall',
      emoji: '🧹',
      stars: 10,
      frequency: 'weekly',
      deadline: clock.getEvening(FIRST_DAY_OFFSET + 3),
      assignment: { mode: 'rotation', userIds: ['ravi', 'jonas', 'priya', 'aiko'] },
      approvalRequired: false,
    },
  ]);
}

async function offerBathroomTurn(actAs: ActorFactory, offeredAt: number): Promise<void> {
  const dueWork = await listDueWork(actAs('priya', offeredAt));
  for (const { task, userId } of dueWork.filter(work => work.task.title === BATHROOM.title)) {
    const assignee = actAs(userId, offeredAt);
    await runGroupCommand(assignee, 'setEnrollmentOffer', { taskId: task.id, isOffered: true });
    await postMessage(assignee, 'Stuck at work. Can anyone take my bathroom turn? 🙏');
  }
}

/** Flatmates on the free plan, who take turns without approval. One of them is away. */
export async function createFlat(backend: EmulatorBackend, clock: SeedClock): Promise<GroupSeeder> {
  const { getTime, getMinutesAgo, timeZone } = clock;
  const actAs = await createGroup(backend, {
    name: 'Flat 4B',
    emoji: '🛋️',
    timeZone,
    creatorId: 'priya',
    memberIds: ['jonas', 'aiko', 'ravi'],
    createdAt: getTime(SETUP_DAY_OFFSET, '20:00'),
  });
  const creator = actAs('priya', getTime(SETUP_DAY_OFFSET, '20:30'));
  await runGroupCommand(creator, 'editGroup', { isApprovalRequiredByDefault: false });
  await addRotations(creator, clock);
  await addReward(creator, { title: 'Choose the takeaway', emoji: '🥡', cost: 40 });
  await addReward(creator, { title: 'A week off the dishes', emoji: '🏖️', cost: 100 });
  await setOwnAbsence(actAs('ravi', creator.now), clock, -1, 3);

  return {
    async seedPastDay(dayOffset) {
      const finishedAt = getTime(dayOffset, '17:15');
      for (const { task, userId } of await listDueWork(actAs('priya', finishedAt))) {
        await completeTask(actAs(userId, finishedAt), task.id);
      }
    },
    async seedCurrentState() {
      await addTask(actAs('priya', getTime(-1, '08:20')), {
        title: 'Descale the kettle',
        emoji: '🫖',
        stars: 5,
        approvalRequired: false,
      });
      await postMessages(actAs, [
        ['ravi', getTime(-2, '21:10'), 'Off to Lisbon in the morning. The oat milk is yours.'],
        ['aiko', getTime(-2, '21:14'), 'Bring back pastéis!'],
      ]);
      await offerBathroomTurn(actAs, getMinutesAgo(40));
    },
  };
}
