import { runGroupCommand } from './actions/actor';
import { createGroup, postMessage } from './actions/groupActions';
import { addReward } from './actions/rewardActions';
import { addCompletedTasks, addTask, enrollInTask } from './actions/taskActions';
import type { EmulatorBackend } from './emulatorBackend';
import type { SeedClock } from './seedClock';

const TASKS = {
  compost: { title: 'Turn the compost', emoji: '🍂', stars: 15 },
  weeding: { title: 'Weed the herb bed', emoji: '🌿', stars: 12 },
  sowing: { title: 'Sow the tomatoes', emoji: '🍅', stars: 20 },
};

/** A club on the free plan, with a former member. */
export async function seedGardenClub(
  backend: EmulatorBackend,
  { getTime }: SeedClock,
): Promise<void> {
  const actAs = await createGroup(backend, {
    name: 'Garden club',
    emoji: '🌱',
    creatorId: 'noor',
    memberIds: ['maya', 'priya', 'tom'],
    createdAt: getTime(-14, '10:00'),
  });
  await addCompletedTasks(actAs, { creatorId: 'noor' }, [
    { task: TASKS.compost, userIds: ['tom'], approvedAt: getTime(-12, '15:30') },
    { task: TASKS.sowing, userIds: ['priya'], approvedAt: getTime(-10, '14:10') },
    { task: TASKS.weeding, userIds: ['maya'], approvedAt: getTime(-6, '16:45') },
  ]);
  await postMessage(actAs('tom', getTime(-5, '09:15')), 'We move next week. Keep my spade!');
  await runGroupCommand(actAs('tom', getTime(-5, '09:20')), 'leaveGroup', {});

  const creator = actAs('noor', getTime(-4, '18:00'));
  await addReward(creator, { title: 'A packet of seeds', emoji: '🌻', cost: 10, stock: 6 });
  await addReward(creator, { title: 'First pick of the harvest', emoji: '🥕', cost: 60 });
  await addTask(creator, { title: 'Tidy the tool shed', emoji: '🧰', stars: 15 });
  const taskId = await addTask(creator, {
    title: 'Build a raised bed',
    emoji: '🔨',
    description: 'The planks are behind the shed. Bring gloves.',
    stars: 40,
    deadline: getTime(5, '15:00'),
    maxEnrollees: 3,
    photoRequired: true,
  });
  await enrollInTask(actAs('priya', getTime(-3, '11:05')), taskId);

  await postMessage(actAs('priya', getTime(-2, '10:20')), 'The tomatoes are up!', {
    photoName: 'seedlings',
  });
  await postMessage(actAs('noor', getTime(-2, '15:45')), 'All three of them 🌱');
}
