import type { Actor } from '../actions/actor';
import { addReward } from '../actions/rewardActions';
import type { SeedClock } from '../seedClock';

type GroupRewardName = 'themePark' | 'boardGames' | 'pizza' | 'iceCream';
type IndividualRewardName = 'gameHour' | 'pocketMoney' | 'breakfast' | 'movie' | 'lateBedtime';
type GoalName = 'skateboard' | 'unicorn' | 'dinosaur';

export type HomeRewardIds = Record<GroupRewardName | IndividualRewardName | GoalName, string>;

export async function addHomeRewards(
  creator: Actor,
  { getEndOfDay }: SeedClock,
  { miaId, theoId }: { miaId: string; theoId: string },
): Promise<HomeRewardIds> {
  return {
    themePark: await addReward(creator, {
      type: 'group',
      title: 'Theme park day',
      emoji: '🎢',
      description: 'A whole day of rides for all of us, lunch included.',
      cost: 500,
      expiresAt: getEndOfDay(12),
    }),
    boardGames: await addReward(creator, {
      type: 'group',
      title: 'A new board game',
      emoji: '🎲',
      cost: 40,
    }),
    pizza: await addReward(creator, {
      type: 'group',
      title: 'Pizza night',
      emoji: '🍕',
      cost: 120,
      expiresAt: getEndOfDay(-3),
    }),
    iceCream: await addReward(creator, {
      type: 'group',
      title: 'Ice cream trip',
      emoji: '🍦',
      cost: 40,
    }),
    gameHour: await addReward(creator, {
      title: 'Extra game hour',
      emoji: '🎮',
      description: 'Any day, once homework is done.',
      cost: 30,
      stock: 3,
    }),
    pocketMoney: await addReward(creator, {
      title: '$5 pocket money',
      emoji: '💵',
      cost: 50,
      isCash: true,
      cashAmount: '5.00',
      currency: 'USD',
    }),
    breakfast: await addReward(creator, {
      title: 'Breakfast in bed',
      emoji: '🥞',
      cost: 20,
      stock: 1,
    }),
    movie: await addReward(creator, {
      title: 'Pick the movie',
      emoji: '🍿',
      cost: 15,
      expiresAt: getEndOfDay(-3),
    }),
    lateBedtime: await addReward(creator, { title: 'Stay up late', emoji: '🌙', cost: 25 }),
    skateboard: await addReward(creator, {
      title: 'Skateboard',
      emoji: '🛹',
      cost: 150,
      eligibleUserIds: ['leo'],
    }),
    unicorn: await addReward(creator, {
      title: 'Unicorn toy',
      emoji: '🧸',
      cost: 90,
      eligibleUserIds: [miaId],
    }),
    dinosaur: await addReward(creator, {
      title: 'Dinosaur book',
      emoji: '🦕',
      cost: 140,
      eligibleUserIds: [theoId],
    }),
  };
}
