import { DEV_HOST, DEV_PORTS } from '../../../dev/emulatorConfig';
import { migrateFirestore } from '../../../scripts/migration/migrateFirestore';
import { exportSnapshot, importSnapshot } from '../../fixtures/firestoreSnapshot';
// Release 1.0's handlers wrote the fixture. Never edit it: when a stored shape or a query changes,
// extend the migration so that these tests still pass.
import fixture from '../../fixtures/firestoreV1.json';
import { database } from '../support/testBackend';

export { fixture };

export const NOW = Date.parse(fixture.recordedAt);

/** The id of the fixture's first document whose fields equal `fields`. */
export function findId(collectionName, fields) {
  const [id] = Object.entries(fixture.documents[collectionName]).find(([, document]) =>
    Object.entries(fields).every(([name, value]) => document[name] === value),
  );
  return id;
}

export const HOME_ID = findId('groups', { name: 'Home' });
export const CLUB_ID = findId('groups', { name: 'Club' });

async function deleteAllDocuments() {
  const projectUrl = `http://${DEV_HOST}:${DEV_PORTS.firestore}/emulator/v1/projects/${database.firestore.projectId}`;
  const response = await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
  expect(response.ok).toBe(true);
}

/** Replaces every stored document. */
export async function loadDocuments(documents = fixture.documents) {
  await deleteAllDocuments();
  await importSnapshot(database.firestore, documents);
}

export function readAllDocuments() {
  return exportSnapshot(database.firestore);
}

export function migrateDocuments(options = {}) {
  return migrateFirestore(database, { now: NOW, ...options });
}

export async function loadMigratedFixture() {
  await loadDocuments();
  expect((await migrateDocuments()).failures).toEqual([]);
}
