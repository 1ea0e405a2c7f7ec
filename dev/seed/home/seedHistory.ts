import { expireRewards } from '../../../functions/src/rewards/expireRewards';
import { runGroupCommand, type ActorFactory } from '../actions/actor';
import { addReminder } from '../actions/groupActions';
import {
  contributeStars,
  fulfillGroupReward,
  fulfillRedemption,
  redeemReward,
} from '../actions/rewardActions';
import { addCompletedTasks } from '../actions/taskActions';
import type { SeedClock } from '../seedClock';
import { addHomeRewards, type HomeRewardIds } from './addHomeRewards';

// Each ledger row stores the balance after it, so this file must stay in chronological order.

const APPROVERS = { creatorId: 'maya', adminId: 'sam' };

const TASKS = {
  garage: { title: 'Clear out the garage', emoji: '📦', stars: 60 },
  fence: { title: 'Paint the fence', emoji: '🎨', stars: 50 },
  car: { title: 'Wash the car', emoji: '🚗', stars: 40 },
  lawn: { title: 'Mow the lawn', emoji: '🌿', stars: 35 },
  windows: { title: 'Clean the windows', emoji: '🧽', stars: 30 },
  bathroom: { title: 'Scrub the bathroom', emoji: '🛁', stars: 30 },
  groceries: { title: 'Do the weekly shop', emoji: '🛒', stars: 25 },
  dinner: { title: 'Cook dinner', emoji: '🍝', stars: 20 },
  stairs: { title: 'Vacuum the stairs', emoji: '🧹', stars: 15 },
};

interface HistoryContext extends SeedClock {
  actAs: ActorFactory;
  rewardIds: HomeRewardIds;
}

async function seedFirstWeek({ actAs, getTime, rewardIds }: HistoryContext): Promise<void> {
  await addCompletedTasks(actAs, APPROVERS, [
    {
      task: TASKS.garage,
      userIds: ['maya', 'leo', 'noor', 'sam'],
      approvedAt: getTime(-23, '16:10'),
    },
    { task: TASKS.lawn, userIds: ['leo'], approvedAt: getTime(-22, '18:25') },
    { task: TASKS.groceries, userIds: ['maya'], approvedAt: getTime(-21, '19:05') },
    { task: TASKS.windows, userIds: ['noor'], approvedAt: getTime(-20, '17:40') },
    { task: TASKS.dinner, userIds: ['sam'], approvedAt: getTime(-19, '20:15') },
  ]);

  await contributeStars(actAs('noor', getTime(-18, '16:20')), rewardIds.boardGames, 15);
  await contributeStars(actAs('sam', getTime(-18, '18:45')), rewardIds.boardGames, 15);
  await contributeStars(actAs('maya', getTime(-18, '19:10')), rewardIds.boardGames, 10);
  await fulfillGroupReward(
    actAs('sam', getTime(-17, '17:30')),
    rewardIds.boardGames,
    'It’s on the kitchen table.',
  );

  const cashId = await redeemReward(actAs('leo', getTime(-17, '18:05')), rewardIds.pocketMoney);
  await fulfillRedemption(actAs('maya', getTime(-16, '08:10')), cashId, 'In your piggy bank.');

  await contributeStars(actAs('maya', getTime(-16, '18:30')), rewardIds.themePark, 60);
  await contributeStars(actAs('leo', getTime(-16, '18:34')), rewardIds.themePark, 40);
  await contributeStars(actAs('noor', getTime(-16, '18:41')), rewardIds.themePark, 50);
  await contributeStars(actAs('sam', getTime(-16, '20:02')), rewardIds.themePark, 40);
}

async function seedSecondWeek({ actAs, getTime, rewardIds }: HistoryContext): Promise<void> {
  await addCompletedTasks(actAs, APPROVERS, [
    { task: TASKS.fence, userIds: ['maya', 'leo', 'noor'], approvedAt: getTime(-15, '17:15') },
    { task: TASKS.groceries, userIds: ['maya'], approvedAt: getTime(-14, '18:50') },
    { task: TASKS.stairs, userIds: ['noor'], approvedAt: getTime(-13, '17:05') },
    { task: TASKS.windows, userIds: ['leo'], approvedAt: getTime(-12, '18:20') },
    { task: TASKS.lawn, userIds: ['sam'], approvedAt: getTime(-11, '19:35') },
    { task: TASKS.bathroom, userIds: ['noor'], approvedAt: getTime(-10, '17:55') },
  ]);

  await contributeStars(actAs('leo', getTime(-9, '16:05')), rewardIds.themePark, 40);
  await contributeStars(actAs('noor', getTime(-9, '16:30')), rewardIds.themePark, 40);
  await contributeStars(actAs('maya', getTime(-9, '18:15')), rewardIds.themePark, 50);
  await contributeStars(actAs('leo', getTime(-9, '19:00')), rewardIds.pizza, 15);
  await contributeStars(actAs('noor', getTime(-9, '19:04')), rewardIds.pizza, 10);

  const breakfastId = await redeemReward(actAs('sam', getTime(-9, '21:20')), rewardIds.breakfast);
  await fulfillRedemption(actAs('maya', getTime(-8, '08:45')), breakfastId, 'With extra syrup.');

  const redemptionId = await redeemReward(actAs('noor', getTime(-8, '16:10')), rewardIds.gameHour);
  const creator = actAs('maya', getTime(-8, '17:25'));
  await runGroupCommand(creator, 'cancelRedemption', { redemptionId });
  await runGroupCommand(creator, 'archiveReward', { rewardId: rewardIds.lateBedtime });
}

async function seedThirdWeek({ actAs, getTime, rewardIds }: HistoryContext): Promise<void> {
  await addCompletedTasks(actAs, APPROVERS, [
    { task: TASKS.car, userIds: ['leo', 'maya'], approvedAt: getTime(-7, '16:45') },
    { task: TASKS.groceries, userIds: ['sam'], approvedAt: getTime(-6, '19:10') },
    { task: TASKS.lawn, userIds: ['maya'], approvedAt: getTime(-5, '18:30') },
    { task: TASKS.bathroom, userIds: ['noor'], approvedAt: getTime(-4, '17:20') },
  ]);

  const gameHourId = await redeemReward(actAs('leo', getTime(-3, '17:50')), rewardIds.gameHour);
  await fulfillRedemption(actAs('sam', getTime(-3, '19:00')), gameHourId);
}

async function seedLastDays({ actAs, getTime, rewardIds }: HistoryContext): Promise<void> {
  await contributeStars(actAs('leo', getTime(-2, '16:15')), rewardIds.themePark, 30);
  await contributeStars(actAs('maya', getTime(-2, '18:40')), rewardIds.themePark, 30);
  // This refund stays pending until the dev menu runs expireRewards.
  await contributeStars(actAs('sam', getTime(-2, '19:25')), rewardIds.miniGolf, 10);

  await contributeStars(actAs('noor', getTime(-1, '16:05')), rewardIds.iceCream, 20);
  await contributeStars(actAs('sam', getTime(-1, '17:30')), rewardIds.iceCream, 20);
  const cashId = await redeemReward(actAs('noor', getTime(-1, '18:10')), rewardIds.pocketMoney);
  await addCompletedTasks(actAs, APPROVERS, [
    { task: TASKS.dinner, userIds: ['leo', 'noor'], approvedAt: getTime(-1, '19:45') },
  ]);

  await addReminder(actAs('maya', getTime(-1, '19:50')), {
    targetType: 'fulfillment',
    targetId: cashId,
    offsetMinutes: 24 * 60,
    repeat: 'daily',
  });
  await addReminder(actAs('leo', getTime(-1, '20:05')), {
    targetType: 'rewardExpiry',
    targetId: rewardIds.themePark,
    offsetMinutes: 7 * 24 * 60,
    repeat: 'none',
  });
}

/** Three weeks of approved work and spending, which leave a reward in each status. */
export async function seedHistory(actAs: ActorFactory, clock: SeedClock): Promise<void> {
  const creator = actAs('maya', clock.getTime(-25, '19:30'));
  const context = { ...clock, actAs, rewardIds: await addHomeRewards(creator, clock) };
  await seedFirstWeek(context);
  await seedSecondWeek(context);
  await seedThirdWeek(context);
  await expireRewards(creator.backend.database, clock.getTime(-2, '00:00'));
  await seedLastDays(context);
}
