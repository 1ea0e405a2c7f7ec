import { runGroupCommand } from '../actions/actor';
import { addReminder } from '../actions/groupActions';
import {
  contributeStars,
  fulfillGroupReward,
  fulfillRedemption,
  redeemReward,
} from '../actions/rewardActions';
import { completeTask } from '../actions/routineActions';
import { addTask, type TaskSeed } from '../actions/taskActions';
import type { HomeContext } from './HomeContext';

const TASKS_BY_DAY_OFFSET: Record<number, [task: TaskSeed, userIds: string[]]> = {
  [-20]: [
    { title: 'Clear out the garage', emoji: '📦', stars: 60 },
    ['maya', 'leo', 'noor', 'sam'],
  ],
  [-15]: [{ title: 'Paint the fence', emoji: '🎨', stars: 50 }, ['maya', 'leo', 'noor']],
  [-12]: [{ title: 'Clean the windows', emoji: '🧽', stars: 30 }, ['noor']],
  [-11]: [{ title: 'Mow the lawn', emoji: '🌿', stars: 35 }, ['sam']],
  [-7]: [{ title: 'Do the weekly shop', emoji: '🛒', stars: 25 }, ['maya']],
  [-4]: [{ title: 'Vacuum the stairs', emoji: '🧹', stars: 15 }, ['leo']],
};

async function seedOneOffTask({ actAs, getTime }: HomeContext, dayOffset: number): Promise<void> {
  const entry = TASKS_BY_DAY_OFFSET[dayOffset];
  if (!entry) {
    return;
  }
  const [task, userIds] = entry;
  const creator = actAs('maya', getTime(dayOffset, '08:00'));
  const taskId = await addTask(creator, { ...task, maxEnrollees: userIds.length });
  for (const userId of userIds) {
    const decision = await completeTask(actAs(userId, getTime(dayOffset, '16:30')), taskId);
    const approver = actAs(userId === 'maya' ? 'sam' : 'maya', getTime(dayOffset, '17:00'));
    await runGroupCommand(approver, 'approveEnrollment', decision);
  }
}

async function seedContributions(
  { actAs, getTime, miaId, rewardIds }: HomeContext,
  dayOffset: number,
): Promise<void> {
  const contributions: [dayOffset: number, rewardId: string, shares: Record<string, number>][] = [
    [-18, rewardIds.boardGames, { maya: 10, noor: 15, sam: 15 }],
    [-16, rewardIds.themePark, { maya: 50, leo: 40, noor: 50 }],
    [-9, rewardIds.themePark, { maya: 60, leo: 40, noor: 40, [miaId]: 40 }],
    [-9, rewardIds.pizza, { leo: 15, noor: 10 }],
    [-2, rewardIds.themePark, { maya: 30, leo: 30 }],
    [-1, rewardIds.iceCream, { noor: 20, sam: 20 }],
  ];
  for (const [, rewardId, shares] of contributions.filter(([offset]) => offset === dayOffset)) {
    for (const [userId, stars] of Object.entries(shares)) {
      await contributeStars(actAs(userId, getTime(dayOffset, '17:30')), rewardId, stars);
    }
  }
}

async function seedFulfilledRedemptions(
  { actAs, getTime, miaId, theoId, rewardIds }: HomeContext,
  dayOffset: number,
): Promise<void> {
  const redemptions: [dayOffset: number, userId: string, rewardId: string, note?: string][] = [
    [-17, 'leo', rewardIds.pocketMoney, 'In your piggy bank.'],
    [-14, miaId, rewardIds.movie],
    [-11, miaId, rewardIds.lateBedtime],
    [-10, 'sam', rewardIds.breakfast, 'With extra syrup.'],
    [-6, theoId, rewardIds.movie, 'The dinosaur one, again.'],
    [-3, 'leo', rewardIds.gameHour],
  ];
  for (const [, userId, rewardId, note] of redemptions.filter(([offset]) => offset === dayOffset)) {
    const redemptionId = await redeemReward(actAs(userId, getTime(dayOffset, '18:00')), rewardId);
    await fulfillRedemption(actAs('maya', getTime(dayOffset, '18:30')), redemptionId, note);
  }
}

async function seedAdminDecisions(
  { actAs, getTime, miaId, rewardIds }: HomeContext,
  dayOffset: number,
): Promise<void> {
  const member = actAs('noor', getTime(dayOffset, '18:45'));
  const creator = actAs('maya', getTime(dayOffset, '19:00'));
  switch (dayOffset) {
    case -17:
      return fulfillGroupReward(creator, rewardIds.boardGames, 'It’s on the kitchen table.');
    case -9:
      return runGroupCommand(creator, 'archiveReward', { rewardId: rewardIds.lateBedtime });
    case -8:
      return runGroupCommand(creator, 'cancelRedemption', {
        redemptionId: await redeemReward(member, rewardIds.gameHour),
        reason: 'Redeemed by accident.',
      });
    case -2:
      return runGroupCommand(creator, 'adjustBalance', {
        userId: miaId,
        delta: 5,
        note: 'You helped Grandma',
      });
    case -1:
      return addReminder(creator, {
        targetType: 'fulfillment',
        targetId: await redeemReward(member, rewardIds.pocketMoney),
        offsetMinutes: 24 * 60,
        repeat: 'daily',
      });
  }
}

/**
 * A past day's one-off work and spending, from 17:00. In all they leave a reward in each status
 * except the transient `refundPending`.
 */
export async function seedStarEvents(context: HomeContext, dayOffset: number): Promise<void> {
  await seedOneOffTask(context, dayOffset);
  await seedContributions(context, dayOffset);
  await seedFulfilledRedemptions(context, dayOffset);
  await seedAdminDecisions(context, dayOffset);
}
