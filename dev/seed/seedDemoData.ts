import { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../functions/src/database/database';
import type { EmulatorBackend } from './emulatorBackend';
import { seedHome } from './home/seedHome';
import { createSeedClock } from './seedClock';
import { seedGardenClub } from './seedGardenClub';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './testLogins';

const PROFILES = [
  ...TEST_LOGINS,
  { id: 'priya', displayName: 'Priya', email: 'priya@example.com' },
  { id: 'tom', displayName: 'Tom', email: 'tom@example.com' },
];

async function markNotificationsRead(database: Database, createdBefore: number): Promise<void> {
  const notifications = await database.notifications
    .where('createdAt', '<', Timestamp.fromMillis(createdBefore))
    .get();
  const batch = database.firestore.batch();
  notifications.forEach(({ ref }) => batch.update(ref, { read: true }));
  await batch.commit();
}

/**
 * Creates both groups through the real handlers, with times before `now`. What the app writes
 * without a command (profiles, ticks, messages and reminders) is written directly.
 */
export async function seedDemoData(backend: EmulatorBackend, now: number): Promise<void> {
  const { auth, database } = backend;
  const clock = createSeedClock(now);
  const createdAt = clock.getTime(-25, '18:00');
  for (const { id, displayName, email } of PROFILES) {
    await database.users.doc(id).set({ id, displayName, email, createdAt });
  }

  await seedHome(backend, clock);
  await seedGardenClub(backend, clock);
  await markNotificationsRead(database, clock.getTime(-1, '18:00'));

  // The logins come last, because `seedIfEmpty` takes them as proof of a complete seed.
  for (const { id, email } of TEST_LOGINS) {
    await auth.createUser({ uid: id, email, emailVerified: true, password: TEST_LOGIN_PASSWORD });
  }
}

/** Seeds a project that has no login, replacing any documents of an interrupted seed. */
export async function seedIfEmpty(backend: EmulatorBackend, now: number): Promise<void> {
  const { users } = await backend.auth.listUsers(1);
  if (users.length > 0) {
    return;
  }
  const { firestore } = backend.database;
  for (const collection of await firestore.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await seedDemoData(backend, now);
}
