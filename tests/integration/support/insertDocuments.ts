import { database } from './testBackend';

/** Writes `count` documents with `fields` in one batch, which is faster than `count` commands. */
export async function insertDocuments(collectionName, count, fields) {
  const batch = database.firestore.batch();
  for (let index = 0; index < count; index += 1) {
    batch.create(database[collectionName].doc(), fields);
  }
  await batch.commit();
}
