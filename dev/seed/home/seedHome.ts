import { runGroupCommand, type ActorFactory } from '../actions/actor';
import { createGroup, postMessage } from '../actions/groupActions';
import type { EmulatorBackend } from '../emulatorBackend';
import type { SeedClock } from '../seedClock';
import { seedCurrentTasks } from './seedCurrentTasks';
import { seedHistory } from './seedHistory';

async function seedGroupChat(
  actAs: ActorFactory,
  { getTime, getMinutesAgo }: SeedClock,
): Promise<void> {
  const messages: [senderId: string, sentAt: number, text: string][] = [
    ['maya', getTime(-25, '19:40'), 'Welcome, everyone! Pick a task, earn stars, spend them.'],
    ['leo', getTime(-25, '19:43'), 'Is the theme park real or a trick'],
    ['maya', getTime(-25, '19:44'), 'Real. 500 stars and we go 🎢'],
    ['sam', getTime(-23, '16:20'), 'The garage has a floor. Who knew?'],
    [
      'noor',
      getTime(-8, '16:14'),
      'I redeemed the game hour by accident, can I have my stars back?',
    ],
    ['maya', getTime(-8, '17:26'), 'Done, all 30 are back.'],
    ['leo', getTime(-2, '16:16'), 'Pizza night ran out, so my stars went to the theme park'],
    ['sam', getTime(-1, '17:31'), 'Ice cream trip is funded! 🍦'],
    ['noor', getTime(-1, '17:33'), 'Two scoops. I’m putting it in writing.'],
    ['maya', getTime(-1, '19:47'), 'Dinner was lovely, you two. Stars are in.'],
    ['noor', getMinutesAgo(25), 'Only 120 stars to go 🎢'],
    ['leo', getMinutesAgo(9), '100 once somebody approves my kitchen 😄'],
  ];
  await Promise.all(
    messages.map(([senderId, sentAt, text]) => postMessage(actAs(senderId, sentAt), text)),
  );
}

/** A family on the premium plan. */
export async function seedHome(backend: EmulatorBackend, clock: SeedClock): Promise<void> {
  const createdAt = clock.getTime(-25, '19:00');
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
    creatorId: 'maya',
    memberIds: ['leo', 'noor', 'sam'],
    createdAt,
  });
  const creator = actAs('maya', clock.getTime(-25, '19:20'));
  await runGroupCommand(creator, 'setMemberRole', { userId: 'sam', role: 'admin' });

  await seedHistory(actAs, clock);
  await seedCurrentTasks(actAs, clock);
  await seedGroupChat(actAs, clock);
}
