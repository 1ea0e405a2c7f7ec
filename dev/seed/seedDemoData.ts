import { getReadMarksId } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../functions/src/database/database';
import { runRoutineJobs } from '../clock/runRoutineJobs';
import { createFlat } from './createFlat';
import { createGardenClub } from './createGardenClub';
import type { EmulatorBackend } from './emulatorBackend';
import { createHome } from './home/createHome';
import { createSeedClock, FIRST_DAY_OFFSET, SETUP_DAY_OFFSET } from './seedClock';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './testLogins';

const PROFILES = [
  ...TEST_LOGINS,
  { id: 'aiko', displayName: 'Aiko', email: 'aiko@example.com' },
  { id: 'ines', displayName: 'Inês', email: 'ines@example.com' },
  { id: 'jonas', displayName: 'Jonas', email: 'jonas@example.com' },
  { id: 'ravi', displayName: 'Ravi', email: 'ravi@example.com' },
  { id: 'tom', displayName: 'Tom', email: 'tom@example.com' },
];

const AVATARS_BY_USER_ID = { maya: '🦉', leo: '🦊', noor: '🐼', sam: '🐨' };

async function createProfiles(
  { database, runCommand }: EmulatorBackend,
  now: number,
): Promise<void> {
  for (const { id, displayName, email } of PROFILES) {
    await database.users.doc(id).set({ id, displayName, email, createdAt: now });
  }
  for (const [userId, avatarEmoji] of Object.entries(AVATARS_BY_USER_ID)) {
    await runCommand(userId, 'setAvatarEmoji', { avatarEmoji }, { now });
  }
}

async function markHistoryRead(database: Database, readAt: number): Promise<void> {
  const [notifications, memberships] = await Promise.all([
    database.notifications.where('createdAt', '<', Timestamp.fromMillis(readAt)).get(),
    database.memberships.where('status', '==', 'active').get(),
  ]);
  const batch = database.firestore.batch();
  notifications.forEach(({ ref }) => batch.update(ref, { read: true }));
  memberships.forEach(membership => {
    const { groupId, userId } = membership.data();
    const id = getReadMarksId(userId, groupId);
    const readMarks = { id, groupId, userId, groupReadTime: readAt, channelReadTimes: {} };
    batch.set(database.readMarks.doc(id), readMarks);
  });
  await batch.commit();
}

/**
 * Plays three weeks of a family, a flat and a club up to `now`, through the real commands and jobs.
 * What the app writes without a command, such as ticks and messages, is written directly.
 */
export async function seedDemoData(backend: EmulatorBackend, now: number): Promise<void> {
  const { database } = backend;
  const clock = createSeedClock(now);
  await createProfiles(backend, clock.getTime(SETUP_DAY_OFFSET, '18:00'));
  const groupSeeders = [
    await createHome(backend, clock),
    await createFlat(backend, clock),
    await createGardenClub(backend, clock),
  ];

  // A job processes every group, so the groups move through the days together.
  for (let dayOffset = FIRST_DAY_OFFSET; dayOffset < 0; dayOffset += 1) {
    for (const groupSeeder of groupSeeders) {
      await groupSeeder.seedPastDay(dayOffset);
    }
    await runRoutineJobs(database, clock.getTime(dayOffset + 1, '00:00'));
  }
  for (const groupSeeder of groupSeeders) {
    await groupSeeder.seedCurrentState();
  }
  await runRoutineJobs(database, now);
  await markHistoryRead(database, clock.getTime(-1, '18:00'));
}

/** Seeds a project that has no test login, replacing the data of an interrupted seed. */
export async function seedIfEmpty(backend: EmulatorBackend, now: number): Promise<void> {
  const { auth, database } = backend;
  const { users } = await auth.listUsers();
  // The logins of child profiles have no email, and exist before the seed is complete.
  if (users.some(({ email }) => email)) {
    return;
  }
  await Promise.all(users.map(({ uid }) => auth.deleteUser(uid)));
  for (const collection of await database.firestore.listCollections()) {
    await database.firestore.recursiveDelete(collection);
  }

  await seedDemoData(backend, now);
  for (const { id, email } of TEST_LOGINS) {
    await auth.createUser({ uid: id, email, emailVerified: true, password: TEST_LOGIN_PASSWORD });
  }
}
