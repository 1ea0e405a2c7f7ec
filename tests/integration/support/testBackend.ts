import { randomUUID } from 'node:crypto';
import { connectEmulatorBackend } from '../../../dev/seed/emulatorBackend';
import { createScenarios } from '../../support/scenarios';

// Each test file has a project of its own, so a scheduled job sees only that file's data.
export const backend = connectEmulatorBackend(`demo-${randomUUID().slice(0, 8)}`);

export const { database, auth, runCommand } = backend;

export const {
  createUser,
  setSubscription,
  createTestGroup,
  addMember,
  addManagedMember,
  addTask,
  addReward,
  enrollAndSubmit,
  earnStars,
  getStarBalance,
  getDocument,
  listDocuments,
} = createScenarios(backend);

/** Options for commands that reach the same function instance. */
export const ON_ONE_INSTANCE = { enqueue: database.enqueue };

/** Awaits commands that run at once. Each outcome is 'OK' or the command's error code. */
export async function collectOutcomes(commands) {
  const results = await Promise.allSettled(commands);
  return results.map(result => (result.status === 'fulfilled' ? 'OK' : result.reason.code));
}

afterAll(() => database.firestore.terminate());
