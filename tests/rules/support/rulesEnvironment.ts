import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { DEV_HOST, DEV_PORTS } from '../../../dev/emulatorConfig';

/** When every signed-in client's session started. */
export const SIGNED_IN_AT = Date.UTC(2027, 0, 1);

/** When the client of `managedMember` used its pairing code. */
export const PAIRED_AT = SIGNED_IN_AT - 60_000;

const RULES_PATH = join(__dirname, '../../../firestore.rules');

function buildMembership(groupId, userId, role, status = 'active') {
  return {
    [`memberships/${groupId}_${userId}`]: { groupId, userId, role, status, starBalance: 0 },
  };
}

/** A user's id names their relation to `group1`. */
const BASE_DOCUMENTS = {
  'groups/group1': { isDeleting: false, entitlement: { active: false, expiresAt: null } },
  ...buildMembership('group1', 'creator', 'creator'),
  ...buildMembership('group1', 'admin', 'admin'),
  ...buildMembership('group1', 'member', 'member'),
  ...buildMembership('group1', 'formerMember', 'member', 'former'),
  'tasks/task1': { groupId: 'group1' },
  'rewards/reward1': { groupId: 'group1' },
  'redemptions/redemption1': { groupId: 'group1' },

  // `member` is in both groups, so only a comparison of the ids can deny a write that mixes them.
  'groups/group2': { isDeleting: false },
  ...buildMembership('group2', 'nonMember', 'creator'),
  ...buildMembership('group2', 'member', 'member'),
  'tasks/group2Task': { groupId: 'group2' },

  'groups/deletingGroup': { isDeleting: true },
  ...buildMembership('deletingGroup', 'member', 'creator'),
  'tasks/deletingGroupTask': { groupId: 'deletingGroup' },
};

let environment;
let serverClient;
const clients = new Map();

/** A Firestore client for `userId`, or a signed-out one for null. */
function getClient(userId) {
  if (!clients.has(userId)) {
    const claims =
      userId === 'managedMember' ? { pairedAt: PAIRED_AT } : { email: `${userId}@example.com` };
    const context = userId
      ? environment.authenticatedContext(userId, {
          ...claims,
          auth_time: SIGNED_IN_AT / 1000,
        })
      : environment.unauthenticatedContext();
    clients.set(userId, context.firestore());
  }
  return clients.get(userId);
}

export function getReference(userId, path) {
  return doc(getClient(userId), path);
}

export function runQuery(userId, collectionName, ...constraints) {
  return getDocs(query(collection(getClient(userId), collectionName), ...constraints));
}

/** Writes `documents`, keyed by path, as the server does. */
export function seedDocuments(documents) {
  const batch = writeBatch(serverClient);
  Object.entries(documents).forEach(([path, fields]) => batch.set(doc(serverClient, path), fields));
  return batch.commit();
}

export function omitField(fields, fieldName) {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => name !== fieldName));
}

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: DEV_HOST,
      port: DEV_PORTS.firestore,
      rules: readFileSync(RULES_PATH, 'utf8'),
    },
  });
  // `withSecurityRulesDisabled` would open a new connection for every test.
  const { projectId } = environment;
  serverClient = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(serverClient, DEV_HOST, DEV_PORTS.firestore, { mockUserToken: 'owner' });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(BASE_DOCUMENTS);
});

afterAll(() => Promise.all([environment.cleanup(), deleteApp(serverClient.app)]));
