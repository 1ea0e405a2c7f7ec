import { runGroupCommand, type Actor } from '../actions/actor';
import { addReminder, createGroup, postMessages } from '../actions/groupActions';
import { setOwnAbsence } from '../actions/routineActions';
import type { EmulatorBackend } from '../emulatorBackend';
import type { GroupSeeder } from '../GroupSeeder';
import { SETUP_DAY_OFFSET, type SeedClock } from '../seedClock';
import { addHomeRewards } from './addHomeRewards';
import type { HomeContext } from './HomeContext';
import { addHomeRoutines, seedCurrentRoutines, seedRoutineDay } from './homeRoutines';
import { seedCurrentTasks } from './seedCurrentTasks';
import { seedStarEvents } from './seedStarEvents';

async function addManagedMember(
  admin: Actor,
  displayName: string,
  avatarEmoji: string,
): Promise<string> {
  return (await runGroupCommand(admin, 'addManagedMember', { displayName, avatarEmoji })).userId;
}

async function setUpGroup(backend: EmulatorBackend, clock: SeedClock): Promise<HomeContext> {
  const createdAt = clock.getTime(SETUP_DAY_OFFSET, '19:00');
  const expiresAt = clock.getTime(340, '19:00');
  const purchaseToken = JSON.stringify({ active: true, expiresAt, renewsAt: expiresAt });
  await backend.runCommand(
    'maya',
    'syncEntitlement',
    { billingStore: 'appStore', purchaseToken },
    { now: createdAt },
  );

  const actAs = await createGroup(backend, {
    name: 'Home',
    emoji: '🏡',
    timeZone: clock.timeZone,
    creatorId: 'maya',
    memberIds: ['leo', 'noor', 'sam'],
    createdAt,
  });
  const creator = actAs('maya', clock.getTime(SETUP_DAY_OFFSET, '19:20'));
  await runGroupCommand(creator, 'setMemberRole', { userId: 'sam', role: 'admin' });
  const miaId = await addManagedMember(creator, 'Mia', '🦄');
  const theoId = await addManagedMember(creator, 'Theo', '🐸');
  const rewardIds = await addHomeRewards(creator, clock, { miaId, theoId });
  return { ...clock, actAs, miaId, theoId, rewardIds };
}

async function pinGoals({ actAs, getTime, miaId, theoId, rewardIds }: HomeContext): Promise<void> {
  const pinnedAt = getTime(-1, '20:00');
  const goalsByUserId = {
    maya: rewardIds.themePark,
    noor: rewardIds.themePark,
    leo: rewardIds.skateboard,
    [miaId]: rewardIds.unicorn,
    [theoId]: rewardIds.dinosaur,
  };
  for (const [userId, rewardId] of Object.entries(goalsByUserId)) {
    await runGroupCommand(actAs(userId, pinnedAt), 'setPinnedReward', { rewardId });
  }
  await addReminder(actAs('leo', pinnedAt), {
    targetType: 'rewardExpiry',
    targetId: rewardIds.themePark,
    offsetMinutes: 7 * 24 * 60,
    repeat: 'none',
  });
}

function seedGroupChat({ actAs, getTime, getMinutesAgo }: HomeContext): Promise<void> {
  return postMessages(actAs, [
    ['maya', getTime(SETUP_DAY_OFFSET, '19:40'), 'Welcome, everyone! Do your bit, earn stars.'],
    ['leo', getTime(SETUP_DAY_OFFSET, '19:43'), 'Is the theme park real or a trick'],
    ['maya', getTime(SETUP_DAY_OFFSET, '19:44'), 'Real. 500 stars and we go 🎢'],
    ['sam', getTime(-20, '17:10'), 'The garage has a floor. Who knew?'],
    [
      'noor',
      getTime(-8, '18:47'),
      'I redeemed the game hour by accident, can I have my stars back?',
    ],
    ['maya', getTime(-8, '19:01'), 'Done, all 30 are back.'],
    ['leo', getTime(-2, '17:31'), 'Pizza night ran out, so my stars went to the theme park'],
    ['sam', getTime(-1, '17:31'), 'Ice cream trip is funded! 🍦'],
    ['noor', getTime(-1, '17:33'), 'Two scoops. I’m putting it in writing.'],
    ['maya', getTime(-1, '19:47'), 'Mia has done everything 12 days in a row 🔥'],
    ['noor', getMinutesAgo(25), 'Only 120 stars to go 🎢'],
    ['leo', getMinutesAgo(9), '100 once somebody approves my kitchen 😄'],
  ]);
}

/** A family on the premium plan, with two child profiles. */
export async function createHome(backend: EmulatorBackend, clock: SeedClock): Promise<GroupSeeder> {
  const context = await setUpGroup(backend, clock);
  const { actAs, getTime, getMinutesAgo } = context;
  await addHomeRoutines(context);
  await setOwnAbsence(actAs('sam', getTime(SETUP_DAY_OFFSET, '20:00')), clock, -4, -3);

  return {
    async seedPastDay(dayOffset) {
      await seedRoutineDay(context, dayOffset);
      await seedStarEvents(context, dayOffset);
    },
    async seedCurrentState() {
      await pinGoals(context);
      await seedCurrentTasks(actAs, clock);
      await seedCurrentRoutines(context);
      await setOwnAbsence(actAs('noor', getMinutesAgo(30)), clock, 5, 7);
      await seedGroupChat(context);
    },
  };
}
