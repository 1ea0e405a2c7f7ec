import { decodeTimeFields } from '@tallystar/domain';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import { buildFirestoreQuery } from './buildFirestoreQuery';
import type { DatabaseReader } from './DatabaseService';
import { getCursor } from './DocumentQuery';
import { awaitFirestoreRequest, convertFirestoreError } from './firestoreErrors';

type Snapshot = DocumentSnapshot | QuerySnapshot;

// Without metadata changes, the server's confirmation of an unchanged result is never reported.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function decodeSnapshot<Document>(snapshot: Snapshot): Document[] {
  const documents = 'docs' in snapshot ? snapshot.docs : [snapshot];
  return documents.flatMap(document => {
    const fields = document.data();
    return fields ? [{ ...decodeTimeFields(fields), id: document.id } as Document] : [];
  });
}

export function createFirestoreReader(firestore: Firestore): DatabaseReader {
  let reconnection: Promise<void> | null = null;

  return {
    listenToQuery(source, onResult, onError, onDisconnect) {
      const observer = {
        next: (snapshot: Snapshot): void => {
          // An offline listener emits an empty fromCache snapshot, which would erase the stored list.
          if (snapshot.metadata.fromCache) {
            onDisconnect?.();
          } else {
            onResult(decodeSnapshot(snapshot));
          }
        },
        error: (error: FirestoreError): void => onError(convertFirestoreError(error)),
      };
      return source.documentId === undefined
        ? onSnapshot(buildFirestoreQuery(firestore, source), LISTENER_OPTIONS, observer)
        : onSnapshot(
            doc(firestore, source.collection, source.documentId),
            LISTENER_OPTIONS,
            observer,
          );
    },

    // On React Native the SDK does not monitor the network, and backs off for up to 90 s.
    reconnectListeners() {
      // Overlapping reconnections would add each listener's target twice to one stream.
      reconnection ??= disableNetwork(firestore)
        .then(() => enableNetwork(firestore))
        .finally(() => {
          reconnection = null;
        });
      return reconnection;
    },

    async fetchNextPage(source, lastDocument) {
      const startAfter = getCursor(source, lastDocument);
      const pageQuery = buildFirestoreQuery(firestore, { ...source, startAfter });
      return decodeSnapshot(await awaitFirestoreRequest(getDocsFromServer(pageQuery)));
    },
  };
}
