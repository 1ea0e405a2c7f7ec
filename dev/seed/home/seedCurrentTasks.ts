import { TASK_PHOTO_SUBTASK_ID } from '@tallystar/domain';
import { runGroupCommand, type ActorFactory } from '../actions/actor';
import { postMessage } from '../actions/groupActions';
import { addTask, enrollInTask, submitEnrollment, tickSubtask } from '../actions/taskActions';
import type { SeedClock } from '../seedClock';

async function seedEndedTasks(actAs: ActorFactory, { getTime }: SeedClock): Promise<void> {
  const creator = actAs('maya', getTime(-9, '08:30'));
  const deadline = getTime(-6, '18:00');
  const missedId = await addTask(creator, {
    title: 'Rake the leaves',
    emoji: '🍂',
    stars: 15,
    deadline,
  });
  const archivedId = await addTask(creator, {
    title: 'Defrost the freezer',
    emoji: '🧊',
    stars: 20,
  });
  await runGroupCommand(actAs('maya', deadline), 'closeTask', { taskId: missedId });
  await runGroupCommand(actAs('maya', deadline), 'archiveTask', { taskId: archivedId });
}

async function seedOverdueTasks(
  actAs: ActorFactory,
  { getTime, getMinutesAgo }: SeedClock,
): Promise<void> {
  const creator = actAs('maya', getTime(-3, '08:15'));
  const deadline = getTime(-1, '18:00');
  const overdueId = await addTask(creator, {
    title: 'Return the library books',
    emoji: '📚',
    stars: 10,
    deadline,
  });
  await enrollInTask(actAs('sam', getTime(-3, '12:40')), overdueId);

  const lateId = await addTask(creator, {
    title: 'Take out recycling',
    emoji: '♻️',
    stars: 5,
    deadline,
  });
  await enrollInTask(actAs('noor', getTime(-2, '16:20')), lateId);
  await runGroupCommand(actAs('maya', deadline), 'closeTask', { taskId: lateId });
  await submitEnrollment(actAs('noor', getMinutesAgo(65)), lateId);
}

async function seedUpcomingTasks(actAs: ActorFactory, { getTime }: SeedClock): Promise<void> {
  const admin = actAs('sam', getTime(-1, '07:50'));
  await addTask(admin, { title: 'Fold the laundry', emoji: '🧺', stars: 10 });
  await addTask(admin, {
    title: 'Walk Grandma’s dog',
    emoji: '🐕',
    description: 'Once around the park. The lead is by the back door.',
    stars: 15,
    deadline: getTime(3, '17:00'),
    maxEnrollees: 2,
  });

  const taskId = await addTask(admin, {
    title: 'Wash the car',
    emoji: '🚗',
    stars: 40,
    deadline: getTime(2, '16:00'),
    maxEnrollees: 2,
    subtasks: [
      { id: 'vacuum', title: 'Vacuum the seats', photoRequired: false },
      { id: 'wash', title: 'Soap and rinse', photoRequired: false },
      { id: 'windows', title: 'Polish the windows', photoRequired: false },
      { id: 'dry', title: 'Dry it off', photoRequired: true },
    ],
  });
  await enrollInTask(actAs('noor', getTime(-1, '16:30')), taskId);
  await enrollInTask(actAs('sam', getTime(-1, '17:35')), taskId);
  await postMessage(actAs('sam', getTime(-1, '17:36')), 'You take the inside, I take the hose?', {
    taskId,
  });
  await postMessage(actAs('noor', getTime(-1, '17:52')), 'Nice try. The hose is mine 💦', {
    taskId,
  });
}

async function seedRejectedTask(
  actAs: ActorFactory,
  { getTime, getEvening }: SeedClock,
): Promise<void> {
  const taskId = await addTask(actAs('maya', getTime(-1, '08:00')), {
    title: 'Tidy your room',
    emoji: '🧦',
    description: 'Bed made, floor clear, desk tidy.',
    stars: 15,
    deadline: getEvening(0),
    assignment: { mode: 'all', userIds: ['leo'] },
    photoRequired: true,
  });
  const enrollee = actAs('leo', getTime(-1, '16:25'));
  await tickSubtask(enrollee, taskId, TASK_PHOTO_SUBTASK_ID, 'bedroom');
  await runGroupCommand(actAs('sam', getTime(-1, '20:10')), 'rejectEnrollment', {
    ...(await submitEnrollment(enrollee, taskId)),
    reason: 'Nearly! The socks are still on the floor.',
  });
}

async function seedResubmittedTask(
  actAs: ActorFactory,
  { getTime, getMinutesAgo, getEvening }: SeedClock,
): Promise<void> {
  const taskId = await addTask(actAs('maya', getTime(-1, '20:30')), {
    title: 'Clean the kitchen',
    emoji: '🍳',
    description: 'Everything off the counters before dinner, please.',
    stars: 20,
    deadline: getEvening(0),
    subtasks: [
      { id: 'dishwasher', title: 'Empty the dishwasher', photoRequired: false },
      { id: 'counters', title: 'Wipe the counters', photoRequired: true },
      { id: 'floor', title: 'Mop the floor', photoRequired: true },
    ],
  });
  await enrollInTask(actAs('leo', getMinutesAgo(110)), taskId);
  const enrollee = actAs('leo', getMinutesAgo(50));
  await tickSubtask(enrollee, taskId, 'dishwasher');
  await tickSubtask(enrollee, taskId, 'counters', 'counters');
  await tickSubtask(enrollee, taskId, 'floor', 'floor');

  const approver = actAs('maya', getMinutesAgo(35));
  await runGroupCommand(approver, 'rejectEnrollment', {
    ...(await submitEnrollment(enrollee, taskId)),
    reason: 'The floor is still sticky by the fridge.',
  });
  await postMessage(approver, 'The good mop is behind the door. One more go?', { taskId });
  await postMessage(actAs('leo', getMinutesAgo(14)), 'Spotless now', {
    taskId,
    photoName: 'floor',
  });
  await submitEnrollment(actAs('leo', getMinutesAgo(12)), taskId);
}

/** One-off tasks in each state. They move no stars. */
export async function seedCurrentTasks(actAs: ActorFactory, clock: SeedClock): Promise<void> {
  await seedEndedTasks(actAs, clock);
  await seedOverdueTasks(actAs, clock);
  await seedUpcomingTasks(actAs, clock);
  await seedRejectedTask(actAs, clock);
  await seedResubmittedTask(actAs, clock);
}
